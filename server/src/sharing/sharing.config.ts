import { z } from 'zod';

export const sharingConfigSchema = z.object({});

export type SharingConfig = z.infer<typeof sharingConfigSchema>;
