import type { ReactNode } from 'react';

export function LapsedPlanBanner(): ReactNode {
  return null;
}
