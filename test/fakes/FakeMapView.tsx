import { useImperativeHandle, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';

import type { Bounds, Camera } from '../../src/domain/geo';
import type { MapViewProps } from '../../src/services/MapView';
import { getDueColor } from '../../src/styles/dueColor';

function getFakeBounds({ lat, lng, zoom }: Camera): Bounds {
  const halfSpan = 180 / 2 ** zoom;

  return {
    west: lng - halfSpan,
    south: lat - halfSpan,
    east: lng + halfSpan,
    north: lat + halfSpan,
  };
}

/**
 * Renders pins as a plain list of buttons labeled `Pin: <name>`, each in its due color.
 * A press on "Map surface" is a tap at the camera's position. A `pan` event on it moves the camera,
 * and an `unavailable` event fails the style.
 */
export function FakeMapView({ ref, ...props }: MapViewProps) {
  const [camera, setCamera] = useState(props.initialCamera);
  const center = { lat: camera.lat, lng: camera.lng };

  // As on the real map, a handle that is held across renders reports the current camera.
  const cameraRef = useRef(camera);

  function panTo(nextCamera: Camera) {
    cameraRef.current = nextCamera;
    setCamera(nextCamera);
    props.onCameraChange(nextCamera);
  }

  useImperativeHandle(ref, () => ({
    moveCamera: ({ lat, lng, zoom = cameraRef.current.zoom }) => panTo({ lat, lng, zoom }),
    getCamera: async () => cameraRef.current,
    getVisibleBounds: async () => getFakeBounds(cameraRef.current),
  }));

  function pressPinsAt({ lat, lng }) {
    const statuses = props.places.filter(({ place }) => place.lat === lat && place.lng === lng);

    props.onPlacesPress(statuses.map(({ place }) => place.id));
  }

  return (
    <View>
      <Pressable
        aria-label="Map surface"
        onPress={() => props.onMapPress(center)}
        onLongPress={() => props.onMapLongPress(center)}
        onPan={panTo}
        onUnavailable={props.onUnavailable}
        camera={camera}
      />
      {props.places.map(({ place, dueRatio }) => (
        <Pressable
          key={place.id}
          aria-label={`Pin: ${place.name}`}
          aria-selected={place.id === props.selectedPlace?.place.id}
          style={{ backgroundColor: getDueColor(dueRatio) }}
          onPress={() => pressPinsAt(place)}
        />
      ))}
      {props.searchMarkers.map(({ providerId, name, category }) => (
        <Pressable
          key={providerId}
          aria-label={`Marker: ${name}`}
          category={category}
          onPress={() => props.onSearchMarkerPress(providerId)}
        />
      ))}
      {props.draftPin && <View aria-label="Draft pin" />}
      {props.userPosition && <View aria-label="User position" />}
    </View>
  );
}
