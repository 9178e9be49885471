import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '../services/Services';
import { createPhoneAuth } from './auth/createPhoneAuth';
import { createApiConnection } from './createApiConnection';
import { createStoreBilling } from './createStoreBilling';
import { createMapboxMapView } from './mapbox/createMapboxMapView';
import { NativeDatePicker } from './NativeDatePicker';
import { createNetworkMonitor } from './networkMonitor';
import { phoneFiles } from './phoneFiles';
import { phoneLocation } from './phoneLocation';
import { screenReaderMonitor } from './screenReaderMonitor';
import { secureTokenStorage } from './secureTokenStorage';

const DEFAULT_PLAN_PRODUCT_ID = 'verdue_monthly';

export function createPhoneServices(): Services {
  return {
    storage: AsyncStorage,
    tokenStorage: secureTokenStorage,
    api: createApiConnection(process.env.EXPO_PUBLIC_API_URL),
    auth: createPhoneAuth({
      webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    }),
    billing: createStoreBilling(process.env.EXPO_PUBLIC_PLAN_PRODUCT_ID || DEFAULT_PLAN_PRODUCT_ID),
    network: createNetworkMonitor(),
    screenReader: screenReaderMonitor,
    location: phoneLocation,
    files: phoneFiles,
    MapView: createMapboxMapView(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
    DatePicker: NativeDatePicker,
  };
}
