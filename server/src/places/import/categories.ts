import { PLACE_CATEGORIES, type PlaceCategory } from '../places.schemas.js';
import type { OsmTags } from './osm-feature.js';

const TAG_VALUES_BY_CATEGORY: Record<PlaceCategory, Record<string, string[]>> = {
  cafe: { amenity: ['cafe'] },
  restaurant: { amenity: ['restaurant'] },
  fast_food: { amenity: ['fast_food', 'food_court'] },
  bar: { amenity: ['bar', 'pub', 'biergarten'] },
  bakery: { shop: ['bakery', 'pastry'] },
  dessert: { amenity: ['ice_cream'], shop: ['pastry', 'confectionery', 'chocolate', 'ice_cream'] },
  park: { leisure: ['park', 'garden'] },
  culture: { amenity: ['cinema', 'theatre', 'arts_centre'], tourism: ['museum', 'gallery'] },
};

export function getCategories(tags: OsmTags): PlaceCategory[] {
  return PLACE_CATEGORIES.filter((category) =>
    Object.entries(TAG_VALUES_BY_CATEGORY[category]).some(([key, categoryValues]) =>
      tags[key]?.split(';').some((value) => categoryValues.includes(value.trim())),
    ),
  );
}
