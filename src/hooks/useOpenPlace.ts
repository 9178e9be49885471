import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

/** Returns a function that opens a place's sheet. An open keyboard would cover the sheet. */
export function useOpenPlace(): (placeId: string) => void {
  const navigation = useNavigation();

  return (placeId) => {
    Keyboard.dismiss();
    navigation.navigate('PlaceSheet', { placeId });
  };
}
