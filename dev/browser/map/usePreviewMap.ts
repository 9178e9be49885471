import type { Map as MapLibreMap } from 'maplibre-gl';
import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';

import { handleMapPress } from '../../../src/map/handleMapPress';
import { createMapHandle, type MapEngine } from '../../../src/map/mapEngine';
import { toCoordinates } from '../../../src/map/projection';
import type { MapViewHandle, MapViewProps } from '../../../src/services/MapView';
import { addPressListeners, type PressEvent } from './addPressListeners';
import { createPreviewMap, loadPinImages } from './createPreviewMap';
import { createMapLibreEngine } from './mapLibreEngine';

/** Mounts a map in the container and connects it to `props`. Returns it once it can draw pins. */
export function usePreviewMap(
  containerRef: RefObject<HTMLElement | null>,
  { ref, ...props }: MapViewProps,
): MapLibreMap | null {
  const [initialCamera] = useState(props.initialCamera);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  const handleRef = useRef<MapViewHandle>(null);

  const onPress = useEffectEvent((engine: MapEngine, { lngLat, point }: PressEvent) =>
    handleMapPress(engine, { coordinates: toCoordinates(lngLat.toArray()), point }, props),
  );
  const onLongPress = useEffectEvent(({ lngLat }: PressEvent) =>
    props.onMapLongPress(toCoordinates(lngLat.toArray())),
  );
  const onMoveEnd = useEffectEvent((engine: MapEngine) => props.onCameraChange(engine.getCamera()));

  // A layout effect, so that the handle exists when the screen's own effects run.
  useLayoutEffect(() => {
    const map = createPreviewMap(containerRef.current as HTMLElement, initialCamera);
    const engine = createMapLibreEngine(map);
    handleRef.current = createMapHandle(engine);

    addPressListeners(map, {
      onPress: (event) => void onPress(engine, event),
      onLongPress: (event) => onLongPress(event),
    });
    map.on('moveend', () => onMoveEnd(engine));
    map.once('style.load', () => void loadPinImages(map).then(() => setLoadedMap(map)));

    return () => map.remove();
  }, [containerRef, initialCamera]);

  useImperativeHandle(ref, () => handleRef.current as MapViewHandle, []);

  return loadedMap;
}
