import type { Coordinates } from './geo';

export const FIX_LIFETIME_MS = 10 * 60_000;

export interface LocationFix extends Coordinates {
  timestamp: number;
  /** True when the user granted only approximate location. */
  isApproximate: boolean;
}

export function isFixStale(fix: LocationFix, now: number): boolean {
  return now - fix.timestamp >= FIX_LIFETIME_MS;
}
