import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import moment from 'moment';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardSegment } from '../../components/Card';
import { ReadOnlyGroupNotice } from '../../components/ReadOnlyGroupNotice';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { canRemoveRecord } from '../../domain/permissions';
import type { PlaceStatus } from '../../domain/placeStatus';
import { getMonth, type VisitDay } from '../../domain/visitHistory';
import { useViewer } from '../../hooks/useViewer';
import { useVisitDays } from '../../hooks/useVisitDays';
import { spacing } from '../../styles/tokens';
import { HistorySummary } from './HistorySummary';
import { useDeleteVisits } from './useDeleteVisits';
import { VisitRow } from './VisitRow';

export function VisitList({ status }: { status: PlaceStatus }): ReactNode {
  const { t } = useTranslation();
  const { place, group } = status;
  const insets = useSafeAreaInsets();
  const viewer = useViewer();
  const visitDays = useVisitDays(place.id);
  const deleteVisits = useDeleteVisits(place.id);

  function getDeletableIds({ visits }: VisitDay): string[] {
    return visits.filter((visit) => canRemoveRecord(viewer, group, visit)).map(({ id }) => id);
  }

  function renderVisitDay({ item, index }: ListRenderItemInfo<VisitDay>): ReactElement {
    const month = getMonth(item.date);
    const isFirstOfMonth = !visitDays[index - 1]?.date.startsWith(month);
    const isLastOfMonth = !visitDays[index + 1]?.date.startsWith(month);
    const deletableIds = getDeletableIds(item);

    return (
      <>
        {isFirstOfMonth && (
          <View style={styles.month}>
            <SectionTitle title={moment(month).format('MMMM YYYY')} />
          </View>
        )}
        <CardSegment isFirst={isFirstOfMonth} isLast={isLastOfMonth}>
          {/* The key keeps a recycled cell from inheriting the swipe offset of another visit. */}
          <VisitRow
            key={item.date}
            visitDay={item}
            showsAuthors={group.shared}
            onDelete={deletableIds.length > 0 ? () => deleteVisits(deletableIds) : undefined}
          />
        </CardSegment>
      </>
    );
  }

  const hasDeletableVisit = visitDays.some((visitDay) => getDeletableIds(visitDay).length > 0);

  return (
    <FlashList
      data={visitDays}
      renderItem={renderVisitDay}
      keyExtractor={({ date }) => date}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: spacing.lg, paddingBottom: insets.bottom + spacing.lg }}
      tabIndex={0}
      ListHeaderComponent={
        <View style={styles.header}>
          <ReadOnlyGroupNotice group={group} />
          <HistorySummary status={status} visitDays={visitDays} />
          {hasDeletableVisit && (
            <Text variant="secondary" color="textMuted" align="center">
              {t('history.swipeHint')}
            </Text>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  month: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
