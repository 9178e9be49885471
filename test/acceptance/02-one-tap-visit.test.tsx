import { screen } from '@testing-library/react-native';

import { buildEntry } from '../support/builders';
import { openPlaceSheet, pressButton, queryPin } from '../support/interactions';
import { renderApp } from '../support/renderApp';

it('turns the pin red and shows "0 days" after one tap on "Visited today"', async () => {
  await renderApp({ entries: [buildEntry({ name: 'Café Lune' })] });
  await openPlaceSheet('Café Lune');

  await pressButton('Visited today');

  expect(queryPin('Café Lune')).toHaveStyle({ backgroundColor: '#DB2424' });
  expect(screen.getByText('0 days')).toBeOnTheScreen();
});
