import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { MIN_TOUCH_TARGET } from '../../src/styles/tokens';

const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=link]';

/** A phone has the system's own calendar in place of this stand-in. */
const EXCLUDED_SELECTOR = '[aria-hidden=true], [data-testid=calendar]';

export async function findSeriousViolations(page: Page) {
  if (await page.evaluate(() => window.axe === undefined)) {
    await page.evaluate(axe.source);
  }

  const { violations } = await page.evaluate(() =>
    window.axe.run('.phone', { resultTypes: ['violations'] }),
  );

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
}

export function findSmallTargets(page: Page) {
  return page
    .locator('.phone')
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls, { minSize, excludedSelector }) =>
        controls
          .filter((control) => control.checkVisibility() && !control.closest(excludedSelector))
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            (control) =>
              `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}×${control.offsetHeight}`,
          ),
      { minSize: MIN_TOUCH_TARGET, excludedSelector: EXCLUDED_SELECTOR },
    );
}
