import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { REQUEST_TIMEOUT_MS } from '../../../src/api/timeoutAdapter';
import { pressButton, selectOption } from '../../support/interactions';
import { fillField, renderMap } from '../../support/mapSteps';
import { advanceTime } from '../../support/renderApp';

let app;

beforeEach(async () => {
  app = await renderMap();
  await pressButton('Search this area');
});

it('needs a connection when the server does not answer in time', async () => {
  app.api.availability = 'slow';
  await selectOption('Café');

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(await screen.findByText('Search needs a connection')).toBeOnTheScreen();
});

it.each([
  [429, 'rate_limited', 'Search needs a connection'],
  [500, 'internal_error', 'Search needs a connection'],
  [422, 'search_timeout', 'Zoom in to search'],
])('answers %i %s with "%s"', async (status, code, expectedMessage) => {
  app.api.failRoute('get', /search/, status, code);

  await selectOption('Café');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('announces a lost connection to a screen reader', async () => {
  await app.setOnline(false);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Search needs a connection',
  );
});

it('repeats a failed search on "Try again"', async () => {
  const restoreRoute = app.api.failRoute('get', /search/, 500, 'internal_error');
  await selectOption('Café');
  await screen.findByText('Search needs a connection');
  restoreRoute();

  await pressButton('Try again');

  expect(await screen.findByText('Grano Fino')).toBeOnTheScreen();
});

it('searches by itself once the connection returns', async () => {
  await app.setOnline(false);
  await selectOption('Café');

  await app.setOnline(true);

  expect(await screen.findByText('Grano Fino')).toBeOnTheScreen();
});

it('offers to add a name that it cannot find', async () => {
  await fillField('Search by name', 'Lo de Marta');

  await pressButton('Add it yourself');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Lo de Marta');
});
