import { swipeVisit } from '../e2e/support/history';
import { pressButton } from '../e2e/support/preview';
import { captureState } from './captureState';
import { expect, test } from './fixtures';
import { openListedPlace } from './openPlace';

for (const [state, scenario, placeName, expectedText] of [
  ['empty', 'demo', 'Café Lune', 'No visits yet'],
  ['populated', 'demo', 'Mercado Verde', '18 days ago'],
  ['shared', 'shared-group', 'Mercado Verde', 'Logged by you'],
  ['read-only', 'shared-read-only', 'Mercado Verde', 'Logged by you'],
]) {
  test(`history: ${state}`, async ({ page }) => {
    await openListedPlace(page, scenario, placeName);

    await pressButton(page, 'History');

    await expect(page.getByText(expectedText).first()).toBeVisible();
    await captureState(page, `history-${state}`);
  });
}

test.describe('after a swipe', () => {
  test.beforeEach(async ({ page }) => {
    await openListedPlace(page, 'demo', 'Mercado Verde');
    await pressButton(page, 'History');
    await swipeVisit(page, /^5 days ago/);
  });

  test('history: swiped', async ({ page }) => {
    await expect(page.getByRole('button', { name: /^Delete the visit/ })).toBeVisible();
    await captureState(page, 'history-swiped');
  });

  test('history: undo', async ({ page }) => {
    await pressButton(page, /^Delete the visit/);

    await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
    await captureState(page, 'history-undo');
  });
});
