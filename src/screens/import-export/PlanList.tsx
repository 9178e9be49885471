import { FlashList } from '@shopify/flash-list';
import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonRow } from '../../components/ButtonRow';
import { CardSegment } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import { createStylesHook } from '../../contexts/ThemeContext';
import { foldText } from '../../domain/text';
import { useRankedPlaces } from '../../hooks/useRankedPlaces';
import type { ImportPlan } from '../../import-export/planImport';
import { spacing } from '../../styles/tokens';
import { listItems, needsPosition, type ListItem, type PreviewTab } from './listItems';
import { DestinationTitle, NewPlaceRow, SavedPlaceRow } from './PlaceRows';
import { SkippedRowItem } from './SkippedRowItem';
import { useImportState } from './useImportSession';

interface PlanListProps extends PropsWithChildren {
  fileName: string;
  plan: ImportPlan;
  tab: PreviewTab;
  header: ReactElement;
  emptyMessage?: ReactElement;
}

function useSavedNames(plan: ImportPlan): ReadonlySet<string> {
  const statuses = useRankedPlaces();
  const isNeeded = plan.skippedRows.some(needsPosition);

  return useMemo(
    () => new Set(isNeeded ? statuses.map(({ place }) => foldText(place.name)) : []),
    [statuses, isNeeded],
  );
}

/** Back from Search, the list opens at the row that was looked up. */
function useInitialScrollIndex(items: ListItem[]): number | undefined {
  const searchedRow = useImportState((state) => state.searchedRow);
  const [index] = useState(() =>
    items.findIndex((item) => item.type === 'skippedRow' && item.row === searchedRow),
  );

  return index === -1 ? undefined : index;
}

/** The rows of one tab of `plan`. Its children are the buttons that stay below the list. */
export function PlanList({
  fileName,
  plan,
  tab,
  header,
  emptyMessage,
  children,
}: PlanListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const savedNames = useSavedNames(plan);
  const items = useMemo(() => listItems(plan, tab), [plan, tab]);
  const initialScrollIndex = useInitialScrollIndex(items);

  function renderContent(item: ListItem): ReactNode {
    switch (item.type) {
      case 'destination':
        return <DestinationTitle destination={item.destination} />;
      case 'section':
        return (
          <SectionTitle title={t(`importExport.sections.${item.name}`)} count={item.rowCount} />
        );
      case 'newPlace':
        return <NewPlaceRow place={item.place} />;
      case 'savedPlace':
        return <SavedPlaceRow match={item.match} />;
      case 'skippedRow':
        return <SkippedRowItem row={item.row} fileName={fileName} savedNames={savedNames} />;
    }
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    return 'isFirst' in item ? (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        {renderContent(item)}
      </CardSegment>
    ) : (
      <View style={styles.title}>{renderContent(item)}</View>
    );
  }

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        initialScrollIndex={initialScrollIndex}
        getItemType={(item) => item.type}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyMessage}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}>
        <ButtonRow>{children}</ButtonRow>
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { padding: spacing.lg },
  title: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
