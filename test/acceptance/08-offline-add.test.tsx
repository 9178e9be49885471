import { screen } from '@testing-library/react-native';

import { PLACE_RECORDS } from '../../dev/fake-api/placeRecords';
import { pressButton, queryPin } from '../support/interactions';
import { fillField, renderMap, tapMapAt } from '../support/mapSteps';

it('requires a typed name offline, saves the place, and says that search needs a connection', async () => {
  const { setOnline } = await renderMap();
  await setOnline(false);

  await tapMapAt(PLACE_RECORDS.granoFino);
  await pressButton('Save');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  expect(screen.getByText('Enter a name')).toBeOnTheScreen();

  await fillField('Name', 'Corner café');
  await pressButton('Save');

  expect(queryPin('Corner café')).toBeOnTheScreen();

  await pressButton('Search this area');

  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
});
