import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useMapFocus } from '../../contexts/MapFocusContext';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import type { Coordinates } from '../../domain/geo';
import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import type { PlaceFormState } from '../../navigation/mapRoutes';
import type { RootScreenProps, TabParamList } from '../../navigation/routes';
import type { MapViewHandle } from '../../services/MapView';
import { AdjustPinMode } from './AdjustPinMode';
import { BrowseMode } from './BrowseMode';
import { MapLayer } from './MapControls';
import { SearchMode } from './search/SearchMode';
import { usePlaceSearch } from './search/usePlaceSearch';
import { SpokenPins } from './SpokenPins';
import { useMapCamera } from './useMapCamera';
import { useMapFilter } from './useMapFilter';
import { useMapPins } from './useMapPins';
import { useMapSheets } from './useMapSheets';
import { useNewPlacesInView } from './useNewPlacesInView';

type MapScreenProps = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, 'Map'>,
  RootScreenProps<'Tabs'>
>;

const ignorePress = (): void => undefined;

/** Search and "Adjust pin" are modes of this screen, because a modal route blocks touches to the map. */
export function MapScreen({ route, navigation }: MapScreenProps): ReactNode {
  const { params = {} } = route;
  const { searchText, pinAdjustment } = params;
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { showToast } = useToast();
  const frame = useSafeAreaFrame();
  const focus = useMapFocus();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [cardInset, setCardInset] = useState(0);

  const mapRef = useRef<MapViewHandle>(null);
  const { initialCamera, saveCamera, showPosition } = useMapCamera(mapRef);
  const filter = useMapFilter(params);
  const search = usePlaceSearch(mapRef, searchText);
  const pins = useMapPins(filter.places, search.results);
  const sheets = useMapSheets(mapRef, filter.groupId);
  const isSearching = searchText !== undefined && !pinAdjustment;

  useNewPlacesInView(mapRef, params, isSearching ? search.layout.viewport.offsetY : 0);

  function addPlaceWithHaptic(position: Coordinates): void {
    void impactAsync(ImpactFeedbackStyle.Medium);
    sheets.addPlaceAt(position);
  }

  function openMarker(providerId: string): void {
    const result = search.results.find((candidate) => candidate.providerId === providerId);

    if (result) {
      sheets.openResult(result);
    }
  }

  function reopenForm({ placeId, draft }: PlaceFormState, { lat, lng }: Coordinates): void {
    navigation.setParams({ pinAdjustment: undefined });
    navigation.navigate('PlaceForm', { placeId, draft: { ...draft, lat, lng } });
  }

  const pressHandlers = pinAdjustment
    ? {
        onMapPress: showPosition,
        onMapLongPress: showPosition,
        onPlacesPress: ignorePress,
        onSearchMarkerPress: ignorePress,
      }
    : {
        onMapPress: isSearching ? () => Keyboard.dismiss() : sheets.addPlaceAt,
        onMapLongPress: addPlaceWithHaptic,
        onPlacesPress: sheets.openPlaces,
        onSearchMarkerPress: openMarker,
      };

  return (
    <View style={styles.screen}>
      {/* The map extends under the tab bar, so that it does not shift when a mode hides the bar. */}
      <View style={{ height: frame.height }}>
        <MapView
          ref={mapRef}
          initialCamera={initialCamera}
          bottomInset={focus?.sheetHeight ?? (isSearching ? search.layout.panelHeight : cardInset)}
          onCameraChange={saveCamera}
          onUnavailable={() => showToast({ message: t('map.unavailable') })}
          {...pins}
          {...pressHandlers}
        />
      </View>
      <MapLayer isVisible={!focus && !pinAdjustment}>
        {isScreenReaderEnabled && !isSearching && (
          <SpokenPins places={filter.places} initialCamera={initialCamera} />
        )}
        {searchText === undefined ? (
          <BrowseMode
            filter={filter}
            onSearchPress={() => navigation.setParams({ searchText: '' })}
            onAddPress={() => sheets.addPlaceAtCenter('')}
            onLocated={showPosition}
            onBottomInsetChange={setCardInset}
          />
        ) : (
          <SearchMode
            key={searchText}
            initialText={searchText}
            search={search}
            onResultPress={sheets.openResult}
            onPlacePress={(placeId) => sheets.openPlaces([placeId])}
            onAddByName={sheets.addPlaceAtCenter}
            onLocated={showPosition}
            onClose={() => navigation.setParams({ searchText: undefined })}
          />
        )}
      </MapLayer>
      {pinAdjustment && (
        <MapLayer isVisible>
          <AdjustPinMode
            mapRef={mapRef}
            initialPosition={pinAdjustment.draft}
            onFinish={(position) => reopenForm(pinAdjustment, position)}
            onLocated={showPosition}
            onBottomInsetChange={setCardInset}
          />
        </MapLayer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
