import type { Coordinates } from '../domain/geo';
import type { MapViewProps } from '../services/MapView';
import type { PinFeature } from './features';
import { PRESSABLE_LAYER_IDS } from './layers/mapLayers';
import type { ClusterFeature, MapEngine } from './mapEngine';
import { openCluster } from './openCluster';
import { PIN_HEAD_HEIGHTS } from './pinImages';
import { getScreenOffset, toCoordinates, type ScreenPoint } from './projection';

/** Extends the smallest pin to a touch target of 44 points. */
const HIT_SLOP = 8;

export type PressableFeature = PinFeature | ClusterFeature;

type PressCallbacks = Pick<MapViewProps, 'onMapPress' | 'onPlacesPress' | 'onSearchMarkerPress'>;

interface MapPress {
  coordinates: Coordinates;
  point: ScreenPoint;
}

function isCluster(feature: PressableFeature): feature is ClusterFeature {
  return 'cluster_id' in feature.properties;
}

/** Returns how many points above its coordinates the visual center of `feature` is. */
export function getHeadHeight(feature: PressableFeature): number {
  const kind = isCluster(feature) ? 'cluster' : feature.properties.kind;

  return kind === 'neverVisited' || kind === 'due' ? PIN_HEAD_HEIGHTS[kind] : 0;
}

/** Takes the nearest hit and not the topmost, because the transparent corners of an image also hit. */
async function findPressedFeature(
  engine: MapEngine,
  { coordinates, point }: MapPress,
): Promise<PressableFeature | undefined> {
  const origin = { ...coordinates, zoom: engine.getCamera().zoom };
  const rect = {
    left: point.x - HIT_SLOP,
    top: point.y - HIT_SLOP,
    right: point.x + HIT_SLOP,
    bottom: point.y + HIT_SLOP,
  };

  function getDistance(feature: PressableFeature): number {
    const offset = getScreenOffset(origin, toCoordinates(feature.geometry.coordinates));

    return Math.hypot(offset.x, offset.y - getHeadHeight(feature));
  }

  const features = (await engine.queryFeatures(rect, PRESSABLE_LAYER_IDS)) as PressableFeature[];

  return features.sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** Routes a tap to the cluster, place, search marker or empty map under it. */
export async function handleMapPress(
  engine: MapEngine,
  press: MapPress,
  callbacks: PressCallbacks,
): Promise<void> {
  const feature = await findPressedFeature(engine, press);

  if (!feature) {
    callbacks.onMapPress(press.coordinates);
  } else if (isCluster(feature)) {
    await openCluster(engine, feature, callbacks.onPlacesPress);
  } else if ('placeId' in feature.properties) {
    callbacks.onPlacesPress([feature.properties.placeId]);
  } else if ('providerId' in feature.properties) {
    callbacks.onSearchMarkerPress(feature.properties.providerId);
  }
}
