import { act, renderHook } from '@testing-library/react-native';

import { FakeLocation } from '../../test/fakes/FakeLocation';
import { TEST_NOW, TEST_POSITION } from '../../test/support/builders';
import { FIX_LIFETIME_MS } from '../domain/locationFix';
import '../i18n';
import { ClockProvider } from './ClockContext';
import { LocationProvider, useLocationFix } from './LocationContext';
import { ServicesContext } from './ServicesContext';
import { ToastProvider, useCurrentToast } from './ToastContext';

function renderLocation() {
  const location = new FakeLocation();
  const { result } = renderHook(() => ({ ...useLocationFix(), toast: useCurrentToast() }), {
    wrapper: ({ children }) => (
      <ServicesContext value={{ location }}>
        <ClockProvider>
          <ToastProvider>
            <LocationProvider>{children}</LocationProvider>
          </ToastProvider>
        </ClockProvider>
      </ServicesContext>
    ),
  });

  async function requestFix(outcome = 'located') {
    location.outcome = outcome;
    await act(result.current.requestFix);
  }

  return { location, result, requestFix };
}

it('answers concurrent requests with one reading', async () => {
  const { location, result } = renderLocation();

  const fixes = await act(() =>
    Promise.all([result.current.requestFix(), result.current.requestFix()]),
  );

  expect(fixes).toMatchObject([TEST_POSITION, TEST_POSITION]);
  expect(location.requestFix).toHaveBeenCalledTimes(1);
});

it.each(['denied', 'servicesOff'])('discards an earlier fix after %s', async (outcome) => {
  const { result, requestFix } = renderLocation();
  await requestFix();

  await requestFix(outcome);

  expect(result.current).toMatchObject({ status: outcome, fix: null });
});

it.each(['timeout', 'unavailable'])('keeps an earlier fix after %s', async (outcome) => {
  const { result, requestFix } = renderLocation();
  await requestFix();

  await requestFix(outcome);

  expect(result.current).toMatchObject({ status: outcome, fix: TEST_POSITION });
});

it('links the toast of a denial to the system settings', async () => {
  const { location, result, requestFix } = renderLocation();
  await requestFix('denied');

  result.current.toast.action.onPress();

  expect(location.openSettings).toHaveBeenCalledWith('denied');
});

it.each([
  [FIX_LIFETIME_MS - 1, false],
  [FIX_LIFETIME_MS, true],
])('reports a fix aged %d ms as stale: %s', async (ageMs, expected) => {
  const betweenClockTicks = TEST_NOW + 30_000;
  jest.setSystemTime(betweenClockTicks);
  const { result, requestFix } = renderLocation();
  await requestFix();

  await act(() => jest.advanceTimersByTimeAsync(ageMs));

  expect(result.current.isStale).toBe(expected);
});

it('does not read the location again when a fix expires', async () => {
  const { location, requestFix } = renderLocation();
  await requestFix();

  await act(() => jest.advanceTimersByTimeAsync(FIX_LIFETIME_MS));

  expect(location.requestFix).toHaveBeenCalledTimes(1);
});
