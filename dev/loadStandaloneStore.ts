import { common } from '../src/i18n/locales/en/common';
import type { KeyValueStorage } from '../src/services/KeyValueStorage';
import type { AppStore } from '../src/store/appState';
import { loadAppStore, type AppStoreOptions } from '../src/store/loadAppStore';

/** Loads the real store outside the app, for seeding, tests and benchmarks. */
export function loadStandaloneStore(
  storage: KeyValueStorage,
  overrides: Partial<AppStoreOptions> = {},
): Promise<AppStore> {
  return loadAppStore({
    storage,
    createId: () => crypto.randomUUID(),
    getNow: () => Date.now(),
    regionCode: null,
    groupNames: common.groupNames,
    ...overrides,
  });
}
