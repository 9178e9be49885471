import type { Page } from '@playwright/test';

export async function swipeVisit(page: Page, name: RegExp) {
  const row = page.getByRole('group', { name });
  await row.hover();
  const { x, y, height } = await row.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 10 });
  await page.mouse.up();
}
