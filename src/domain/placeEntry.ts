/** A place together with its visits: the unit that the store holds and writes atomically. */
import { z } from 'zod';

import { getDayNumber } from './calendarDate';
import { isLive, placeSchema, visitSchema, type Place, type Visit } from './records';

const visitFields = visitSchema.shape;

// Visits outnumber places many times over. As tuples they take half the storage and load time.
const visitRowSchema = z.tuple([
  visitFields.id,
  visitFields.date,
  visitFields.createdBy,
  visitFields.createdAt,
  visitFields.updatedAt,
  visitFields.deletedAt,
  visitFields.isPending,
]);

export const placeEntrySchema = z.object({
  place: placeSchema,
  visitRows: z.array(visitRowSchema),
  /** The day number of the latest live visit, so that ranking reads no visits. */
  lastVisitDay: z.number().nullable(),
  pendingVisitCount: z.number(),
});

type VisitRow = z.infer<typeof visitRowSchema>;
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
