import { screen, userEvent } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { buildEntry, buildGroup } from '../../support/builders';
import { pressButton, selectOption } from '../../support/interactions';
import { fillField, listPinNames, renderMap, tapMap } from '../../support/mapSteps';

const coffee = buildGroup({ id: randomUUID(), name: 'Coffee' });
const brunch = buildGroup({ id: randomUUID(), name: 'Brunch' });

async function toggleNeverFilter() {
  await userEvent.press(screen.getByRole('switch', { name: 'Never visited only' }));
}

beforeEach(async () => {
  await renderMap({
    groups: [buildGroup({ name: 'Lunch' }), coffee, brunch],
    entries: [
      buildEntry({ name: 'El Faro', visitedDaysAgo: [16] }),
      buildEntry({ name: 'Horno Sur' }),
      buildEntry({ name: 'Filtro', groupId: coffee.id, visitedDaysAgo: [12] }),
    ],
  });
});

it('shows only the pins of the selected group', async () => {
  await selectOption('Coffee');

  expect(listPinNames()).toEqual(['Filtro']);
});

it('takes "Go next" from the selected group', async () => {
  await selectOption('Coffee');

  expect(screen.getByRole('button', { name: /Go next/ })).toHaveTextContent(/Filtro/);
});

it('shows only never-visited pins after a tap on "Never"', async () => {
  await toggleNeverFilter();

  expect(listPinNames()).toEqual(['Horno Sur']);
});

it('says that a group has no places', async () => {
  await selectOption('Brunch');

  expect(screen.getByText('No places in this group')).toBeOnTheScreen();
});

it('says that every place of a group has been visited', async () => {
  await selectOption('Coffee');

  await toggleNeverFilter();

  expect(screen.getByText('You have tried them all')).toBeOnTheScreen();
});

it('clears both filters with "Show all"', async () => {
  await selectOption('Coffee');
  await toggleNeverFilter();

  await pressButton('Show all');

  expect(listPinNames()).toEqual(['El Faro', 'Filtro', 'Horno Sur']);
});

it('adds a place to the selected group', async () => {
  await selectOption('Brunch');

  await tapMap();
  await fillField('Name', 'Miga');
  await pressButton('Save');

  expect(listPinNames()).toEqual(['Miga']);
});

it('clears a group filter that would hide the new place', async () => {
  await selectOption('Brunch');
  await tapMap();
  await fillField('Name', 'Miga');

  await selectOption('Coffee');
  await pressButton('Save');

  expect(listPinNames()).toContain('Miga');
});
