import { screen } from '@testing-library/react-native';

import { FakeLocation } from '../../fakes/FakeLocation';
import { pressButton, selectOption } from '../../support/interactions';
import { fillField, renderMap, TEST_CAMERA } from '../../support/mapSteps';

let api;

beforeEach(async () => {
  ({ api } = await renderMap({
    settings: { lastCamera: { ...TEST_CAMERA, zoom: 2 } },
    services: { location: new FakeLocation() },
  }));
  await pressButton('Find places');
});

it('asks for a town instead of searching the world for a category', async () => {
  await selectOption('Café');

  expect(screen.getByText('Start with your town')).toBeOnTheScreen();
  expect(api.requestLog).toEqual([]);
});

it('searches the category around the user after "Use my location"', async () => {
  await selectOption('Café');

  await pressButton('Use my location');

  expect(await screen.findByText('2 cafés in this area')).toBeOnTheScreen();
});

it('searches the world for a name', async () => {
  await fillField('Search by name', 'puerto');

  expect(await screen.findByText('Café del Puerto')).toBeOnTheScreen();
});
