import { AccessibilityInfo } from 'react-native';

import { screenReaderMonitor } from './screenReaderMonitor';

it('reports a screen reader that is already on', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  const listener = jest.fn();

  screenReaderMonitor.addListener(listener);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenCalledWith(true);
});

it('subscribes to changes', () => {
  const listener = jest.fn();

  screenReaderMonitor.addListener(listener);

  expect(AccessibilityInfo.addEventListener).toHaveBeenCalledWith('screenReaderChanged', listener);
});
