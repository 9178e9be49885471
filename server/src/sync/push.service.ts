import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';

import type { SessionUser } from '../auth/session.guard.js';
import { type Database, InjectDatabase, type Transaction } from '../database/database.js';
import { matchAnyId } from './array-sql.js';
import { syncEntryTable } from './feed.table.js';
import { loadLockedSnapshot } from './load-snapshot.js';
import { mergeBatch } from './merge-batch.js';
import { listParents, parseBatch } from './parse-batch.js';
import { saveChanges } from './save-changes.js';
import { serializeReadableRecords } from './serialize-records.js';
import { copySnapshot } from './snapshot.js';
import type { PushRequest, PushResponse } from './sync.schemas.js';
import { lockSessionUser, runWriteTransaction } from './write-transaction.js';

@Injectable()
export class PushService {
  constructor(@InjectDatabase() private readonly database: Database) {}

  pushChanges(user: SessionUser, request: PushRequest): Promise<PushResponse> {
    const batch = parseBatch(request);
    const affectedRecords = [...batch.references, ...listParents(batch)];

    return runWriteTransaction(this.database, async (transaction) => {
      await lockSessionUser(transaction, user.id);

      // Read first: a place that another device creates in between must not look erased.
      const knownPlaceIds = await this.findPlaceIdsInFeed(transaction, user.id, batch.places);
      const before = await loadLockedSnapshot(transaction, affectedRecords);
      const erasedPlaceIds = new Set(knownPlaceIds.filter((id) => !before.places.has(id)));

      const after = copySnapshot(before);
      const rejectedRecords = mergeBatch({ user, snapshot: after, erasedPlaceIds }, batch);
      await saveChanges(transaction, user.id, { before, after });

      return {
        ...serializeReadableRecords(after, user, batch.references),
        rejectedRecords: [...batch.invalidRecords, ...rejectedRecords],
      };
    });
  }

  private async findPlaceIdsInFeed(
    transaction: Transaction,
    userId: string,
    places: { id: string }[],
  ): Promise<string[]> {
    if (places.length === 0) {
      return [];
    }

    const placeIds = places.map((place) => place.id);
    const entries = await transaction
      .select()
      .from(syncEntryTable)
      .where(
        and(matchAnyId(syncEntryTable.recordId, placeIds), eq(syncEntryTable.recordType, 'place')),
      );

    // Given a user ID in the query, the planner may scan that user's whole feed.
    return entries.filter((entry) => entry.userId === userId).map((entry) => entry.recordId);
  }
}
