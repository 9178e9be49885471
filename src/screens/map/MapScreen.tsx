import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LapsedPlanBanner } from '../../components/LapsedPlanBanner';
import { ToastOutlet } from '../../components/ToastOutlet';
import { useMapFocus } from '../../contexts/MapFocusContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../contexts/StoreContext';
import type { Camera, Coordinates } from '../../domain/geo';
import { createDraft } from '../../domain/placeDraft';
import { usePlaceStatus, useRankedPlaces } from '../../hooks/useRankedPlaces';
import { updateSettings } from '../../store/actions/settingsActions';
import { spacing } from '../../styles/tokens';

const WORLD_CAMERA: Camera = { lat: 20, lng: 0, zoom: 1 };

export function MapScreen(): ReactNode {
  const { MapView } = useServices();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const store = useAppStore();
  const places = useRankedPlaces();
  const selectedPlace = usePlaceStatus(useMapFocus()?.placeId ?? null);
  const [initialCamera] = useState(() => store.getState().settings.lastCamera ?? WORLD_CAMERA);

  function addPlaceAt(coordinates: Coordinates): void {
    navigation.navigate('PlaceForm', { draft: createDraft(coordinates) });
  }

  return (
    <View style={styles.screen}>
      <MapView
        initialCamera={initialCamera}
        places={places}
        selectedPlace={selectedPlace ?? null}
        draftPin={null}
        searchMarkers={[]}
        userPosition={null}
        bottomInset={0}
        onMapPress={addPlaceAt}
        onMapLongPress={addPlaceAt}
        onPlacesPress={([placeId]) => placeId && navigation.navigate('PlaceSheet', { placeId })}
        onSearchMarkerPress={() => undefined}
        onCameraChange={(lastCamera) => updateSettings(store, { lastCamera })}
        onUnavailable={() => undefined}
      />
      <View style={[styles.top, { top: insets.top }]}>
        <LapsedPlanBanner />
      </View>
      <ToastOutlet edge="bottom" inset={0} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  top: { position: 'absolute', left: spacing.lg, right: spacing.lg },
});
