/** Converts records between the app's form (epoch milliseconds) and the API's (ISO strings). */
import type { PushChangesData, SyncPullResponse } from '../api/generated';
import type { Group, Place, SyncedRecord, Visit } from '../domain/records';

export interface RecordBatch {
  groups: Group[];
  places: Place[];
  visits: Visit[];
}

interface WireRecord {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
}

function encodeTimestamp(timestamp: number): string {
  return new Date(timestamp).toISOString();
}

function encodeCommonFields({ id, updatedAt, deletedAt }: SyncedRecord): WireRecord {
  return {
    id,
    updatedAt: encodeTimestamp(updatedAt),
    deletedAt: deletedAt === null ? null : encodeTimestamp(deletedAt),
  };
}

function decodeCommonFields({ id, updatedAt, deletedAt }: WireRecord): SyncedRecord {
  return {
    id,
    updatedAt: Date.parse(updatedAt),
    deletedAt: deletedAt === null ? null : Date.parse(deletedAt),
    isPending: false,
  };
}

export function listRecords({ groups, places, visits }: RecordBatch): SyncedRecord[] {
  return [...groups, ...places, ...visits];
}

export function encodeBatch({ groups, places, visits }: RecordBatch): PushChangesData['body'] {
  return {
    groups: groups.map((group) => ({
      ...encodeCommonFields(group),
      name: group.name,
      intervalDays: group.intervalDays,
      color: group.color,
    })),
    places: places.map((place) => ({
      ...encodeCommonFields(place),
      name: place.name,
      lat: place.lat,
      lng: place.lng,
      address: place.address,
      note: place.note,
      providerId: place.providerId,
      hoursJson: place.hoursJson,
      groupId: place.groupId,
      groupUpdatedAt: encodeTimestamp(place.groupUpdatedAt),
      createdAt: encodeTimestamp(place.createdAt),
    })),
    visits: visits.map((visit) => ({
      ...encodeCommonFields(visit),
      placeId: visit.placeId,
      date: visit.date,
      createdAt: encodeTimestamp(visit.createdAt),
    })),
  };
}

export function decodeBatch(response: Pick<SyncPullResponse, keyof RecordBatch>): RecordBatch {
  return {
    groups: response.groups.map((group) => ({ ...group, ...decodeCommonFields(group) })),
    places: response.places.map((place) => ({
      ...place,
      ...decodeCommonFields(place),
      groupUpdatedAt: Date.parse(place.groupUpdatedAt),
      createdAt: Date.parse(place.createdAt),
    })),
    visits: response.visits.map((visit) => ({
      ...visit,
      ...decodeCommonFields(visit),
      createdAt: Date.parse(visit.createdAt),
    })),
  };
}
