import type { PlaceCategory } from '../../../api/generated';
import type { IconName } from '../../../components/Icon';

/** In the order of the chips. */
export const CATEGORY_ICONS: Record<PlaceCategory, IconName> = {
  cafe: 'cafe-outline',
  restaurant: 'restaurant-outline',
  bar: 'wine-outline',
  bakery: 'storefront-outline',
  fast_food: 'fast-food-outline',
  dessert: 'ice-cream-outline',
  park: 'leaf-outline',
  culture: 'color-palette-outline',
};

export const CATEGORIES = Object.keys(CATEGORY_ICONS) as PlaceCategory[];
