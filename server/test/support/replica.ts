import type { SyncClient } from '../../dev/sync-client/sync-client.js';

/** The records that a device holds after applying each pulled page in order. */
export class Replica {
  readonly records = new Map<string, object>();

  constructor(readonly client: SyncClient) {}

  async pullAllPages() {
    let hasMore = true;

    while (hasMore) {
      const page = await this.client.pullPage();

      for (const record of [...page.groups, ...page.places, ...page.visits]) {
        this.records.set(record.id, record);
      }
      for (const { id } of page.revokedRecords) {
        this.records.delete(id);
      }

      hasMore = page.hasMore;
    }

    return this.records;
  }

  /** Pulls without a pause until `writes` has finished, and once more after that. */
  async pullDuring(writes: Promise<unknown>) {
    const controller = new AbortController();

    const pullUntilAborted = async () => {
      while (!controller.signal.aborted) {
        await this.pullAllPages();
      }
    };
    await Promise.all([writes.finally(() => controller.abort()), pullUntilAborted()]);

    return this.pullAllPages();
  }
}
