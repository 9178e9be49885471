import type { Feature, Point } from 'geojson';

import type { Coordinates } from '../domain/geo';
import type { ClusterFeature, MapEngine } from './mapEngine';
import { getTargetCamera, MAX_ZOOM, toCoordinates } from './projection';

/** At exactly its expansion zoom, the parts of a cluster can still touch. */
const EXPANSION_ZOOM_MARGIN = 0.5;

/** Bounds the data that crosses the native bridge for a large cluster. */
const CENTER_SAMPLE_SIZE = 200;

function getCenter(leaves: Feature[]): Coordinates {
  const positions = leaves.map(({ geometry }) => toCoordinates((geometry as Point).coordinates));

  return {
    lat: positions.reduce((sum, { lat }) => sum + lat, 0) / positions.length,
    lng: positions.reduce((sum, { lng }) => sum + lng, 0) / positions.length,
  };
}

/** Zooms in until `cluster` splits. If no zoom splits it, passes its places to `onPlacesPress`. */
export async function openCluster(
  engine: MapEngine,
  cluster: ClusterFeature,
  onPlacesPress: (placeIds: string[]) => void,
): Promise<void> {
  const expansionZoom = await engine.getClusterExpansionZoom(cluster);

  if (expansionZoom > MAX_ZOOM) {
    const leaves = await engine.getClusterLeaves(cluster, cluster.properties.point_count);
    onPlacesPress(leaves.map(({ properties }) => properties?.placeId));

    return;
  }

  // The cluster's own coordinates are rounded to its tile, which can be screens away after a long zoom.
  const center = getCenter(await engine.getClusterLeaves(cluster, CENTER_SAMPLE_SIZE));

  engine.animateCamera(getTargetCamera(center, expansionZoom + EXPANSION_ZOOM_MARGIN));
}
