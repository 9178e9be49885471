import type { Page } from '@playwright/test';

import { pressButton } from './preview';

/** Starts on Sharing, with a group of the user's own expanded. */
export async function submitUserCode(page: Page, userCode: string) {
  await page.getByRole('textbox', { name: 'User code' }).fill(userCode);
  await pressButton(page, 'Invite');
}
