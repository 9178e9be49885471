/** The keys and values in device storage. Each value is `{ version, data }` as JSON. */
import { z } from 'zod';

const STORAGE_FORMAT_VERSION = 1;

export const STORAGE_KEYS = {
  groups: 'verdue:groups',
  settings: 'verdue:settings',
  session: 'verdue:session',
  sync: 'verdue:sync',
} as const;

export const SHARD_KEY_PREFIX = 'verdue:places:';
export const ORPHAN_KEY_PREFIX = 'verdue:orphans:';
export const BACKUP_KEY_PREFIX = 'verdue:backup:';

/** Two hexadecimal digits give 256 shards, which keeps each far below Android's 2 MB value limit. */
const SHARD_ID_LENGTH = 2;

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() });

export class UnsupportedStorageVersionError extends Error {
  constructor(version: number) {
    super(`Storage format version must be at most ${STORAGE_FORMAT_VERSION}, received ${version}`);
    this.name = 'UnsupportedStorageVersionError';
  }
}

export function getShardId(placeId: string): string {
  return placeId.slice(-SHARD_ID_LENGTH);
}

export function encodeValue(data: unknown): string {
  return JSON.stringify({ version: STORAGE_FORMAT_VERSION, data });
}

/** Throws when `value` is not valid JSON, has a newer format version, or does not match `schema`. */
export function decodeValue<Data>(value: string, schema: z.ZodType<Data>): Data {
  const { version, data } = envelopeSchema.parse(JSON.parse(value));

  if (version > STORAGE_FORMAT_VERSION) {
    throw new UnsupportedStorageVersionError(version);
  }

  return schema.parse(data);
}
