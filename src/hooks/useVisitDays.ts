import { useMemo } from 'react';

import { useAppState } from '../contexts/StoreContext';
import { getVisitDays, type VisitDay } from '../domain/visitHistory';

export function useVisitDays(placeId: string): VisitDay[] {
  const entry = useAppState((state) => state.entries.get(placeId));

  return useMemo(() => (entry ? getVisitDays(entry) : []), [entry]);
}
