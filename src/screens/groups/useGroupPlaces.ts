import { useMemo } from 'react';

import type { PlaceStatus } from '../../domain/placeStatus';
import { useRankedPlaces } from '../../hooks/useRankedPlaces';

/** `groupId` is undefined for a group that is not saved yet, which has no places. */
export function useGroupPlaces(groupId: string | undefined): PlaceStatus[] {
  const statuses = useRankedPlaces();

  return useMemo(() => statuses.filter(({ group }) => group.id === groupId), [statuses, groupId]);
}
