import { DEMO_CAMERA } from '../../dev/demo/demoData';
import { MAX_ZOOM } from '../../src/map/projection';
import { expect, test } from './support/fixtures';
import {
  findPin,
  getPinColor,
  listPins,
  longPressMap,
  setMapCamera,
  tapMap,
  tapPin,
} from './support/map';
import { openScenario } from './support/preview';

test('draws each pin in the color of its due ratio', async ({ page }) => {
  await openScenario(page, 'demo');

  expect(await getPinColor(page, 'La Esquina')).toBe('#DB2424');
  expect(await getPinColor(page, 'Mercado Verde')).toBe('#DBDB24');
  expect(await getPinColor(page, 'Noodle Yard')).toBe('#158415');
  expect(await getPinColor(page, 'Café Lune')).toBe('#2BFF66');
});

test('gives the smallest pin a touch target of 44 points', async ({ page }) => {
  await openScenario(page, 'demo');
  const { x, y } = await findPin(page, 'La Esquina');

  await tapMap(page, { x: x + 21, y });

  await expect(page.getByRole('heading', { name: 'La Esquina' })).toBeVisible();
});

test('splits a cluster that is tapped from far out, and keeps its parts in view', async ({
  page,
}) => {
  await openScenario(page, 'demo');
  await setMapCamera(page, { ...DEMO_CAMERA, zoom: 2 });
  const [cluster] = await listPins(page);

  await tapMap(page, cluster);

  await expect.poll(async () => (await listPins(page)).length).toBeGreaterThan(1);
});

test('lists the places at one coordinate at the maximum zoom', async ({ page }) => {
  await openScenario(page, 'one-point');
  await setMapCamera(page, { ...DEMO_CAMERA, zoom: MAX_ZOOM });

  await tapPin(page, 'Cluster of 3');

  await expect(page.getByRole('button', { name: /Ramen Ya/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /La Cevichería/ })).toBeVisible();
});

test('keeps pins usable on the grid', async ({ page }) => {
  await openScenario(page, 'map-unavailable');

  await tapPin(page, 'Horno Sur');

  await expect(page.getByRole('heading', { name: 'Horno Sur' })).toBeVisible();
});

test('opens one Add place sheet on a long press', async ({ page }) => {
  await openScenario(page, 'fresh');

  await longPressMap(page);

  await expect(page.getByRole('heading', { name: 'Add place' })).toHaveCount(1);
});
