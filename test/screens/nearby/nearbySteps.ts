import { screen, within } from '@testing-library/react-native';

import { FakeLocation } from '../../fakes/FakeLocation';
import { buildEntry } from '../../support/builders';
import type { StoreSeed } from '../../support/createTestStore';
import { getPositionNorth } from '../../support/getPositionNorth';
import { openTab, selectOption } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const DISTANCE_PATTERN = /^[\d.]+ (m|km|ft|mi)$/;

export function buildEntryAt(meters: number, overrides: Parameters<typeof buildEntry>[0] = {}) {
  return buildEntry({ ...getPositionNorth(meters), ...overrides });
}

/** Opens the list before any location request, by default with Café Lune 240 m away. */
export async function renderNearby({
  location = new FakeLocation(),
  ...seed
}: StoreSeed & { location?: FakeLocation } = {}) {
  const app = await renderApp({ entries: [buildEntryAt(240)], ...seed, services: { location } });
  await openTab('Lists');
  await selectOption('Nearby and due');

  return { ...app, location };
}

/** Returns the name and the distance of each row, from the top. */
export function listNearbyRows() {
  return screen
    .queryAllByRole('button', { name: DISTANCE_PATTERN })
    .map((row) => [
      within(row).getAllByText(/^\p{L}/u)[0].props.children,
      within(row).getByText(DISTANCE_PATTERN).props.children,
    ]);
}
