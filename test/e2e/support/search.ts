import { expect, type Page } from '@playwright/test';

import { setMapCamera, waitForMap } from './map';
import { pressButton, selectOption } from './preview';

/** A restaurant with opening hours in the dev server's place data. */
export const LISTED_PLACE = { name: 'A Punto', lat: -34.90119, lng: -56.16199 };

export async function openSearch(page: Page) {
  await waitForMap(page);
  await pressButton(page, 'Search this area');
}

export async function searchCategory(page: Page, category: string) {
  await openSearch(page);
  await selectOption(page, category);
}

export function getNameField(page: Page) {
  return page.getByRole('textbox', { name: 'Name', exact: true });
}

/** Opens Add place on `LISTED_PLACE`, and waits for its name to be filled in. */
export async function startAddingListedPlace(page: Page) {
  await setMapCamera(page, { lat: LISTED_PLACE.lat, lng: LISTED_PLACE.lng, zoom: 15 });
  await pressButton(page, 'Add a place');
  await expect(getNameField(page)).toHaveValue(LISTED_PLACE.name);
}
