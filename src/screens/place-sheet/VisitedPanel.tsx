import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DueBadge } from '../../components/DueBadge';
import { StatTiles, type Stat } from '../../components/StatTiles';
import { Text } from '../../components/Text';
import { useToday } from '../../contexts/ClockContext';
import type { PlaceStatus } from '../../domain/placeStatus';
import { getUsualGapDays } from '../../domain/visitHistory';
import { useVisitDays } from '../../hooks/useVisitDays';
import { formatDateWithWeekday } from '../../i18n/formatDate';
import { formatDueDate } from '../../i18n/formatDue';
import { spacing } from '../../styles/tokens';

interface VisitedPanelProps {
  status: PlaceStatus;
  daysSince: number;
}

export function VisitedPanel({ status, daysSince }: VisitedPanelProps): ReactNode {
  const { t } = useTranslation();
  const { place, group } = status;
  const today = useToday();
  const visitDays = useVisitDays(place.id);

  const lastVisitDate = formatDateWithWeekday(visitDays[0]?.date ?? today, today);
  const usualGapDays = getUsualGapDays(visitDays);
  const stats: Stat[] = [
    { label: t('placeSheet.stats.target'), value: t('common.days', { count: group.intervalDays }) },
    {
      label: t('placeSheet.stats.visits', { count: visitDays.length }),
      value: t('common.count', { count: visitDays.length }),
    },
  ];

  if (usualGapDays !== null) {
    stats.push({
      label: t('placeSheet.stats.usualGap'),
      value: t('common.days', { count: usualGapDays }),
    });
  }

  return (
    <>
      <View style={styles.summary}>
        <DueBadge status={status} size={82} />
        <View style={styles.texts}>
          <Text variant="title">{t('common.days', { count: daysSince })}</Text>
          <Text color="textMuted">
            {t(group.shared ? 'placeSheet.sinceSharedVisit' : 'placeSheet.sinceVisit', {
              date: lastVisitDate,
            })}
          </Text>
          <Text variant="bodyStrong">{formatDueDate(status)}</Text>
        </View>
      </View>
      <StatTiles stats={stats} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
});
