import { useShallow } from 'zustand/react/shallow';

import { useClock } from '../contexts/ClockContext';
import { useAppState } from '../contexts/StoreContext';
import type { Viewer } from '../domain/permissions';
import { selectViewer } from '../store/selectors';

export function useViewer(): Viewer {
  const { now } = useClock();

  return useAppState(useShallow((state) => selectViewer(state, now.getTime())));
}
