/** Stands in for AsyncStorage, whose web build is limited to 5 MB. Each scenario has its own database. */
import { clear, createStore, delMany, getMany, keys, setMany, type UseStore } from 'idb-keyval';

import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

function openDatabase(scenarioName: string): UseStore {
  return createStore(`verdue-${scenarioName}`, 'values');
}

export function createBrowserStorage(scenarioName: string): KeyValueStorage {
  const database = openDatabase(scenarioName);

  return {
    getAllKeys: () => keys<string>(database),
    multiSet: (pairs) => setMany(pairs, database),
    multiRemove: (storageKeys) => delMany(storageKeys, database),
    async multiGet(storageKeys) {
      const values = await getMany<string>(storageKeys, database);

      return storageKeys.map((key, index) => [key, values[index] ?? null]);
    },
  };
}

export function clearBrowserStorage(scenarioName: string): Promise<void> {
  return clear(openDatabase(scenarioName));
}
