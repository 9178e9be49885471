import { z } from 'zod';

export const authConfigSchema = z.object({});

export type AuthConfig = z.infer<typeof authConfigSchema>;
