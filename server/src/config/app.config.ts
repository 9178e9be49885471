import { z } from 'zod';

import { authConfigSchema } from '../auth/auth.config.js';
import { databaseConfigSchema } from '../database/database.config.js';
import { httpConfigSchema } from '../http/http.config.js';
import { placesConfigSchema } from '../places/places.config.js';

/** The settings that every entry point needs. Each feature declares its own. */
export const appConfigSchema = z.object({
  ...httpConfigSchema.shape,
  ...databaseConfigSchema.shape,
  ...placesConfigSchema.shape,
  ...authConfigSchema.shape,
});

export type AppConfig = z.infer<typeof appConfigSchema>;
