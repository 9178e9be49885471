/** A place together with its visits: the unit that the store holds and writes atomically. */
import { z } from 'zod';

import { getDayNumber } from './calendarDate';
import { isLive, placeSchema, type Place, type Visit } from './records';

// Visits outnumber places many times over. As tuples they take half the storage and load time.
type VisitRow = [
  id: string,
  date: string,
  createdBy: string,
  createdAt: number,
  updatedAt: number,
  deletedAt: number | null,
  isPending: boolean,
];

/** A zod tuple would copy every row, which took a third of a cold start. */
function isVisitRow(row: unknown): boolean {
  return (
    Array.isArray(row) &&
    typeof row[0] === 'string' &&
    typeof row[1] === 'string' &&
    typeof row[2] === 'string' &&
    typeof row[3] === 'number' &&
    typeof row[4] === 'number' &&
    (row[5] === null || typeof row[5] === 'number') &&
    typeof row[6] === 'boolean'
  );
}

export const placeEntrySchema = z.object({
  place: placeSchema,
  visitRows: z.custom<VisitRow[]>((rows) => Array.isArray(rows) && rows.every(isVisitRow)),
  /** The day number of the latest live visit, so that ranking reads no visits. */
  lastVisitDay: z.number().nullable(),
  pendingVisitCount: z.number(),
});

export type PlaceEntry = z.infer<typeof placeEntrySchema>;

function encodeVisit(visit: Visit): VisitRow {
  const { id, date, createdBy, createdAt, updatedAt, deletedAt, isPending } = visit;

  return [id, date, createdBy, createdAt, updatedAt, deletedAt, isPending];
}

function decodeVisit(row: VisitRow, placeId: string): Visit {
  const [id, date, createdBy, createdAt, updatedAt, deletedAt, isPending] = row;

  return { id, placeId, date, createdBy, createdAt, updatedAt, deletedAt, isPending };
}

function findLastVisitDate(visits: readonly Visit[]): string | null {
  let lastVisitDate: string | null = null;

  for (const visit of visits) {
    if (isLive(visit) && (lastVisitDate === null || visit.date > lastVisitDate)) {
      lastVisitDate = visit.date;
    }
  }

  return lastVisitDate;
}

export function createPlaceEntry(place: Place, visits: readonly Visit[]): PlaceEntry {
  const lastVisitDate = findLastVisitDate(visits);

  return {
    place,
    visitRows: visits.map(encodeVisit),
    lastVisitDay: lastVisitDate === null ? null : getDayNumber(lastVisitDate),
    pendingVisitCount: visits.filter((visit) => visit.isPending).length,
  };
}

/** Returns every visit of the entry, tombstones included. */
export function getVisits(entry: PlaceEntry): Visit[] {
  return entry.visitRows.map((row) => decodeVisit(row, entry.place.id));
}

export function upsertVisits(entry: PlaceEntry, visits: readonly Visit[]): PlaceEntry {
  const visitsById = new Map([...getVisits(entry), ...visits].map((visit) => [visit.id, visit]));

  return createPlaceEntry(entry.place, [...visitsById.values()]);
}
