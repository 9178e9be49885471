import type { ReactNode } from 'react';

export function NearbyList(): ReactNode {
  return null;
}
