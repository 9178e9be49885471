/** Made-up places on the real streets of Montevideo. */
import type { Camera, Coordinates } from '../../src/domain/geo';
import type { GroupInput } from '../../src/domain/inputs';
import demoGroups from './demoGroups.json';

export const DEMO_CAMERA: Camera = { lat: -34.9035, lng: -56.1612, zoom: 14 };
export const DEMO_USER_POSITION: Coordinates = { lat: -34.9031, lng: -56.1628 };

export interface DemoPlace extends Coordinates {
  name: string;
  address: string;
  /** Opening and closing times, the same on every day. */
  times?: string[];
  note?: string;
  savedDaysAgo: number;
  visitedDaysAgo: number[];
}

export interface DemoGroup extends GroupInput {
  places: DemoPlace[];
}

export const DEMO_GROUPS: DemoGroup[] = demoGroups;
