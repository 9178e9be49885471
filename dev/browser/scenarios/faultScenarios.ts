import { SHARD_KEY_PREFIX } from '../../../src/store/persistence/storageFormat';
import { seedDemoData } from '../../demo/seedDemoData';
import type { Scenario } from './scenario';

function throwFault(): never {
  throw new Error('Simulated fault');
}

export const faultScenarios: Scenario[] = [
  { name: 'splash', description: 'Splash screen', seedStore: () => new Promise(() => undefined) },
  {
    name: 'disk-full',
    description: 'Storage: writes fail',
    seedStore: (store) => seedDemoData(store),
    overrideServices: ({ storage }) => ({ storage: { ...storage, multiSet: throwFault } }),
  },
  {
    name: 'corrupt-value',
    description: 'Storage: one value is corrupt',
    seedStore: (_store, { storage }) =>
      storage.multiSet([[`${SHARD_KEY_PREFIX}00`, '{"version":1,"da']]),
  },
  {
    name: 'storage-unreadable',
    description: 'Storage: reads fail',
    overrideServices: ({ storage }) => ({ storage: { ...storage, multiGet: throwFault } }),
  },
  { name: 'crash', description: 'Crash screen', overrideServices: () => ({ MapView: throwFault }) },
];
