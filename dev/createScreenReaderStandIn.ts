import type { ScreenReaderMonitor } from '../src/services/ScreenReaderMonitor';

/** A browser cannot detect a screen reader, so react-native-web always reports one. */
export function createScreenReaderStandIn({
  isEnabled,
}: {
  isEnabled: boolean;
}): ScreenReaderMonitor {
  return {
    addListener(listener) {
      listener(isEnabled);

      return () => undefined;
    },
  };
}
