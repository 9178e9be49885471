import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { useToday } from '../../contexts/ClockContext';
import { createStylesHook } from '../../contexts/ThemeContext';
import { countVisitsByMonth, getMonth, type VisitDay } from '../../domain/visitHistory';
import { spacing } from '../../styles/tokens';

const MONTH_COUNT = 6;
const MAX_BAR_HEIGHT = 48;
const EMPTY_BAR_HEIGHT = 4;
const MAX_LABEL_FONT_SCALE = 1.4;

export function MonthChart({ visitDays }: { visitDays: VisitDay[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();

  const monthCounts = countVisitsByMonth(visitDays, today, MONTH_COUNT);
  const maxVisitCount = Math.max(1, ...monthCounts.map(({ visitCount }) => visitCount));

  return (
    <View style={styles.chart}>
      {monthCounts.map(({ month, visitCount }) => {
        const height = Math.max(EMPTY_BAR_HEIGHT, (MAX_BAR_HEIGHT * visitCount) / maxVisitCount);
        const label = t('history.monthLabel', {
          month: moment(month).format('MMMM'),
          visits: t('common.visits', { count: visitCount }),
        });

        return (
          <View key={month} accessible role="img" aria-label={label} style={styles.column}>
            {visitCount > 0 && (
              <Text variant="captionStrong" color="textMuted" align="center">
                {visitCount}
              </Text>
            )}
            <View
              style={[
                styles.bar,
                month === getMonth(today) && styles.currentBar,
                visitCount === 0 && styles.emptyBar,
                { height },
              ]}
            />
            <Text
              variant="caption"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {moment(month).format('MMM')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  column: { flex: 1, gap: spacing.xxs },
  bar: { borderRadius: 8, backgroundColor: colors.primaryMuted },
  currentBar: { backgroundColor: colors.primary },
  emptyBar: { backgroundColor: colors.surfaceMuted },
}));
