import type { Database } from '../database/database.js';
import { runWriteTransaction } from '../sync/write-transaction.js';
import { listOverdueInvitations, setInvitationStatus } from './invitation.queries.js';
import { lockGroup, publishGroup } from './locked-group.js';

/** No request accompanies an expiry, so the owner's next pull stores it and updates the feeds. */
export async function expireInvitations(database: Database, ownerCode: string): Promise<void> {
  for (const { id, groupId } of await listOverdueInvitations(database, ownerCode)) {
    await runWriteTransaction(database, async (transaction) => {
      const group = await lockGroup(transaction, groupId);

      await setInvitationStatus(transaction, id, 'expired');
      await publishGroup(transaction, group);
    });
  }
}
