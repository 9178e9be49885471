import { z } from 'zod';

export const syncConfigSchema = z.object({});

export type SyncConfig = z.infer<typeof syncConfigSchema>;
