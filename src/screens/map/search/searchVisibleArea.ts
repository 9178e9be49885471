import type { ApiClient } from '../../../api/createApiClient';
import { searchPlaces, type PlaceCategory } from '../../../api/generated';
import { toPlaceListing } from '../../../api/toPlaceListing';
import type { Camera, Coordinates } from '../../../domain/geo';
import type { PlaceListing } from '../../../domain/placeDraft';
import type { MapRef } from '../useMapCamera';

/** The most results that the server returns. */
export const MAX_RESULT_COUNT = 50;

export interface SearchCriteria {
  text: string;
  category: PlaceCategory | null;
}

export interface FoundPlace extends PlaceListing, Coordinates {
  providerId: string;
  name: string;
  category: PlaceCategory | 'other';
}

export function hasCriteria({ text, category }: SearchCriteria): boolean {
  return text !== '' || category !== null;
}

export async function searchVisibleArea(
  { current: map }: MapRef,
  { text, category }: SearchCriteria,
  requestOptions: { client: ApiClient; signal: AbortSignal },
): Promise<{ camera: Camera; places: FoundPlace[] }> {
  if (!map) {
    throw new Error('searchVisibleArea requires a mounted MapView, but mapRef.current is null');
  }

  const [camera, bounds] = await Promise.all([map.getCamera(), map.getVisibleBounds()]);
  const { data: results } = await searchPlaces({
    ...requestOptions,
    query: {
      q: text || undefined,
      category: category ?? undefined,
      bbox: [bounds.west, bounds.south, bounds.east, bounds.north].join(','),
    },
  });

  const places = results.map((result): FoundPlace => ({
    ...toPlaceListing(result),
    ...result,
    category: category ?? 'other',
  }));

  return { camera, places };
}
