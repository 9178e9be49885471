import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '../services/Services';
import { createMapboxMapView } from './mapbox/createMapboxMapView';
import { NativeDatePicker } from './NativeDatePicker';
import { createNetworkMonitor } from './networkMonitor';
import { phoneFiles } from './phoneFiles';
import { phoneLocation } from './phoneLocation';
import { secureTokenStorage } from './secureTokenStorage';

export function createPhoneServices(): Services {
  return {
    storage: AsyncStorage,
    tokenStorage: secureTokenStorage,
    api: { baseUrl: process.env.EXPO_PUBLIC_API_URL ?? '' },
    network: createNetworkMonitor(),
    location: phoneLocation,
    files: phoneFiles,
    MapView: createMapboxMapView(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
    DatePicker: NativeDatePicker,
  };
}
