import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces Android's back action while `isEnabled` is true and the screen is focused. */
export function useHardwareBack(isEnabled: boolean, callback: () => void): void {
  const isActive = useIsFocused() && isEnabled && Platform.OS === 'android';
  const onBack = useEffectEvent(callback);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();

      return true;
    });

    return () => subscription.remove();
  }, [isActive]);
}
