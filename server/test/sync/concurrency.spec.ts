import { randomUUID } from 'node:crypto';

import {
  buildGroup,
  buildMove,
  buildPlace,
  buildVisit,
} from '../../dev/sync-client/record-builders.js';
import { SyncClient } from '../../dev/sync-client/sync-client.js';
import { Replica } from '../support/replica.js';
import { getIds, getOutcome, it as syncTest } from '../support/sync-fixture.js';

const WRITER_COUNT = 8;
const PUSHES_PER_WRITER = 15;
const VISITS_PER_PUSH = 25;

/** The clients alternate between two server instances on one database. */
const it = syncTest.extend<{
  createClients: (count: number, subject?: string) => Promise<SyncClient[]>;
}>({
  createClients: async ({ testApp, startApp }, provide) => {
    const secondApp = await startApp({});
    const serverUrls = [await testApp.app.getUrl(), await secondApp.app.getUrl()];

    await provide((count, subject) =>
      Promise.all(
        Array.from({ length: count }, (_, index) =>
          SyncClient.signIn(serverUrls[index % 2], subject),
        ),
      ),
    );
  },
});

/** Returns the IDs that the server acknowledged. */
async function pushVisits(client: SyncClient, placeId: string) {
  const visitIds: string[] = [];

  for (let pushIndex = 0; pushIndex < PUSHES_PER_WRITER; pushIndex++) {
    const visits = Array.from({ length: VISITS_PER_PUSH }, () => buildVisit(placeId));
    visitIds.push(...getIds((await client.pushRecords({ visits })).visits));
  }

  return visitIds;
}

async function createPlace(client: SyncClient) {
  const group = buildGroup();
  const place = buildPlace(group.id);
  await client.pushRecords({ groups: [group], places: [place] });

  return place;
}

describe('concurrent writers on two instances', { timeout: 120_000 }, () => {
  it('lose no record for a paging reader', async ({ createClients }) => {
    const [reader, ...writers] = await createClients(1 + WRITER_COUNT);
    const places = await Promise.all(writers.map(createPlace));
    await Promise.all(
      writers.map((writer, index) => writer.addMember(places[index].groupId, reader)),
    );

    const writes = Promise.all(
      writers.map((writer, index) => pushVisits(writer, places[index].id)),
    );
    const records = await new Replica(reader).pullDuring(writes);

    const visitIds = (await writes).flat();
    expect(visitIds).toHaveLength(WRITER_COUNT * PUSHES_PER_WRITER * VISITS_PER_PUSH);
    expect(visitIds.filter((id) => !records.has(id))).toEqual([]);
  });

  it('lose no record for members who join meanwhile', async ({ createClients }) => {
    const devices = await createClients(4, randomUUID());
    const newMembers = await createClients(WRITER_COUNT);
    const place = await createPlace(devices[0]);

    const [visitIds] = await Promise.all([
      Promise.all(devices.map((device) => pushVisits(device, place.id))),
      Promise.all(newMembers.map((member) => devices[0].addMember(place.groupId, member))),
    ]);

    for (const member of newMembers) {
      const records = await new Replica(member).pullAllPages();

      expect(visitIds.flat().filter((id) => !records.has(id))).toEqual([]);
    }
  });

  it('lose no visit of a place that moves out and back meanwhile', async ({ createClients }) => {
    const [mover, ...writers] = await createClients(4, randomUUID());
    const [reader] = await createClients(1);
    const place = await createPlace(mover);
    const privateGroup = buildGroup();
    await mover.pushRecords({ groups: [privateGroup] });
    await mover.addMember(place.groupId, reader);

    async function moveRepeatedly() {
      for (let seconds = 1; seconds < PUSHES_PER_WRITER; seconds += 2) {
        await mover.pushRecords({ places: [buildMove(place, privateGroup.id, seconds)] });
        await mover.pushRecords({ places: [buildMove(place, place.groupId, seconds + 1)] });
      }
    }

    const writes = Promise.all(writers.map((writer) => pushVisits(writer, place.id)));
    const records = await new Replica(reader).pullDuring(Promise.all([writes, moveRepeatedly()]));

    expect((await writes).flat().filter((id) => !records.has(id))).toEqual([]);
  });

  it('give a new record ID to exactly one user', async ({ createClients }) => {
    const clients = await createClients(WRITER_COUNT);
    const id = randomUUID();

    const responses = await Promise.all(
      clients.map((client) => {
        const group = buildGroup();

        return client.pushRecords({ groups: [group], places: [buildPlace(group.id, { id })] });
      }),
    );

    expect(responses.flatMap((response) => response.places)).toHaveLength(1);
  });

  it('store once what two devices of one user both create', async ({ createClients }) => {
    const devices = await createClients(2, randomUUID());
    const group = buildGroup();
    const records = { groups: [group], places: [buildPlace(group.id)] };

    const responses = await Promise.all(devices.map((device) => device.pushRecords(records)));

    expect(responses).toMatchObject([records, records]);
  });

  it('leave no visit of an account that is deleted meanwhile', async ({
    shared,
    createClients,
  }) => {
    const { owner, group, place, visit } = shared;
    const devices = await createClients(4, randomUUID());
    await owner.addMember(group.id, devices[0]);

    const writes = Promise.all(devices.map((device) => getOutcome(pushVisits(device, place.id))));
    await devices[0].sendRequest('DELETE', '/account');
    await writes;

    owner.cursor = null;
    const records = await new Replica(owner).pullAllPages();
    expect(new Set(records.keys())).toEqual(new Set(getIds([group, place, visit])));
  });
});
