import { ZodError } from 'zod';

import { createTestStore } from '../../../test/support/createTestStore';
import { setDistanceUnit, updateSettings } from './settingsActions';

it('keeps the settings that a change does not name', async () => {
  const { store } = await createTestStore({ settings: { unit: 'mi' } });

  updateSettings(store, { locateOnOpen: true });

  expect(store.getState().settings).toMatchObject({ unit: 'mi', locateOnOpen: true });
});

it.each([199, 10_001, 500.5])('refuses a radius of %d m', async (nearbyRadiusM) => {
  const { store } = await createTestStore();

  expect(() => updateSettings(store, { nearbyRadiusM })).toThrow(ZodError);
});

it.each([
  [200, 322],
  [10_000, 9656],
])(
  'moves a radius of %d m to %d m when the unit becomes miles',
  async (nearbyRadiusM, expected) => {
    const { store } = await createTestStore({ settings: { nearbyRadiusM } });

    setDistanceUnit(store, 'mi');

    expect(store.getState().settings).toMatchObject({ unit: 'mi', nearbyRadiusM: expected });
  },
);
