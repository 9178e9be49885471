import { DEMO_GROUPS, type DemoGroup, type DemoPlace } from '../../demo/demoData';
import { generateDemoGroups } from '../../demo/generateDemoGroups';
import { seedDemoData } from '../../demo/seedDemoData';
import type { Scenario } from './scenario';

const LONG_NAMES = [
  'La Gran Parrilla del Puerto Viejo y Confitería Tradicional de los Tres Hermanos 🥩',
  'مطعم ومقهى الحديقة الخضراء للمأكولات الشرقية والمشويات والحلويات التقليدية',
  '<b>Donaudampfschifffahrtsgesellschaftskapitänskantinenfrühstücksbuffet</b> & Co.',
];

function mapDemoPlaces(mapPlace: (place: DemoPlace, index: number) => DemoPlace): DemoGroup[] {
  return DEMO_GROUPS.map((group) => ({ ...group, places: group.places.map(mapPlace) }));
}

function createLongNameGroups(): DemoGroup[] {
  const groups = mapDemoPlaces((place, index) => ({
    ...place,
    name: LONG_NAMES[index] ?? place.name,
  }));

  return groups.map((group) => ({ ...group, name: `${group.name} within a walk of the office` }));
}

export const placeScenarios: Scenario[] = [
  { name: 'demo', description: 'Demo data', seedStore: (store) => seedDemoData(store) },
  { name: 'fresh', description: 'Fresh install' },
  {
    name: 'never-visited',
    description: 'Only never-visited places',
    seedStore: (store) =>
      seedDemoData(
        store,
        mapDemoPlaces((place) => ({ ...place, visitedDaysAgo: [] })),
      ),
  },
  {
    name: 'nothing-due',
    description: 'Nothing due',
    seedStore: (store) =>
      seedDemoData(
        store,
        mapDemoPlaces((place, index) => ({ ...place, visitedDaysAgo: [index] })),
      ),
  },
  {
    name: 'long-names',
    description: 'The longest names',
    seedStore: (store) => seedDemoData(store, createLongNameGroups()),
  },
  {
    name: 'large',
    description: '10,000 places',
    seedStore: (store) => seedDemoData(store, generateDemoGroups(10_000)),
  },
];
