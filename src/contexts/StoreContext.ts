import { createContext } from 'react';
import { useStore } from 'zustand';

import type { AppState, AppStore } from '../store/appState';
import { useRequiredContext } from './useRequiredContext';

export const StoreContext = createContext<AppStore | null>(null);

/** Returns the store, to pass to actions. It causes no renders. */
export function useAppStore(): AppStore {
  return useRequiredContext(StoreContext, 'StoreContext');
}

/** `selector` must return the same object for the same state. */
export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useAppStore(), selector);
}
