import { findClosestRadiusPreset } from '../../domain/nearbyRadius';
import { settingsSchema, type DistanceUnit, type Settings } from '../../domain/settings';
import type { AppStore } from '../appState';

export function updateSettings(store: AppStore, changes: Partial<Settings>): void {
  store.setState(({ settings }) => ({
    settings: settingsSchema.parse({ ...settings, ...changes }),
  }));
}

/** Also moves the nearby radius to the closest round value of `unit`. */
export function setDistanceUnit(store: AppStore, unit: DistanceUnit): void {
  const { nearbyRadiusM } = store.getState().settings;

  updateSettings(store, { unit, nearbyRadiusM: findClosestRadiusPreset(nearbyRadiusM, unit) });
}
