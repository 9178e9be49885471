/** Flattens the sections of "Where to go next" into the items of one virtualized list. */
import { DUE_STATES, type DueState } from '../../../domain/due';
import type { PlaceStatus } from '../../../domain/placeStatus';

/** A long section starts as a preview, so that it cannot bury the sections below it. */
const PREVIEW_ROW_COUNT = { neverVisited: 2, due: 10, notYet: Infinity };

/** Hiding fewer rows saves no more space than the "Show more" row takes. */
const MIN_HIDDEN_ROW_COUNT = 2;

export type SectionMode = 'preview' | 'expanded' | 'collapsed';

export type SectionModes = Partial<Record<DueState, SectionMode>>;

export type ListItem = { key: string } & (
  | { type: 'header'; dueState: DueState; placeCount: number; isExpanded: boolean }
  | { type: 'place'; status: PlaceStatus; isFirst: boolean; isLast: boolean }
  | { type: 'showMore'; dueState: DueState; hiddenCount: number }
);

function buildSectionItems(
  dueState: DueState,
  statuses: PlaceStatus[],
  mode: SectionMode,
): ListItem[] {
  const header: ListItem = {
    key: dueState,
    type: 'header',
    dueState,
    placeCount: statuses.length,
    isExpanded: mode !== 'collapsed',
  };

  if (mode === 'collapsed') {
    return [header];
  }

  const isTruncated =
    mode === 'preview' && statuses.length >= PREVIEW_ROW_COUNT[dueState] + MIN_HIDDEN_ROW_COUNT;
  const visibleStatuses = isTruncated ? statuses.slice(0, PREVIEW_ROW_COUNT[dueState]) : statuses;
  const rows = visibleStatuses.map((status, index): ListItem => ({
    key: status.place.id,
    type: 'place',
    status,
    isFirst: index === 0,
    isLast: index === statuses.length - 1,
  }));

  if (isTruncated) {
    rows.push({
      key: `${dueState}:more`,
      type: 'showMore',
      dueState,
      hiddenCount: statuses.length - visibleStatuses.length,
    });
  }

  return [header, ...rows];
}

/** `modes` holds the user's choices. The last section has nothing to bury, so it starts expanded. */
export function buildListItems(
  statusesByState: Record<DueState, PlaceStatus[]>,
  modes: SectionModes,
): ListItem[] {
  const dueStates = DUE_STATES.filter((dueState) => statusesByState[dueState].length > 0);

  return dueStates.flatMap((dueState) => {
    const mode = modes[dueState] ?? (dueState === dueStates.at(-1) ? 'expanded' : 'preview');

    return buildSectionItems(dueState, statusesByState[dueState], mode);
  });
}
