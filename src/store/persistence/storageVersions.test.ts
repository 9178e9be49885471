import { loadStandaloneStore } from '../../../dev/loadStandaloneStore';
import { MemoryStorage } from '../../../dev/memoryStorage';
import { getVisits } from '../../domain/placeEntry';
import version1Values from './storageVersion1.json';

describe('data stored in format version 1', () => {
  let state;

  beforeEach(async () => {
    const storage = new MemoryStorage();
    await storage.multiSet(
      Object.entries(version1Values).map(([key, value]) => [key, JSON.stringify(value)]),
    );

    state = (await loadStandaloneStore(storage)).getState();
  });

  it('has no unreadable value', () => {
    expect(state.hasUnreadableData).toBe(false);
  });

  it('keeps its visits', () => {
    expect([...state.entries.values()].flatMap(getVisits)).toMatchObject([
      { date: '2027-01-04', createdBy: 'local', deletedAt: null, isPending: true },
      { date: '2026-12-22', createdBy: 'local', deletedAt: null, isPending: true },
    ]);
  });

  it.each(['settings', 'session', 'sync'])('keeps its %s', (section) => {
    expect(state[section]).toMatchObject(version1Values[`verdue:${section}`].data);
  });
});
