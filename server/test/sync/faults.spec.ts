import { sql } from 'drizzle-orm';

import { startServerProcess } from '../../bench/server-process.js';
import { buildVisit } from '../../dev/sync-client/record-builders.js';
import { ResponseError, SyncClient } from '../../dev/sync-client/sync-client.js';
import { runWithDatabase } from '../../src/database/database.js';
import { Replica } from '../support/replica.js';
import { createSharedGroup, type SharedGroup } from '../support/sync-fixture.js';
import { createTestDatabase } from '../support/test-database.js';

/** Each group has two clients. */
const GROUP_COUNT = 100;
const VISITS_PER_CLIENT = 5;
const WRITE_COUNT_BEFORE_FAULTS = 250;
const MAX_ATTEMPT_COUNT = 20;

function dropConnections(databaseUrl: string) {
  return runWithDatabase(databaseUrl, (database) =>
    database.execute(sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND backend_type = 'client backend'
        AND pid <> pg_backend_pid()`),
  );
}

/** Retries on `fallbackUrl`, as a load balancer would. A 4xx would stop the app's sync, so it fails. */
async function runWithFailover(
  client: SyncClient,
  fallbackUrl: string,
  operation: () => Promise<unknown>,
) {
  for (let failureCount = 0; ; failureCount++) {
    try {
      await operation();

      return failureCount;
    } catch (error) {
      const isClientError = error instanceof ResponseError && error.status < 500;
      if (isClientError || failureCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }

      client.serverUrl = fallbackUrl;
    }
  }
}

describe('a killed instance and dropped database connections', { timeout: 300_000 }, () => {
  it('lose no acknowledged write of 200 clients, which converge', async ({ onTestFinished }) => {
    const databaseUrl = await createTestDatabase();

    async function startServer() {
      const server = await startServerProcess(['dev/main.ts', '--no-seed'], databaseUrl);
      onTestFinished(() => server.stopProcess('SIGKILL'));

      return server;
    }

    const [keptServer, killedServer] = await Promise.all([startServer(), startServer()]);
    const groups: SharedGroup[] = [];
    while (groups.length < GROUP_COUNT) {
      const group = await createSharedGroup(() => SyncClient.signIn(keptServer.url));
      group.member.serverUrl = killedServer.url;
      groups.push(group);
    }

    let writeCount = 0;
    const failureCounts: number[] = [];

    async function runClient(replica: Replica, placeId: string) {
      const visits = Array.from({ length: VISITS_PER_CLIENT }, () => buildVisit(placeId));
      const { client } = replica;

      for (const visit of visits) {
        failureCounts.push(
          await runWithFailover(client, keptServer.url, () =>
            client.pushRecords({ visits: [visit] }),
          ),
          await runWithFailover(client, keptServer.url, () => replica.pullAllPages()),
        );

        if (++writeCount === WRITE_COUNT_BEFORE_FAULTS) {
          await Promise.all([killedServer.stopProcess('SIGKILL'), dropConnections(databaseUrl)]);
        }
      }

      return visits;
    }

    const results = await Promise.all(
      groups.map(async ({ owner, member, place }) => {
        const replicas = [new Replica(owner), new Replica(member)];
        const visits = await Promise.all(replicas.map((replica) => runClient(replica, place.id)));

        return { replicas, visits: visits.flat() };
      }),
    );

    expect(Math.max(...failureCounts)).toBeGreaterThan(0);
    for (const { replicas, visits } of results) {
      const [ownerRecords, memberRecords] = await Promise.all(
        replicas.map((replica) => replica.pullAllPages()),
      );

      expect(visits.filter((visit) => !ownerRecords.has(visit.id))).toEqual([]);
      expect(memberRecords).toEqual(ownerRecords);
    }
  });
});
