import { useStore } from 'zustand';

import { useAppStore } from '../../contexts/StoreContext';
import { ImportSession, type ImportSessionState } from '../../import-export/ImportSession';
import type { AppStore } from '../../store/appState';

const sessionsByStore = new WeakMap<AppStore, ImportSession>();

function getImportSession(store: AppStore): ImportSession {
  const session = sessionsByStore.get(store) ?? new ImportSession(store);
  sessionsByStore.set(store, session);

  return session;
}

/** Returns the app's one session, which lasts as long as its store. */
export function useImportSession(): ImportSession {
  return getImportSession(useAppStore());
}

export function useImportState<Selection>(
  selector: (state: ImportSessionState) => Selection,
): Selection {
  return useStore(useImportSession().state, selector);
}
