import { screen } from '@testing-library/react-native';

import { pressButton, selectOption } from '../support/interactions';
import { listPinNames, renderMap } from '../support/mapSteps';

it('finds only the cafés in view, and opens Add place with the tapped name', async () => {
  await renderMap();

  await pressButton('Search this area');
  await selectOption('Café');

  expect(await screen.findByText('2 cafés in this area')).toBeOnTheScreen();
  expect(listPinNames('Marker')).toEqual(['Dos Tazas', 'Grano Fino']);
  expect(screen.queryByText('Café del Puerto')).not.toBeOnTheScreen();

  await pressButton(/Grano Fino/);

  expect(screen.getByRole('heading', { name: 'Add place' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Grano Fino');
});
