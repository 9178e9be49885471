import type { ReactNode } from 'react';

export function PlaceSheetScreen(): ReactNode {
  return null;
}
