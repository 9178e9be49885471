import { isCalendarDate, toCalendarDate } from '../../domain/calendarDate';
import { canRemoveRecord } from '../../domain/permissions';
import { getVisits, upsertVisits } from '../../domain/placeEntry';
import { createVisit } from '../../domain/recordFactories';
import { editRecord, isLive } from '../../domain/records';
import type { AppStore } from '../appState';
import { putRecords } from '../putRecords';
import { ActionError } from './ActionError';
import { getViewer, requireWritableEntry } from './guards';

export type RecordVisitResult =
  { outcome: 'recorded'; visitId: string; isFirstVisit: boolean } | { outcome: 'alreadyRecorded' };

/** `date` defaults to the device's date at the time of the call. */
export function recordVisit(
  store: AppStore,
  placeId: string,
  date = toCalendarDate(store.getNow()),
): RecordVisitResult {
  const { entry } = requireWritableEntry(store, placeId);
  const now = store.getNow();
  const today = toCalendarDate(now);

  if (!isCalendarDate(date) || date > today) {
    throw new ActionError('invalidVisitDate', `date must be ${today} or earlier, received ${date}`);
  }

  if (getVisits(entry).some((visit) => isLive(visit) && visit.date === date)) {
    return { outcome: 'alreadyRecorded' };
  }

  const visit = createVisit(store.createId(), { placeId, date }, now);
  putRecords(store, { entries: [upsertVisits(entry, [visit])] });

  return { outcome: 'recorded', visitId: visit.id, isFirstVisit: entry.lastVisitDay === null };
}

function setVisitsDeletedAt(
  store: AppStore,
  placeId: string,
  visitIds: readonly string[],
  deletedAt: number | null,
): void {
  const { entry, group } = requireWritableEntry(store, placeId);
  const viewer = getViewer(store);
  const visits = getVisits(entry).filter((visit) => visitIds.includes(visit.id));
  const protectedVisit = visits.find((visit) => !canRemoveRecord(viewer, group, visit));

  if (protectedVisit) {
    throw new ActionError(
      'authorOnly',
      `Visit ${protectedVisit.id} was created by ${protectedVisit.createdBy}`,
    );
  }

  const editedVisits = visits.map((visit) => editRecord(visit, { deletedAt }, store.getNow()));
  putRecords(store, { entries: [upsertVisits(entry, editedVisits)] });
}

export function deleteVisits(store: AppStore, placeId: string, visitIds: readonly string[]): void {
  setVisitsDeletedAt(store, placeId, visitIds, store.getNow());
}

export function restoreVisits(store: AppStore, placeId: string, visitIds: readonly string[]): void {
  setVisitsDeletedAt(store, placeId, visitIds, null);
}
