import { z } from 'zod';

import type { PlaceSearchResult, ReverseLookupResult } from '../../src/api/generated';
import { getDistanceMeters, type Coordinates } from '../../src/domain/geo';
import { isInBounds } from '../../src/domain/isInBounds';
import { foldText } from '../../src/domain/text';
import { FakeHttpError, type FakeRequest, type FakeRoute } from './fakeRoute';
import { ADDRESS_RECORD, PLACE_RECORDS } from './placeRecords';

const LOOKUP_RADIUS_METERS = 50;

const latitudeSchema = z.coerce.number<string>().min(-90).max(90);
const longitudeSchema = z.coerce.number<string>().min(-180).max(180);
const lookupQuerySchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
const searchQuerySchema = z
  .object({
    q: z.string().default(''),
    category: z.string().optional(),
    bbox: z
      .string()
      .transform((text) => text.split(','))
      .pipe(z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])),
  })
  .refine((query) => query.q || query.category, 'q or category is required');

function parseQuery<Query>(schema: z.ZodType<Query>, { query }: FakeRequest): Query {
  const result = schema.safeParse(Object.fromEntries(query));

  if (!result.success) {
    throw new FakeHttpError(400, 'validation_failed', z.prettifyError(result.error));
  }

  return result.data;
}

function lookUpPlace(request: FakeRequest): ReverseLookupResult {
  const position = parseQuery(lookupQuerySchema, request);
  const isNear = (record: Coordinates): boolean =>
    getDistanceMeters(record, position) <= LOOKUP_RADIUS_METERS;
  const place = Object.values(PLACE_RECORDS).find(isNear);

  if (!place) {
    const address = isNear(ADDRESS_RECORD) ? ADDRESS_RECORD.address : null;

    return { name: null, address, providerId: null, hours: null };
  }

  return {
    name: place.name,
    address: place.address,
    providerId: place.providerId,
    hours: place.hours,
  };
}

function searchPlaces(request: FakeRequest): PlaceSearchResult[] {
  const { q: text, category, bbox } = parseQuery(searchQuerySchema, request);
  const [west, south, east, north] = bbox;

  return Object.values(PLACE_RECORDS)
    .filter((place) => isInBounds(place, { west, south, east, north }))
    .filter((place) => !category || place.category === category)
    .filter((place) => foldText(place.name).includes(foldText(text)));
}

export const placeRoutes: FakeRoute[] = [
  {
    method: 'get',
    path: /^\/places\/reverse$/,
    handleRequest: (request) => ({ status: 200, body: lookUpPlace(request) }),
  },
  {
    method: 'get',
    path: /^\/places\/search$/,
    handleRequest: (request) => ({ status: 200, body: searchPlaces(request) }),
  },
];
