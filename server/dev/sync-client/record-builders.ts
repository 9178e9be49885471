import { randomUUID } from 'node:crypto';

import type { z } from 'zod';

import type {
  pushedGroupSchema,
  pushedPlaceSchema,
  pushedVisitSchema,
} from '../../src/sync/record.schemas.js';

export type GroupInput = z.input<typeof pushedGroupSchema>;
export type PlaceInput = z.input<typeof pushedPlaceSchema>;
export type VisitInput = z.input<typeof pushedVisitSchema>;

const BASE_TIME_MS = Date.UTC(2026, 0, 1);

/** A client timestamp. Built records have the timestamp of second 0. */
export function buildTimestamp(seconds: number): string {
  return new Date(BASE_TIME_MS + seconds * 1000).toISOString();
}

export function buildGroup(overrides: Partial<GroupInput> = {}): GroupInput {
  return {
    id: randomUUID(),
    name: 'Lunch',
    intervalDays: 14,
    color: '#3B7DD8',
    updatedAt: buildTimestamp(0),
    ...overrides,
  };
}

export function buildPlace(groupId: string, overrides: Partial<PlaceInput> = {}): PlaceInput {
  return {
    id: randomUUID(),
    name: 'Café Lune',
    lat: -34.9035,
    lng: -56.1612,
    groupId,
    groupUpdatedAt: buildTimestamp(0),
    createdAt: buildTimestamp(0),
    updatedAt: buildTimestamp(0),
    ...overrides,
  };
}

export function buildVisit(placeId: string, overrides: Partial<VisitInput> = {}): VisitInput {
  return {
    id: randomUUID(),
    placeId,
    date: '2026-01-01',
    createdAt: buildTimestamp(0),
    updatedAt: buildTimestamp(0),
    ...overrides,
  };
}

export function buildDeletion<Input>(record: Input, seconds: number): Input {
  return { ...record, updatedAt: buildTimestamp(seconds), deletedAt: buildTimestamp(seconds) };
}

export function buildMove(place: PlaceInput, groupId: string, seconds: number): PlaceInput {
  const timestamp = buildTimestamp(seconds);

  return { ...place, groupId, updatedAt: timestamp, groupUpdatedAt: timestamp };
}
