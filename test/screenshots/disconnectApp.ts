import type { Page } from '@playwright/test';

/** Takes the app offline, but not the preview's map, which loads its data again for each theme. */
export async function disconnectApp(page: Page) {
  await page.route('**/places/*', (route) => route.abort('internetdisconnected'));
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'onLine', { value: false });
    window.dispatchEvent(new Event('offline'));
  });
}
