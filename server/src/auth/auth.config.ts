import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

export const authConfigSchema = z.object({
  SESSION_SECRET: z
    .string()
    .min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
});

export type AuthConfig = z.infer<typeof authConfigSchema>;
