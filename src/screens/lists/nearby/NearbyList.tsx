import type { ReactNode } from 'react';

import { useLocationFix } from '../../../contexts/LocationContext';
import { LocatingState } from './LocatingState';
import { LocationPrompt } from './LocationPrompt';
import { NearbyResults } from './NearbyResults';

export function NearbyList(): ReactNode {
  const { fix, status } = useLocationFix();

  if (fix) {
    return <NearbyResults fix={fix} />;
  }

  return status === 'locating' ? <LocatingState /> : <LocationPrompt />;
}
