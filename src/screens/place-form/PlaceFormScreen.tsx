import type { ReactNode } from 'react';

export function PlaceFormScreen(): ReactNode {
  return null;
}
