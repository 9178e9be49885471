import { buildEntry, TEST_TODAY } from '../support/builders';
import { getPickerMaximum } from '../support/datePicker';
import { openPlaceSheet, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

it('disables every date after today in the date picker', async () => {
  await renderApp({ entries: [buildEntry({ name: 'Café Lune' })] });
  await openPlaceSheet('Café Lune');

  await pressButton('Visited on…');

  expect(getPickerMaximum()).toEqual(new Date(`${TEST_TODAY}T23:59:59.999`));
});
