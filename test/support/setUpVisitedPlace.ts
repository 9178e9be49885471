import { recordVisit } from '../../src/store/actions/visitActions';
import { setUpSharedGroup } from './setUpSharedGroup';
import { syncInOrder } from './SyncDevice';

export const MEMBER_DATE = '2025-03-01';
export const OWNER_DATE = '2025-03-02';

/** A shared place that its owner and the member have each visited. Both phones hold both visits. */
export async function setUpVisitedPlace() {
  const context = await setUpSharedGroup();
  const { owner, member, place } = context;
  recordVisit(member.store, place.id, MEMBER_DATE);
  recordVisit(owner.store, place.id, OWNER_DATE);
  await syncInOrder(owner, member, owner);

  return context;
}
