import { screen, userEvent } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { buildEntry, buildGroup } from '../../support/builders';
import { pressButton, selectOption } from '../../support/interactions';
import { getRowNames, getTopPick, renderList } from './renderList';

const seed = {
  groups: [buildGroup(), buildGroup({ id: 'coffee', name: 'Coffee' })],
  entries: [
    buildEntry({ name: 'La Higuera', hoursJson: '{"sat":["19:00","02:00"]}' }),
    buildEntry({
      name: 'Noodle Yard',
      visitedDaysAgo: [21],
      hoursJson: '{"sat":["11:00","23:00"]}',
    }),
    buildEntry({
      name: 'Café Lune',
      groupId: 'coffee',
      note: 'Cardamom bun',
      visitedDaysAgo: [12],
    }),
  ],
};

async function searchPlaces(text: string) {
  await pressButton('Search your places');
  await userEvent.type(screen.getByLabelText('Search your places'), text);
}

it('picks from the selected group only', async () => {
  await renderList(seed);

  await selectOption('Coffee');

  expect(getTopPick()).toHaveTextContent(/Café Lune/);
});

it('hides only places known to be closed under "Open now"', async () => {
  const { user } = await renderList(seed);

  await user.press(screen.getByRole('checkbox', { name: 'Open now' }));

  expect(getTopPick()).toHaveTextContent(/Noodle Yard/);
  expect(getRowNames()).toEqual(['Café Lune']);
});

it('finds a place by its note', async () => {
  await renderList(seed);

  await searchPlaces('cardamom');

  expect(getRowNames()).toEqual(['Café Lune']);
});

it('shows the note of a search result', async () => {
  await renderList(seed);

  await searchPlaces('cardamom');

  expect(screen.getByText('Cardamom bun')).toBeOnTheScreen();
});

it('dismisses the keyboard when a search result is opened', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderList(seed);
  await searchPlaces('cardamom');

  await pressButton('Café Lune');

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('shows every search result after a section is collapsed and expanded', async () => {
  const entries = Array.from({ length: 5 }, (_, index) => buildEntry({ name: `Café ${index}` }));
  await renderList({ ...seed, entries: [...seed.entries, ...entries] });
  await searchPlaces('café');

  await pressButton('Never visited, 5 places');
  await pressButton('Never visited, 5 places');

  expect(getRowNames()).toHaveLength(6);
});

it('offers to clear the filters when nothing matches', async () => {
  await renderList(seed);
  await searchPlaces('sushi');

  await pressButton('Clear filters');

  expect(getRowNames()).toEqual(['Noodle Yard', 'Café Lune']);
});
