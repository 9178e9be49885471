import { MILLISECONDS_PER_DAY } from '../../src/domain/calendarDate';
import { TEST_NOW } from './builders';
import type { StoreSeed } from './createTestStore';

export const VIEWER_CODE = 'K7QM4XPD';
export const OTHER_USER_CODE = 'B3TR8WNH';

const MILLISECONDS_PER_WEEK = 7 * MILLISECONDS_PER_DAY;

/** The permissions of `VIEWER_CODE` with the given plan. The session is signed out, so nothing syncs. */
export function buildViewerSeed(plan: 'active' | 'lapsed'): StoreSeed {
  const subscriptions = {
    active: { status: 'active', currentPeriodEnd: TEST_NOW + MILLISECONDS_PER_WEEK },
    lapsed: { status: 'canceled', currentPeriodEnd: TEST_NOW - MILLISECONDS_PER_WEEK },
  } as const;

  return {
    session: { subscription: subscriptions[plan] },
    sync: { dataOwner: { userId: 'viewer', userCode: VIEWER_CODE } },
  };
}
