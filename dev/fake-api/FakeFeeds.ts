import type { RevokedRecord } from '../../src/api/generated';
import type { FakeDatabase } from './FakeDatabase';

export interface FeedEntry extends RevokedRecord {
  /** The record as the user can read it, or null after a revocation. */
  json: string | null;
  changedAt: string;
}

/** Derives each user's feed by comparing what the user can read before and after a request. */
export class FakeFeeds {
  private readonly entriesByUserCode = new Map<string, Map<string, FeedEntry>>();
  private lastChangedAt = 0;

  constructor(private readonly database: FakeDatabase) {}

  recordChanges(): void {
    for (const userCode of this.database.usersByCode.keys()) {
      const entries = this.entriesByUserCode.get(userCode) ?? new Map<string, FeedEntry>();
      const records = this.database.listReadableRecords(userCode);
      const currentEntries = new Map<string, Omit<FeedEntry, 'changedAt'>>();

      for (const type of ['group', 'place', 'visit'] as const) {
        for (const { id } of [...entries.values()].filter((entry) => entry.type === type)) {
          currentEntries.set(id, { type, id, json: null });
        }

        for (const record of records[`${type}s`]) {
          currentEntries.set(record.id, { type, id: record.id, json: JSON.stringify(record) });
        }
      }

      for (const entry of currentEntries.values()) {
        if (entry.json !== entries.get(entry.id)?.json) {
          this.lastChangedAt = Math.max(this.lastChangedAt, Date.now()) + 1;
          entries.set(entry.id, {
            ...entry,
            changedAt: new Date(this.lastChangedAt).toISOString(),
          });
        }
      }

      this.entriesByUserCode.set(userCode, entries);
    }
  }

  listEntries(userCode: string, since: string | null): FeedEntry[] {
    return [...(this.entriesByUserCode.get(userCode)?.values() ?? [])]
      .filter((entry) => since === null || entry.changedAt > since)
      .sort((first, second) => Date.parse(first.changedAt) - Date.parse(second.changedAt));
  }
}
