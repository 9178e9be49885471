import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { PLACE_RECORDS } from '../../../dev/fake-api/placeRecords';
import { FakeLocation } from '../../fakes/FakeLocation';
import { buildEntry } from '../../support/builders';
import { getPositionNorth } from '../../support/getPositionNorth';
import { pressButton, selectOption } from '../../support/interactions';
import { fillField, listPinNames, readStoredPlaces, renderMap } from '../../support/mapSteps';

const { granoFino } = PLACE_RECORDS;

async function searchCafes() {
  await pressButton('Search this area');
  await selectOption('Café');
  await screen.findByText('2 cafés in this area');
}

function getFirstResult() {
  return screen.getAllByRole('button', { name: /Grano Fino|Dos Tazas/ })[0];
}

it('measures from the center of the map without a fix, and says so', async () => {
  await renderMap();

  await searchCafes();

  expect(screen.getByText('Distances from the map’s center')).toBeOnTheScreen();
  expect(getFirstResult()).toHaveTextContent(/Grano Fino200 m/);
});

it('measures from the fix when there is one, and says so', async () => {
  const location = new FakeLocation();
  location.position = { ...getPositionNorth(-400), isApproximate: false };
  await renderMap({ services: { location } });
  await pressButton('Go to my location');

  await searchCafes();

  expect(screen.getByText('Distances from you')).toBeOnTheScreen();
  expect(getFirstResult()).toHaveTextContent(/Dos Tazas100 m/);
});

it.each([
  ['Grano Fino', /Open until 18:00/],
  ['Dos Tazas', /hours unknown/],
])('shows the hours of %s', async (name, expectedHours) => {
  await renderMap();

  await searchCafes();

  expect(screen.getByRole('button', { name })).toHaveTextContent(expectedHours);
});

it('announces the result count to a screen reader', async () => {
  await renderMap();

  await searchCafes();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('2 cafés in this area');
});

it('gives the marker of a name search the category of its place', async () => {
  await renderMap();
  await pressButton('Search this area');

  await fillField('Search by name', 'pasta');

  expect(await screen.findByLabelText('Marker: Taller de Pasta')).toHaveProp(
    'category',
    'restaurant',
  );
});

it('credits OpenStreetMap', async () => {
  await renderMap();

  await searchCafes();

  expect(screen.getByRole('link', { name: /OpenStreetMap contributors/ })).toBeOnTheScreen();
});

it('saves a tapped marker with its address and hours, without a lookup', async () => {
  const { user, services, api } = await renderMap();
  await searchCafes();

  await user.press(screen.getByLabelText('Marker: Grano Fino'));
  await pressButton('Save');

  expect(await readStoredPlaces(services)).toMatchObject([
    {
      name: 'Grano Fino',
      lat: granoFino.lat,
      address: 'Requena 1020',
      hoursJson: JSON.stringify(granoFino.hours),
    },
  ]);
  expect(api.requestLog).toHaveLength(1);
});

it('replaces the marker of a tapped result with the draft pin', async () => {
  await renderMap();
  await searchCafes();

  await pressButton(/Grano Fino/);

  expect(listPinNames('Marker')).toEqual(['Dos Tazas']);
});

it('returns to the results after a save, with a pin in place of the marker', async () => {
  await renderMap();
  await searchCafes();

  await pressButton(/Grano Fino/);
  await pressButton('Save');

  expect(listPinNames()).toEqual(['Grano Fino']);
  expect(listPinNames('Marker')).toEqual(['Dos Tazas']);
});

describe('a saved place', () => {
  const entries = [buildEntry({ name: 'Our corner', providerId: granoFino.providerId })];

  it('is marked in the results', async () => {
    await renderMap({ entries });

    await searchCafes();

    expect(screen.getByRole('button', { name: /Grano Fino/ })).toHaveTextContent(/Saved/);
  });

  it('opens its own sheet', async () => {
    await renderMap({ entries });
    await searchCafes();

    await pressButton(/Grano Fino/);

    expect(screen.getByRole('heading', { name: 'Our corner' })).toBeOnTheScreen();
  });

  it('is found by its own name, also offline', async () => {
    const { setOnline } = await renderMap({ entries });
    await setOnline(false);
    await pressButton('Search this area');

    await fillField('Search by name', 'corner');

    expect(await screen.findByRole('button', { name: /Our corner/ })).toBeOnTheScreen();
  });
});
