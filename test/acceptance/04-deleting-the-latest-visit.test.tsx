import { buildEntry, buildGroup } from '../support/builders';
import { deleteVisit } from '../support/deleteVisit';
import { openPlaceSheet, pressButton, queryPin } from '../support/interactions';
import { renderApp } from '../support/renderApp';

it('recolors from the previous visit when the latest is deleted, until Undo restores it', async () => {
  await renderApp({
    groups: [buildGroup({ intervalDays: 10 })],
    entries: [buildEntry({ name: 'Café Lune', visitedDaysAgo: [0, 5] })],
  });
  await openPlaceSheet('Café Lune');
  await pressButton('History');

  deleteVisit(/^Today/);

  expect(queryPin('Café Lune')).toHaveStyle({ backgroundColor: '#DBDB24' });

  await pressButton('Undo');

  expect(queryPin('Café Lune')).toHaveStyle({ backgroundColor: '#DB2424' });
});
