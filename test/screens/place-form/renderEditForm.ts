import { buildEntry } from '../../support/builders';
import { openPlaceSheet, pressButton } from '../../support/interactions';
import { renderMap } from '../../support/mapSteps';

export const SAVED_DETAILS = {
  address: 'Maldonado 2130',
  providerId: 'p_9',
  hoursJson: '{"mon":["08:00","18:00"]}',
};

/** Opens Edit on "Café Lune", which has `SAVED_DETAILS`. */
export async function renderEditForm() {
  const app = await renderMap({ entries: [buildEntry({ name: 'Café Lune', ...SAVED_DETAILS })] });
  await openPlaceSheet('Café Lune');
  await pressButton('Edit');

  return app;
}
