import { z } from 'zod';

export const syncStateSchema = z.object({
  /** The account under which the local records are synced; null before the first sync. */
  dataOwner: z.object({ userId: z.string(), userCode: z.string() }).nullable(),
  cursor: z.string().nullable(),
  /** The end of the last complete sync; null until the first one under `dataOwner`. */
  lastPulledAt: z.number().nullable(),
  /** True from the choice to merge until the local records are joined with the account's. */
  shouldMerge: z.boolean().default(false),
  /** Groups that the user can no longer read. Each stays until its places are copied or removed. */
  revokedGroupIds: z.array(z.string()).default([]),
});

export type SyncState = z.infer<typeof syncStateSchema>;

export const INITIAL_SYNC_STATE: SyncState = {
  dataOwner: null,
  cursor: null,
  lastPulledAt: null,
  shouldMerge: false,
  revokedGroupIds: [],
};
