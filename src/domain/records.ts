/** The three synced record types. Timestamps are epoch milliseconds. */
import { z } from 'zod';

/** The `createdBy` value of a record that the server has not attributed yet. */
export const LOCAL_AUTHOR = 'local';

const syncedRecordSchema = z.object({
  id: z.string(),
  updatedAt: z.number(),
  deletedAt: z.number().nullable(),
  /** True while the record has a change that the server has not acknowledged. */
  isPending: z.boolean(),
});

export const groupSchema = syncedRecordSchema.extend({
  name: z.string(),
  intervalDays: z.number().positive(),
  color: z.string(),
  ownerCode: z.string().nullable(),
  shared: z.boolean(),
});

export const placeSchema = syncedRecordSchema.extend({
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  address: z.string().nullable(),
  note: z.string().nullable(),
  providerId: z.string().nullable(),
  hoursJson: z.string().nullable(),
  groupId: z.string(),
  groupUpdatedAt: z.number(),
  createdAt: z.number(),
  createdBy: z.string(),
});

export const visitSchema = syncedRecordSchema.extend({
  placeId: z.string(),
  /** A local calendar date, `YYYY-MM-DD`. */
  date: z.string(),
  createdAt: z.number(),
  createdBy: z.string(),
});

export type SyncedRecord = z.infer<typeof syncedRecordSchema>;
export type Group = z.infer<typeof groupSchema>;
export type Place = z.infer<typeof placeSchema>;
export type Visit = z.infer<typeof visitSchema>;

export function isLive(record: SyncedRecord): boolean {
  return record.deletedAt === null;
}

/** Exceeds `previous` even when the device that wrote it has a faster clock. */
export function getNextTimestamp(previous: number, now: number): number {
  return Math.max(now, previous + 1);
}

export function editRecord<RecordType extends SyncedRecord>(
  record: RecordType,
  changes: Partial<RecordType>,
  now: number,
): RecordType {
  const updatedAt = getNextTimestamp(record.updatedAt, now);

  return { ...record, ...changes, updatedAt, isPending: true };
}
