import type { Services } from '../../../src/services/Services';
import type { AppStore } from '../../../src/store/appState';

/** A starting state of the preview, selected with `?scenario=<name>`. */
export interface Scenario {
  name: string;
  description: string;
  /** Runs once, on the store of a fresh install. */
  seedStore?: (store: AppStore, services: Services) => void | Promise<void>;
  overrideServices?: (services: Services) => Partial<Services>;
}
