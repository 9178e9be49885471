import { DEFAULT_INTERVAL_DAYS, GROUP_COLORS } from '../../../src/domain/inputs';
import { updateSettings } from '../../../src/store/actions/settingsActions';
import { DEMO_CAMERA, DEMO_GROUPS, type DemoGroup } from '../../demo/demoData';
import { seedDemoData } from '../../demo/seedDemoData';
import { createMapLibreMapView } from '../map/createMapLibreMapView';
import type { Scenario } from './scenario';

const EMPTY_GROUP: DemoGroup = {
  name: 'Brunch',
  intervalDays: DEFAULT_INTERVAL_DAYS,
  color: GROUP_COLORS.indigo,
  places: [],
};

const FOOD_HALL = {
  lat: DEMO_CAMERA.lat,
  lng: DEMO_CAMERA.lng,
  address: 'Francisco Araucho 1382',
  savedDaysAgo: 40,
};

const FOOD_HALL_GROUP: DemoGroup = {
  ...EMPTY_GROUP,
  name: 'Food hall',
  places: [
    { ...FOOD_HALL, name: 'Taco Norte', visitedDaysAgo: [] },
    { ...FOOD_HALL, name: 'Ramen Ya', visitedDaysAgo: [19] },
    { ...FOOD_HALL, name: 'La Cevichería', visitedDaysAgo: [4] },
  ],
};

export const mapScenarios: Scenario[] = [
  {
    name: 'no-camera',
    description: 'Map: the first launch on a phone',
    seedStore: (store) => updateSettings(store, { lastCamera: null }),
  },
  {
    name: 'empty-group',
    description: 'Map: a group with no places',
    seedStore: (store) => seedDemoData(store, [...DEMO_GROUPS, EMPTY_GROUP]),
  },
  {
    name: 'one-point',
    description: 'Map: several places at one point',
    seedStore: (store) => seedDemoData(store, [FOOD_HALL_GROUP]),
  },
  {
    name: 'map-unavailable',
    description: 'Map: tiles fail to load',
    seedStore: (store) => seedDemoData(store),
    overrideServices: () => ({ MapView: createMapLibreMapView({ hasTiles: false }) }),
  },
];
