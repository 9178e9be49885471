import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 375;

/** True on the smallest phones, where a row drops its decoration rather than wrapping. */
export function useIsNarrowScreen(): boolean {
  return useSafeAreaFrame().width < MIN_REGULAR_WIDTH;
}
