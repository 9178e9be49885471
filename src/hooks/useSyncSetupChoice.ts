import { useClock } from '../contexts/ClockContext';
import { useAppState } from '../contexts/StoreContext';
import { selectSetupChoice, type SetupChoice } from '../sync/syncSetup';

/** Returns the question that SyncSetupCard is asking, if any. */
export function useSyncSetupChoice(): SetupChoice | null {
  const { now } = useClock();

  return useAppState((state) => selectSetupChoice(state, now.getTime()));
}
