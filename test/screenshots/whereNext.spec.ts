import { openScenario, openTab, pressButton } from '../e2e/support/preview';
import { captureState } from './captureState';
import { expect, test } from './fixtures';

for (const [scenario, expectedText] of [
  ['fresh', 'Add your first place from the map'],
  ['demo', 'Top pick today'],
  ['never-visited', 'Top pick today'],
  ['nothing-due', 'All caught up'],
  ['long-names', 'Top pick today'],
  ['large', 'Show 831 more'],
]) {
  test(`where next: ${scenario}`, async ({ page }) => {
    await openScenario(page, scenario);

    await openTab(page, 'Lists');

    await expect(page.getByText(expectedText)).toBeVisible();
    await captureState(page, `where-next-${scenario}`);
  });
}

test.describe('with the demo data', () => {
  test.beforeEach(async ({ page }) => {
    await openScenario(page, 'demo');
    await openTab(page, 'Lists');
  });

  test('where next: another pick', async ({ page }) => {
    await pressButton(page, 'Another');
    await pressButton(page, 'Another');
    await pressButton(page, 'Another');

    await expect(page.getByText('Pick 4 of 16')).toBeVisible();
    await captureState(page, 'where-next-another');
  });

  test('where next: first visit', async ({ page }) => {
    await pressButton(page, /^Due, /);

    await pressButton(page, 'Visited today');

    await expect(page.getByText('First visit to Café Lune!')).toBeVisible();
    await captureState(page, 'where-next-first-visit');
  });

  test('where next: no match', async ({ page }) => {
    await pressButton(page, 'Search your places');

    await page.getByRole('textbox', { name: 'Search your places' }).fill('sushi');

    await expect(page.getByText('No places match')).toBeVisible();
    await captureState(page, 'where-next-no-match');
  });
});
