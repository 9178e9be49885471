import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { PlaceStatus } from '../domain/placeStatus';
import { usePlaceStatus } from './useRankedPlaces';

/** Returns the place that a screen is about, and closes the screen when the place is deleted or unshared. */
export function useRoutePlace(placeId: string): PlaceStatus | undefined {
  const navigation = useNavigation();
  const status = usePlaceStatus(placeId);
  const shouldClose = useIsFocused() && status === undefined;

  useEffect(() => {
    if (shouldClose) {
      navigation.goBack();
    }
  }, [shouldClose, navigation]);

  return status;
}
