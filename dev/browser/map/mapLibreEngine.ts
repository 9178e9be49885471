import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';

import { CAMERA_ANIMATION_MS, type MapEngine } from '../../../src/map/mapEngine';
import { toCoordinates } from '../../../src/map/projection';
import { PLACE_SOURCES } from '../../../src/map/sources';

export function createMapLibreEngine(map: MapLibreMap): MapEngine {
  const getPlaceSource = (): GeoJSONSource => map.getSource(PLACE_SOURCES.pins) as GeoJSONSource;

  return {
    getCamera: () => ({ ...toCoordinates(map.getCenter().toArray()), zoom: map.getZoom() }),
    getViewSize: () => map.getContainer().getBoundingClientRect(),
    animateCamera: ({ lat, lng, zoom }) =>
      map.easeTo({ center: [lng, lat], zoom, duration: CAMERA_ANIMATION_MS }),
    queryFeatures: async ({ left, top, right, bottom }, layerIds) =>
      map.queryRenderedFeatures(
        [
          [left, top],
          [right, bottom],
        ],
        { layers: layerIds.filter((layerId) => map.getLayer(layerId)) },
      ),
    getClusterExpansionZoom: ({ properties }) =>
      getPlaceSource().getClusterExpansionZoom(properties.cluster_id),
    getClusterLeaves: ({ properties }, limit) =>
      getPlaceSource().getClusterLeaves(properties.cluster_id, limit, 0),
  };
}
