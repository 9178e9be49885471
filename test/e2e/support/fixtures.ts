import { test as baseTest, type BrowserContext, type Page } from '@playwright/test';

export { expect } from '@playwright/test';

/** Keeps an edit to the source from reloading a page in the middle of a test. */
async function blockHotReload(context: BrowserContext) {
  await context.routeWebSocket(/\/(hot|message)/, () => undefined);
}

export const test = baseTest.extend<{ openDevice: () => Promise<Page> }>({
  context: async ({ context }, provide) => {
    await blockHotReload(context);
    await provide(context);
  },

  /** Opens a page with its own storage, as on another phone. */
  openDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];

    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await blockHotReload(context);

      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
