import type { Page } from '@playwright/test';

import { openScenario, openTab, pressButton } from '../e2e/support/preview';
import { captureState } from './captureState';
import { expect, test } from './fixtures';

async function openGroups(page: Page, scenario: string) {
  await openScenario(page, scenario);
  await openTab(page, 'Settings');
  await pressButton(page, /^Groups/);
}

test('groups: list, edit and delete with move', async ({ page }) => {
  await openGroups(page, 'demo');
  await expect(page.getByRole('button', { name: 'New group' })).toBeVisible();
  await captureState(page, 'groups-list');

  await pressButton(page, /^Lunch Every/);
  await expect(page.getByLabel('Group name')).toHaveValue('Lunch');
  await captureState(page, 'groups-edit');

  await pressButton(page, 'Delete group');
  await expect(page.getByRole('button', { name: 'Move and delete' })).toBeVisible();
  await captureState(page, 'groups-delete');
});

test('groups: create and invalid input', async ({ page }) => {
  await openGroups(page, 'demo');
  await pressButton(page, 'New group');
  await expect(page.getByLabel('Group name')).toBeVisible();
  await captureState(page, 'groups-create');

  await page.getByLabel('Target interval in days').fill('400');
  await pressButton(page, 'Create group');
  await expect(page.getByText('Enter a name')).toBeVisible();
  await captureState(page, 'groups-invalid');
});

test('groups: last group', async ({ page }) => {
  await openGroups(page, 'fresh');
  await captureState(page, 'groups-fresh');

  await pressButton(page, /^My places Every/);
  await pressButton(page, 'Delete group');
  await expect(page.getByText('Keep at least one group')).toBeVisible();
  await captureState(page, 'groups-last');
});

test('groups: long names', async ({ page }) => {
  await openGroups(page, 'long-names');

  await expect(page.getByRole('button', { name: /^Coffee within a walk/ })).toBeVisible();
  await captureState(page, 'groups-long-names');
});

test('groups: moving places into a shared group', async ({ page }) => {
  await openGroups(page, 'shared-group');
  await expect(page.getByRole('button', { name: /^Lunch Shared/ })).toBeVisible();
  await captureState(page, 'groups-shared');

  await pressButton(page, /^Coffee Every/);
  await pressButton(page, 'Delete group');
  await page.getByRole('dialog').getByRole('radio', { name: 'Lunch, shared' }).click();
  await expect(page.getByText('“Lunch” is shared')).toBeVisible();
  await captureState(page, 'groups-delete-into-shared');
});

test('groups: read-only', async ({ page }) => {
  await openGroups(page, 'shared-read-only');
  await pressButton(page, /^Lunch Shared/);

  await expect(page.getByRole('button', { name: 'Make a private copy' })).toBeVisible();
  await captureState(page, 'groups-read-only');
});

test('groups: a member’s view', async ({ page }) => {
  await openGroups(page, 'sharing');
  await pressButton(page, /^Date night Shared/);

  await expect(page.getByText('Only the owner can edit this group')).toBeVisible();
  await captureState(page, 'groups-member');
});
