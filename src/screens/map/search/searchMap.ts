import type { ApiClient } from '../../../api/createApiClient';
import { searchPlaces, type PlaceCategory } from '../../../api/generated';
import { toPlaceListing } from '../../../api/toPlaceListing';
import type { Camera, Coordinates } from '../../../domain/geo';
import type { PlaceListing } from '../../../domain/placeDraft';
import type { MapViewHandle } from '../../../services/MapView';
import { hasCameraMoved } from '../cameraMath';
import { getRevealingCamera, getViewportArea, type SearchArea, type Viewport } from './searchArea';

/** The most results that the server returns. */
export const MAX_RESULT_COUNT = 50;

/** Zooming out for more of the nearest results would pile their markers on each other. */
const REVEALED_RESULT_COUNT = 8;

export interface SearchCriteria {
  text: string;
  category: PlaceCategory | null;
}

export interface FoundPlace extends PlaceListing, Coordinates {
  providerId: string;
  name: string;
  category: PlaceCategory;
}

export interface SearchOutcome {
  places: FoundPlace[];
  area: SearchArea;
  /** Where the search left the map. */
  camera: Camera;
}

interface SearchOptions {
  viewport: Viewport;
  /** Null for the first search since Search was opened. */
  previousOutcome: SearchOutcome | null;
  client: ApiClient;
  signal: AbortSignal;
}

export function hasCriteria({ text, category }: SearchCriteria): boolean {
  return text !== '' || category !== null;
}

/** The area is the view that Search was opened on until the user moves the map, then the viewport. */
async function readSearchArea(
  map: MapViewHandle,
  { viewport, previousOutcome }: SearchOptions,
): Promise<SearchArea> {
  const camera = await map.getCamera();

  if (!previousOutcome) {
    return { center: camera, bounds: await map.getVisibleBounds() };
  }

  return hasCameraMoved(previousOutcome.camera, camera)
    ? getViewportArea(camera, viewport)
    : previousOutcome.area;
}

/** Searches the visible area, then moves the map if the header or the panel would cover the nearest results. */
export async function searchMap(
  map: MapViewHandle | null,
  { text, category }: SearchCriteria,
  options: SearchOptions,
): Promise<SearchOutcome> {
  if (!map) {
    throw new TypeError('map must be the handle of a mounted MapView, received null');
  }

  const { viewport, client, signal } = options;
  const [camera, area] = await Promise.all([map.getCamera(), readSearchArea(map, options)]);
  const { west, south, east, north } = area.bounds;
  const { data: results } = await searchPlaces({
    client,
    signal,
    query: {
      q: text || undefined,
      category: category ?? undefined,
      bbox: [west, south, east, north].join(','),
    },
  });

  const places = results.map((result): FoundPlace => ({ ...toPlaceListing(result), ...result }));
  const revealingCamera = getRevealingCamera(
    places.slice(0, REVEALED_RESULT_COUNT),
    camera,
    viewport,
  );

  // A slow response must not undo a pan that the user made while waiting.
  if (!revealingCamera || hasCameraMoved(camera, await map.getCamera())) {
    return { places, area, camera };
  }

  map.moveCamera(revealingCamera);

  return { places, area, camera: revealingCamera };
}
