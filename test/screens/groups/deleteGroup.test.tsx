import { screen } from '@testing-library/react-native';

import { buildEntry, buildGroup } from '../../support/builders';
import { pressButton, selectOption } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { openGroup, queryGroupCard } from './groupSteps';

const groups = [
  buildGroup(),
  buildGroup({ id: 'bakeries', name: 'Bakeries' }),
  buildGroup({ id: 'coffee', name: 'Coffee' }),
];

it('moves the places to the chosen group', async () => {
  await renderApp({ groups, entries: [buildEntry(), buildEntry()] });
  await openGroup('Lunch');

  await pressButton('Delete group');
  await selectOption('Coffee');
  await pressButton('Move and delete');

  expect(queryGroupCard('Coffee')).toHaveTextContent(/2 places/);
});

it('deletes an empty group without asking for a target', async () => {
  await renderApp({ groups });
  await openGroup('Lunch');

  await pressButton('Delete group');
  await pressButton('Delete');

  expect(screen.getByText('“Lunch” deleted')).toBeOnTheScreen();
  expect(queryGroupCard('Lunch')).toBeNull();
});

it('says why the last group cannot be deleted', async () => {
  await renderApp({ groups: [buildGroup()] });
  await openGroup('Lunch');

  await pressButton('Delete group');

  expect(await screen.findByText(/^Every place needs a group/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});
