import { createApiClient } from '../src/api/createApiClient';
import { common } from '../src/i18n/locales/en/common';
import { sync } from '../src/i18n/locales/en/sync';
import type { Services } from '../src/services/Services';
import { expireSession } from '../src/store/actions/sessionActions';
import type { AppStore } from '../src/store/appState';
import type { GroupNames } from '../src/sync/groupNames';
import { SyncEngine, type SyncEngineOptions } from '../src/sync/SyncEngine';

export const GROUP_NAMES: GroupNames = {
  default: common.groupNames.default,
  copySuffix: sync.copySuffix,
};

/** Creates the real sync engine outside the app, for seeding, tests and benchmarks. */
export function createStandaloneEngine(
  store: AppStore,
  { api, tokenStorage }: Pick<Services, 'api' | 'tokenStorage'>,
  listeners: Pick<SyncEngineOptions, 'onReport' | 'onError'> = {},
): SyncEngine {
  const client = createApiClient({
    ...api,
    tokenStorage,
    onSessionExpired: () => expireSession(store),
  });

  return new SyncEngine({ store, client, groupNames: GROUP_NAMES, ...listeners });
}
