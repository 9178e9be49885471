import type { PlaceCategory } from '../../../api/generated';
import type { IconName } from '../../../components/Icon';

export const CATEGORY_ICONS: Record<PlaceCategory | 'other', IconName> = {
  cafe: 'cafe-outline',
  restaurant: 'restaurant-outline',
  bar: 'wine-outline',
  bakery: 'storefront-outline',
  fast_food: 'fast-food-outline',
  dessert: 'ice-cream-outline',
  park: 'leaf-outline',
  culture: 'color-palette-outline',
  other: 'location-outline',
};

export const CATEGORIES: PlaceCategory[] = [
  'cafe',
  'restaurant',
  'bar',
  'bakery',
  'fast_food',
  'dessert',
  'park',
  'culture',
];
