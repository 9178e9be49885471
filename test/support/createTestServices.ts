import { createScreenReaderStandIn } from '../../dev/createScreenReaderStandIn';
import { FakeApi } from '../../dev/fake-api/FakeApi';
import { MemoryStorage } from '../../dev/memoryStorage';
import { createPlainTokenStorage } from '../../dev/plainTokenStorage';
import { NativeDatePicker } from '../../src/platform/NativeDatePicker';
import type { Services } from '../../src/services/Services';
import { FakeAuth } from '../fakes/FakeAuth';
import { FakeBilling } from '../fakes/FakeBilling';
import { FakeMapView } from '../fakes/FakeMapView';
import { FakeNetwork } from '../fakes/FakeNetwork';

/** The services of a fresh install that is online, with location denied. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  const storage = overrides.storage ?? new MemoryStorage();

  return {
    storage,
    tokenStorage: createPlainTokenStorage(storage),
    api: new FakeApi().createConnection(),
    auth: new FakeAuth(),
    billing: new FakeBilling(),
    network: new FakeNetwork(),
    screenReader: createScreenReaderStandIn({ isEnabled: false }),
    location: { requestFix: jest.fn(async () => ({ outcome: 'denied' })), openSettings: jest.fn() },
    files: { pickFile: jest.fn(async () => null), shareFile: jest.fn() },
    MapView: FakeMapView,
    DatePicker: NativeDatePicker,
    ...overrides,
  };
}
