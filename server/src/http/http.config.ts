import { z } from 'zod';

export const httpConfigSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(300),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
});

export type HttpConfig = z.infer<typeof httpConfigSchema>;
