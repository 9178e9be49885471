import type { ApiClient } from '../api/createApiClient';
import type { Billing } from '../services/Billing';
import type { TokenStorage } from '../services/TokenStorage';
import type { AppStore } from '../store/appState';

export interface SessionDependencies {
  store: AppStore;
  client: ApiClient;
  tokenStorage: TokenStorage;
}

export interface PurchaseDependencies {
  store: AppStore;
  client: ApiClient;
  billing: Billing;
}
