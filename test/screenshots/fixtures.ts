import { REQUEST_TIMEOUT_MS } from '../../src/api/timeoutAdapter';
import { ACTION_TOAST_DURATION_MS, TOAST_DURATION_MS } from '../../src/styles/tokens';
import { test as baseTest, expect } from '../e2e/support/fixtures';

/** Messages that a scenario causes on purpose, or that only the web builds of libraries print. */
const EXPECTED_MESSAGES = [
  /Failed to load resource/,
  /Simulated fault/,
  /GPU stall|software WebGL/,
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  /could not find scrollable ref/,
  /BackHandler is not supported on web/,
];

/** Capturing a state takes longer than a toast or a pending request lasts. */
function disableTimeouts(disabledDelays: number[]) {
  const startTimer = window.setTimeout;

  window.setTimeout = (handler, delay, ...values) =>
    disabledDelays.includes(delay) ? 0 : startTimer(handler, delay, ...values);
}

/** Selects the time zone in which it is lunchtime now, so that the demo places are open. */
function getLunchtimeZone() {
  const hoursAfterNoon = new Date().getUTCHours() - 12;

  return `Etc/GMT${hoursAfterNoon < 0 ? '' : '+'}${hoursAfterNoon}`;
}

/** Keeps toasts on screen, and fails a test whose page logs a warning or an error. */
export const test = baseTest.extend({
  timezoneId: getLunchtimeZone(),

  page: async ({ page }, provide) => {
    const messages: string[] = [];
    page.on('pageerror', (error) => messages.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'warning' || message.type() === 'error') {
        messages.push(message.text());
      }
    });
    await page.addInitScript(disableTimeouts, [
      TOAST_DURATION_MS,
      ACTION_TOAST_DURATION_MS,
      REQUEST_TIMEOUT_MS,
    ]);

    await provide(page);

    expect(
      messages.filter((message) => !EXPECTED_MESSAGES.some((pattern) => pattern.test(message))),
    ).toEqual([]);
  },
});

export { expect };
