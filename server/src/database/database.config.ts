import { z } from 'zod';

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
});

export type DatabaseConfig = z.infer<typeof databaseConfigSchema>;
