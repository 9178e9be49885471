import { AccessibilityInfo } from 'react-native';

import type { ScreenReaderMonitor } from '../services/ScreenReaderMonitor';

export const screenReaderMonitor: ScreenReaderMonitor = {
  addListener(listener) {
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    void AccessibilityInfo.isScreenReaderEnabled().then(listener);

    return () => subscription.remove();
  },
};
