/** Builds the GeoJSON that the map draws. Colors are computed by the layers, from `dueRatio`. */
import type { Feature, FeatureCollection, Point } from 'geojson';

import { clampDueRatio, type DueState } from '../domain/due';
import type { Coordinates } from '../domain/geo';
import type { PlaceStatus } from '../domain/placeStatus';
import type { MapViewProps } from '../services/MapView';
import { SEARCH_IMAGE_NAMES, type MapImageName } from './pinImages';

/** Stands for Infinity, which JSON lacks. Every other ratio is clamped to 1. */
export const NEVER_VISITED_RATIO = 2;

const MAX_LABEL_LENGTH = 28;
const MAX_DAY_COUNT = 999;
const DAYS_PER_YEAR = 365;

export type PinProperties =
  | { kind: DueState; placeId: string; label: string; dayCount: string; dueRatio: number }
  | { kind: 'searchMarker'; providerId: string; label: string; image: MapImageName }
  | { kind: 'userPosition'; isStale: boolean }
  | { kind: 'draft' };

export type PinKind = PinProperties['kind'];
export type PinFeature = Feature<Point, PinProperties>;
export type PinCollection = FeatureCollection<Point, PinProperties>;

type Overlays = Pick<MapViewProps, 'selectedPlace' | 'draftPin' | 'searchMarkers' | 'userPosition'>;

const featureCache = new WeakMap<PlaceStatus, PinFeature>();

export function formatPinLabel(name: string): string {
  // Most names are short, and splitting all of them into code points is slow on Hermes.
  if (name.length <= MAX_LABEL_LENGTH) {
    return name;
  }

  const prefix = Array.from(name).slice(0, MAX_LABEL_LENGTH).join('');

  return prefix === name ? name : `${prefix.trimEnd()}…`;
}

/** A pin has room for three characters. */
function formatDayCount(daysSince: number): string {
  return daysSince > MAX_DAY_COUNT ? `${Math.floor(daysSince / DAYS_PER_YEAR)}y` : `${daysSince}`;
}

function buildFeature({ lat, lng }: Coordinates, properties: PinProperties): PinFeature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lng, lat] }, properties };
}

function getPlaceFeature(status: PlaceStatus): PinFeature {
  const cachedFeature = featureCache.get(status);

  if (cachedFeature) {
    return cachedFeature;
  }

  const { place, daysSince, dueRatio, dueState } = status;
  const feature = buildFeature(place, {
    kind: dueState,
    placeId: place.id,
    label: formatPinLabel(place.name),
    dayCount: daysSince === null ? '' : formatDayCount(daysSince),
    dueRatio: daysSince === null ? NEVER_VISITED_RATIO : clampDueRatio(dueRatio),
  });
  featureCache.set(status, feature);

  return feature;
}

/** Leaves out the selected place, so that no cluster counts it. */
export function buildPlaceCollection(
  places: readonly PlaceStatus[],
  selectedPlaceId?: string,
): PinCollection {
  return {
    type: 'FeatureCollection',
    features: places.filter(({ place }) => place.id !== selectedPlaceId).map(getPlaceFeature),
  };
}

/** Returns everything that is never clustered. */
export function buildOverlayCollection(overlays: Overlays): PinCollection {
  const { selectedPlace, draftPin, searchMarkers, userPosition } = overlays;
  const features = [
    ...searchMarkers.map((marker) =>
      buildFeature(marker, {
        kind: 'searchMarker',
        providerId: marker.providerId,
        label: formatPinLabel(marker.name),
        image: SEARCH_IMAGE_NAMES[marker.category],
      }),
    ),
    selectedPlace && getPlaceFeature(selectedPlace),
    draftPin && buildFeature(draftPin, { kind: 'draft' }),
    userPosition &&
      buildFeature(userPosition, { kind: 'userPosition', isStale: userPosition.isStale }),
  ];

  return { type: 'FeatureCollection', features: features.filter((feature) => feature !== null) };
}
