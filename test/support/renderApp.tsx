import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import type { Services } from '../../src/services/Services';
import { createTestServices } from './createTestServices';
import { createTestStore, type StoreSeed } from './createTestStore';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function launchApp(services: Services) {
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await advanceTime(0);

  return { services, user: userEvent.setup() };
}

/** Renders the whole app on storage that holds `seed`. */
export async function renderApp({
  services,
  ...seed
}: StoreSeed & { services?: Partial<Services> } = {}) {
  const { storage } = await createTestStore(seed);

  return launchApp(createTestServices({ storage, ...services }));
}

export async function relaunchApp(services: Services) {
  await advanceTime(0);
  screen.unmount();

  return launchApp(services);
}

/** Returns to the foreground at `now`, without running the timers in between. */
export async function resumeApp(now: number | Date = Date.now()) {
  jest.setSystemTime(now);
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );

  await act(async () =>
    activeCalls.forEach(([eventName, listener]) => eventName === 'change' && listener('active')),
  );
}
