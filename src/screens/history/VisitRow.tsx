import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { useClock } from '../../contexts/ClockContext';
import { createStylesHook } from '../../contexts/ThemeContext';
import { getDaysSince } from '../../domain/due';
import { isAuthor } from '../../domain/permissions';
import { formatUserCode } from '../../domain/userCode';
import type { VisitDay } from '../../domain/visitHistory';
import { useViewer } from '../../hooks/useViewer';
import { radius, spacing } from '../../styles/tokens';
import { SwipeToDelete } from './SwipeToDelete';

interface VisitRowProps {
  visitDay: VisitDay;
  showsAuthors: boolean;
  /** Undefined when the user may delete none of the day's visits. */
  onDelete?: () => void;
}

export function VisitRow({
  visitDay: { date, visits },
  showsAuthors,
  onDelete,
}: VisitRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { now } = useClock();
  const viewer = useViewer();

  const authors = new Set(
    visits.map(({ createdBy }) =>
      isAuthor(viewer, createdBy) ? t('history.you') : formatUserCode(createdBy),
    ),
  );
  const title = t('history.daysAgo', { count: getDaysSince(date, now) });
  const fullDate = moment(date).format('dddd, D MMMM YYYY');
  const attribution = showsAuthors
    ? t('history.loggedBy', { authors: [...authors].join(', ') })
    : null;

  const row = (
    <View
      accessible
      role="group"
      aria-label={[title, fullDate, attribution].filter(Boolean).join(', ')}
      accessibilityActions={onDelete && [{ name: 'delete', label: t('common.delete') }]}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'delete' && onDelete?.()
      }
      style={styles.row}
    >
      <View style={styles.dateTile}>
        <Text variant="overline" color="textMuted">
          {moment(date).format('ddd')}
        </Text>
        <Text variant="section">{moment(date).format('D')}</Text>
      </View>
      <View style={styles.texts}>
        <Text variant="name">{title}</Text>
        <Text variant="secondary" color="textMuted">
          {attribution ?? fullDate}
        </Text>
      </View>
    </View>
  );

  return onDelete ? (
    <SwipeToDelete label={t('history.deleteLabel', { date: fullDate })} onDelete={onDelete}>
      {row}
    </SwipeToDelete>
  ) : (
    row
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    backgroundColor: colors.surface,
  },
  dateTile: {
    minWidth: 46,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceMuted,
  },
  texts: { flex: 1 },
}));
