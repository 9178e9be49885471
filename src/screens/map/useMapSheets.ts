import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { Coordinates } from '../../domain/geo';
import { createDraft, type PlaceDraft } from '../../domain/placeDraft';
import type { SearchResult } from './search/usePlaceSearch';
import type { MapRef } from './useMapCamera';

interface MapSheets {
  addPlaceAt: (position: Coordinates) => void;
  addPlaceAtCenter: (name: string) => void;
  openPlaces: (placeIds: string[]) => void;
  openResult: (result: SearchResult) => void;
}

/** Returns the functions that open a sheet over the map. A new place starts in `groupId`. */
export function useMapSheets(mapRef: MapRef, groupId: string | null): MapSheets {
  const navigation = useNavigation();

  function addPlaceAt(position: Coordinates, fields?: Partial<PlaceDraft>): void {
    Keyboard.dismiss();
    navigation.navigate('PlaceForm', { draft: createDraft(position, { groupId, ...fields }) });
  }

  function addPlaceAtCenter(name: string): void {
    void mapRef.current
      ?.getCamera()
      .then((center) => addPlaceAt(center, { name, isNameTyped: name !== '' }));
  }

  function openPlaces(placeIds: string[]): void {
    const [placeId] = placeIds;
    Keyboard.dismiss();

    if (placeIds.length > 1) {
      navigation.navigate('PlaceChooser', { placeIds });
    } else if (placeId) {
      navigation.navigate('PlaceSheet', { placeId });
    }
  }

  function openResult(result: SearchResult): void {
    if (result.savedPlaceId) {
      openPlaces([result.savedPlaceId]);
    } else {
      addPlaceAt(result, { name: result.name, origin: result });
    }
  }

  return { addPlaceAt, addPlaceAtCenter, openPlaces, openResult };
}
