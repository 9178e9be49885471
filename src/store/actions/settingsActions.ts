import { settingsSchema, type Settings } from '../../domain/settings';
import type { AppStore } from '../appState';

export function updateSettings(store: AppStore, changes: Partial<Settings>): void {
  store.setState(({ settings }) => ({
    settings: settingsSchema.parse({ ...settings, ...changes }),
  }));
}
