import { useNavigation } from '@react-navigation/native';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastContext';
import type { PlaceInput } from '../../domain/inputs';
import { useRunAction } from '../../hooks/useRunAction';
import type { RootScreenProps } from '../../navigation/routes';
import { addPlace, updatePlace } from '../../store/actions/placeActions';

/** Returns a function that updates `placeId`, or adds a place without it, and then leaves the form. */
export function useSavePlace(placeId: string | undefined): (input: PlaceInput) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const navigation = useNavigation<RootScreenProps<'PlaceForm'>['navigation']>();
  const runAction = useRunAction();
  const hasSaved = useRef(false);

  return (input) => {
    // The second tap of a double tap arrives before the form has closed.
    if (hasSaved.current) {
      return;
    }

    runAction((store) => {
      if (placeId) {
        updatePlace(store, placeId, input);
        navigation.replace('PlaceSheet', { placeId });
      } else {
        const addedPlaceId = addPlace(store, input).id;
        showToast({ message: t('placeForm.added', { name: input.name }) });
        navigation.popTo('Tabs', { screen: 'Map', params: { addedPlaceId }, merge: true });
      }

      hasSaved.current = true;
      void notificationAsync(NotificationFeedbackType.Success);
    });
  };
}
