import { z } from 'zod';

export const PLACE_CATEGORIES = [
  'cafe',
  'restaurant',
  'fast_food',
  'bar',
  'bakery',
  'dessert',
  'park',
  'culture',
] as const;

/** The limit of a saved place's name, which a lookup result must fit. */
export const MAX_NAME_LENGTH = 80;
export const MAX_RESULT_COUNT = 50;

const categorySchema = z.enum(PLACE_CATEGORIES).meta({ id: 'PlaceCategory' });
const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

/** Unlike Number(), does not read a blank string as 0. */
function parseNumber(value: unknown): unknown {
  return typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
}

const boundingBoxSchema = z
  .string()
  .describe('west,south,east,north in degrees. west exceeds east across the antimeridian.')
  .transform((text) => text.split(',').map(parseNumber))
  .pipe(
    z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema], {
      error: 'must be four numbers: west,south,east,north',
    }),
  )
  .transform(([west, south, east, north]) => ({ west, south, east, north }))
  .refine((box) => box.south <= box.north, 'south must not exceed north');

export const reverseLookupQuerySchema = z.object({
  lat: z.preprocess(parseNumber, latitudeSchema),
  lng: z.preprocess(parseNumber, longitudeSchema),
});

export const searchQuerySchema = z
  .object({
    q: z.string().trim().max(MAX_NAME_LENGTH).optional().describe('Any part of a name.'),
    category: z.preprocess((value) => value || undefined, categorySchema.optional()).optional(),
    bbox: boundingBoxSchema,
  })
  .refine((query) => query.q || query.category, {
    path: ['q'],
    error: 'q or category is required',
  });

const dayHoursSchema = z.array(z.string()).optional();

export const openingHoursSchema = z
  .object({
    mon: dayHoursSchema,
    tue: dayHoursSchema,
    wed: dayHoursSchema,
    thu: dayHoursSchema,
    fri: dayHoursSchema,
    sat: dayHoursSchema,
    sun: dayHoursSchema,
  })
  .meta({
    id: 'OpeningHours',
    description:
      'Pairs of HH:mm opening and closing times. A missing day is closed. ' +
      'A closing time before its opening time is on the next day.',
  });

export const reverseLookupResultSchema = z
  .object({
    name: z.string().nullable(),
    address: z.string().nullable(),
    providerId: z.string().nullable(),
    hours: openingHoursSchema.nullable(),
  })
  .meta({ id: 'ReverseLookupResult' });

export const searchResultSchema = z
  .object({
    providerId: z.string(),
    name: z.string(),
    lat: z.number(),
    lng: z.number(),
    category: categorySchema,
    address: z.string().nullable(),
    hours: openingHoursSchema.nullable(),
  })
  .meta({ id: 'PlaceSearchResult' });

export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];
export type OpeningHours = z.infer<typeof openingHoursSchema>;
export type ReverseLookupQuery = z.infer<typeof reverseLookupQuerySchema>;
export type ReverseLookupResult = z.infer<typeof reverseLookupResultSchema>;
export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type SearchResult = z.infer<typeof searchResultSchema>;
