/** Flattens the sections of an import plan into the items of one virtualized list. */
import type { ImportedPlace, SkippedRow } from '../../import-export/parsedImport';
import type { Destination } from '../../import-export/planDestinations';
import type { ImportPlan, SavedMatch } from '../../import-export/planImport';

export const PREVIEW_TABS = ['new', 'saved', 'skipped'] as const;

export type PreviewTab = (typeof PREVIEW_TABS)[number];

export type RowContent =
  | { type: 'newPlace'; place: ImportedPlace }
  | { type: 'savedPlace'; match: SavedMatch }
  | { type: 'skippedRow'; row: SkippedRow };

type SectionName = 'alreadySaved' | 'needsPosition' | 'leftOut';

export type ListItem =
  | { type: 'destination'; destination: Destination }
  | { type: 'section'; name: SectionName; rowCount: number }
  | (RowContent & { isFirst: boolean; isLast: boolean });

function toCardRows(rows: RowContent[]): ListItem[] {
  return rows.map((row, index) => ({
    ...row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
}

function createSection(name: SectionName, rows: RowContent[]): ListItem[] {
  return rows.length === 0
    ? []
    : [{ type: 'section', name, rowCount: rows.length }, ...toCardRows(rows)];
}

export function needsPosition({ reason }: SkippedRow): boolean {
  return reason === 'needsPosition' || reason === 'invalidPosition';
}

function listNewItems(destinations: Destination[]): ListItem[] {
  return destinations
    .filter(({ groupId, places }) => groupId === null || places.length > 0)
    .flatMap((destination) => [
      { type: 'destination', destination },
      ...toCardRows(destination.places.map((place) => ({ type: 'newPlace', place }))),
    ]);
}

function listSkippedItems(skippedRows: SkippedRow[]): ListItem[] {
  const rows = skippedRows.map((row) => ({ type: 'skippedRow' as const, row }));

  return [
    ...createSection(
      'needsPosition',
      rows.filter(({ row }) => needsPosition(row)),
    ),
    ...createSection(
      'leftOut',
      rows.filter(({ row }) => !needsPosition(row)),
    ),
  ];
}

export function listItems(plan: ImportPlan, tab: PreviewTab): ListItem[] {
  switch (tab) {
    case 'new':
      return listNewItems(plan.destinations);
    case 'saved':
      return createSection(
        'alreadySaved',
        plan.savedMatches.map((match) => ({ type: 'savedPlace', match })),
      );
    case 'skipped':
      return listSkippedItems(plan.skippedRows);
  }
}

export function countRowsByTab(plan: ImportPlan): Record<PreviewTab, number> {
  return {
    new: plan.counts.placeCount,
    saved: plan.savedMatches.length,
    skipped: plan.skippedRows.length,
  };
}
