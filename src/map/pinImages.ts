/** Names and dimensions, in points, of the images in assets/map. `npm run generate:images` draws them. */
import type { MarkerCategory } from '../services/MapView';

export const SEARCH_IMAGE_NAMES = {
  cafe: 'search-cafe',
  restaurant: 'search-restaurant',
  fast_food: 'search-fast-food',
  bar: 'search-bar',
  bakery: 'search-bakery',
  dessert: 'search-dessert',
  park: 'search-park',
  culture: 'search-culture',
} as const satisfies Record<MarkerCategory, string>;

export const MAP_IMAGE_NAMES = [
  'pin-never-visited',
  'pin-due',
  'pin-draft',
  'cluster-star',
  'cluster-dots',
  'grid',
  ...Object.values(SEARCH_IMAGE_NAMES),
] as const;

export type MapImageName = (typeof MAP_IMAGE_NAMES)[number];

/** The height of the center of a pin's head above its coordinates. A disc is centered on them. */
export const PIN_HEAD_HEIGHTS = { neverVisited: 30, due: 24, notYet: 0, draft: 30 } as const;

/** The space for outline and shadow between a pin's tip and the bottom edge of its image. */
export const PIN_TIP_MARGIN = 4;

export const SELECTED_PIN_SCALE = 1.4;

/** Includes the ring. */
export const CLUSTER_RADIUS = 21;
