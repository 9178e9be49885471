import { buildEntry } from '../../support/builders';
import { openPlaceSheet } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

/** Opens the sheet of the only place, Café Lune. */
export async function renderSheet(placeOverrides = {}, seed = {}) {
  await renderApp({ entries: [buildEntry({ name: 'Café Lune', ...placeOverrides })], ...seed });
  await openPlaceSheet('Café Lune');
}
