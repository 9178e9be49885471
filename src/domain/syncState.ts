import { z } from 'zod';

export const syncStateSchema = z.object({
  /** The account under which the local records are synced; null before the first sync. */
  dataOwner: z.object({ userId: z.string(), userCode: z.string() }).nullable(),
  cursor: z.string().nullable(),
  lastPulledAt: z.number().nullable(),
});

export type SyncState = z.infer<typeof syncStateSchema>;

export const INITIAL_SYNC_STATE: SyncState = { dataOwner: null, cursor: null, lastPulledAt: null };
