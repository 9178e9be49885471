import type { ReactNode } from 'react';

export function PlaceChooserScreen(): ReactNode {
  return null;
}
