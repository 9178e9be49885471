import type { ImageRequireSource } from 'react-native';

import type { MapImageName } from '../../map/pinImages';

export const MAP_IMAGE_SOURCES: Record<MapImageName, ImageRequireSource> = {
  'pin-never-visited': require('../../../assets/map/pin-never-visited.png'),
  'pin-due': require('../../../assets/map/pin-due.png'),
  'pin-draft': require('../../../assets/map/pin-draft.png'),
  'cluster-star': require('../../../assets/map/cluster-star.png'),
  'cluster-dots': require('../../../assets/map/cluster-dots.png'),
  grid: require('../../../assets/map/grid.png'),
  'search-cafe': require('../../../assets/map/search-cafe.png'),
  'search-restaurant': require('../../../assets/map/search-restaurant.png'),
  'search-fast-food': require('../../../assets/map/search-fast-food.png'),
  'search-bar': require('../../../assets/map/search-bar.png'),
  'search-bakery': require('../../../assets/map/search-bakery.png'),
  'search-dessert': require('../../../assets/map/search-dessert.png'),
  'search-park': require('../../../assets/map/search-park.png'),
  'search-culture': require('../../../assets/map/search-culture.png'),
};
