import { act, renderHook } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS, useDoubleTapGuard } from './useDoubleTapGuard';

it('unlocks after the interval', () => {
  const { result } = renderHook(useDoubleTapGuard);
  act(() => result.current.lock());

  jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS);

  expect(result.current.isLocked()).toBe(false);
});

it('stays locked after a render that outlasts the interval', () => {
  const { result } = renderHook(useDoubleTapGuard);

  act(() => {
    result.current.lock();
    jest.advanceTimersByTime(2 * DOUBLE_TAP_INTERVAL_MS);
  });

  expect(result.current.isLocked()).toBe(true);
});
