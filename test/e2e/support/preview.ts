import { expect, type Page } from '@playwright/test';

export async function openScenario(page: Page, scenario: string) {
  await page.goto(`/?scenario=${scenario}`);
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible({ timeout: 60_000 });
}

export async function openTab(page: Page, name: 'Map' | 'Lists' | 'Settings') {
  await page.getByRole('tab', { name }).click();
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Presses a chip or a segment. */
export async function selectOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).click();
}
