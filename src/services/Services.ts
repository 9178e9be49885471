import type { AxiosAdapter } from 'axios';

import type { AuthService } from './AuthService';
import type { Billing } from './Billing';
import type { DatePicker } from './DatePicker';
import type { FileService } from './FileService';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LocationService } from './LocationService';
import type { MapView } from './MapView';
import type { NetworkMonitor } from './NetworkMonitor';
import type { ScreenReaderMonitor } from './ScreenReaderMonitor';
import type { TokenStorage } from './TokenStorage';

export interface ApiConnection {
  baseUrl: string;
  /** Replaces the HTTP transport. */
  adapter?: AxiosAdapter;
}

/** Everything that an entry point hands to the app. */
export interface Services {
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  api: ApiConnection;
  auth: AuthService;
  billing: Billing;
  network: NetworkMonitor;
  screenReader: ScreenReaderMonitor;
  location: LocationService;
  files: FileService;
  MapView: MapView;
  DatePicker: DatePicker;
}
