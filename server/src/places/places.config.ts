import { z } from 'zod';

export const placesConfigSchema = z.object({
  PLACE_SEARCH_TIMEOUT_MS: z.coerce.number().int().min(1).default(2_000),
});

export type PlacesConfig = z.infer<typeof placesConfigSchema>;
