import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PLACE_RECORDS } from '../../../dev/fake-api/placeRecords';
import { SEARCH_DEBOUNCE_MS } from '../../../src/screens/map/search/SearchField';
import { pressButton, selectOption } from '../../support/interactions';
import {
  fillField,
  getCamera,
  listPinNames,
  panMap,
  pressAndroidBack,
  renderMap,
} from '../../support/mapSteps';
import { advanceTime } from '../../support/renderApp';

async function openSearch(options = {}) {
  const app = await renderMap(options);
  await pressButton('Search this area');

  return app;
}

it('offers eight categories', async () => {
  await openSearch();

  expect(screen.getAllByRole('radio')).toHaveLength(8);
});

it('sends one request for a typed name', async () => {
  const { user, api } = await openSearch();

  await user.type(screen.getByLabelText('Search by name'), 'pasta');

  expect(await screen.findByText('Taller de Pasta')).toBeOnTheScreen();
  expect(api.requestLog).toHaveLength(1);
});

it('sends no request for a blank name', async () => {
  const { api } = await openSearch();

  await fillField('Search by name', '   ');
  await advanceTime(SEARCH_DEBOUNCE_MS);

  expect(api.requestLog).toEqual([]);
});

it('sends a name with URL syntax as text', async () => {
  const { api } = await openSearch();

  await fillField('Search by name', '100% B&B #1');
  await screen.findByText('Nothing found in this area');

  expect(api.requestLog[0]).toContain('q=100%25%20B%26B%20%231&');
});

it('keeps the newer results when an older response arrives later', async () => {
  await openSearch({ responseDelays: [5000] });
  await selectOption('Café');
  await selectOption('Restaurant');
  await screen.findByText('Taller de Pasta');

  await advanceTime(6000);

  expect(listPinNames('Marker')).toEqual(['Taller de Pasta']);
});

it('does not undo a pan that was made before the response arrived', async () => {
  await openSearch({ responseDelays: [5000] });
  await selectOption('Café');
  await panMap(PLACE_RECORDS.cafeDelPuerto);

  await advanceTime(6000);

  expect(getCamera().lng).toBe(PLACE_RECORDS.cafeDelPuerto.lng);
});

describe('with results', () => {
  let api;

  beforeEach(async () => {
    ({ api } = await openSearch());
    await selectOption('Café');
    await screen.findByText('Grano Fino');
  });

  it('does not offer to search again before the map moves', () => {
    expect(screen.queryByText('Search here again')).not.toBeOnTheScreen();
  });

  it('searches the same area for another category, although it moved the map to show them', async () => {
    await selectOption('Restaurant');
    await screen.findByText('Taller de Pasta');

    const [firstBounds, secondBounds] = api.requestLog.map((request) => request.split('bbox=')[1]);
    expect(secondBounds).toBe(firstBounds);
  });

  it('does not search by itself when the map moves', async () => {
    await panMap(PLACE_RECORDS.cafeDelPuerto);
    await advanceTime(SEARCH_DEBOUNCE_MS);

    expect(api.requestLog).toHaveLength(1);
  });

  it('searches the new area on "Search here again"', async () => {
    await panMap(PLACE_RECORDS.cafeDelPuerto);

    await pressButton('Search here again');

    expect(await screen.findByText('Café del Puerto')).toBeOnTheScreen();
  });

  it('removes the markers when Search closes', async () => {
    await pressButton('Close search');

    expect(listPinNames('Marker')).toEqual([]);
  });

  it('does not reuse them for a later search of another area', async () => {
    await pressButton('Close search');
    await panMap(PLACE_RECORDS.cafeDelPuerto);

    await pressButton('Search this area');
    await selectOption('Café');

    expect(await screen.findByText('Café del Puerto')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('leaves only "Adjust pin" on Android back, and keeps the results', async () => {
      await pressButton(/Grano Fino/);
      await pressButton('Adjust pin');

      await pressAndroidBack();

      expect(screen.getByLabelText('Name')).toHaveDisplayValue('Grano Fino');
      expect(listPinNames('Marker')).toContain('Dos Tazas');
    });

    it('closes Search on Android back', async () => {
      await pressAndroidBack();

      expect(screen.getByRole('button', { name: 'Search this area' })).toBeOnTheScreen();
    });
  }
});
