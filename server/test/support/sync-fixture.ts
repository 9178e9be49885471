import { buildGroup, buildPlace, buildVisit } from '../../dev/sync-client/record-builders.js';
import { ResponseError, SyncClient } from '../../dev/sync-client/sync-client.js';
import { it as appTest } from './app-fixture.js';

type CreateClient = (subject?: string) => Promise<SyncClient>;

export type SharedGroup = Awaited<ReturnType<typeof createSharedGroup>>;

/** A group with one member, and one place and visit by its owner. Both users have pulled it. */
export async function createSharedGroup(createClient: CreateClient) {
  const [owner, member] = await Promise.all([createClient(), createClient()]);
  const group = buildGroup();
  const place = buildPlace(group.id);
  const visit = buildVisit(place.id);

  await owner.pushRecords({ groups: [group], places: [place], visits: [visit] });
  await owner.addMember(group.id, member);
  await Promise.all([owner.pullPage(), member.pullPage()]);

  return { owner, member, group, place, visit };
}

export const it = appTest.extend<{ createClient: CreateClient; shared: SharedGroup }>({
  createClient: async ({ testApp }, provide) => {
    const serverUrl = await testApp.app.getUrl();

    await provide((subject) => SyncClient.signIn(serverUrl, subject));
  },

  shared: async ({ createClient }, provide) => provide(await createSharedGroup(createClient)),
});

/** Returns `ok`, or the status and the error code, for example `404 group_not_found`. */
export async function getOutcome(request: Promise<unknown>) {
  try {
    await request;

    return 'ok';
  } catch (error) {
    if (error instanceof ResponseError) {
      return `${error.status} ${error.code}`;
    }

    throw error;
  }
}

export function getIds(records: { id: string }[]) {
  return records.map((record) => record.id);
}
