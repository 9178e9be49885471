import type { ReactNode } from 'react';

import { BrandMark } from '../../src/components/BrandMark';

/** Imitates the native splash screen while a scenario is seeded. */
export function SplashStandIn(): ReactNode {
  return (
    <div className="splash">
      <BrandMark height={120} variant="neverVisited" />
    </div>
  );
}
