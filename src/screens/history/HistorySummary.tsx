import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { DueBadge } from '../../components/DueBadge';
import { FactLine } from '../../components/PlaceFacts';
import { Text } from '../../components/Text';
import type { PlaceStatus } from '../../domain/placeStatus';
import { getUsualGapDays, type VisitDay } from '../../domain/visitHistory';
import { spacing } from '../../styles/tokens';
import { MonthChart } from './MonthChart';

interface HistorySummaryProps {
  status: PlaceStatus;
  visitDays: VisitDay[];
}

export function HistorySummary({ status, visitDays }: HistorySummaryProps): ReactNode {
  const { t } = useTranslation();
  const usualGapDays = getUsualGapDays(visitDays);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <DueBadge status={status} />
        <View style={styles.texts}>
          <Text variant="name">{status.place.name}</Text>
          <FactLine>
            {t('common.visits', { count: visitDays.length })}
            {usualGapDays !== null && t('history.usualGap', { count: usualGapDays })}
          </FactLine>
        </View>
      </View>
      <MonthChart visitDays={visitDays} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
