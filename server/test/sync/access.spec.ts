import {
  buildDeletion,
  buildGroup,
  buildMove,
  buildPlace,
  buildTimestamp,
  buildVisit,
} from '../../dev/sync-client/record-builders.js';
import type { SyncClient } from '../../dev/sync-client/sync-client.js';
import type { PushRequest, PushResponse } from '../../src/sync/sync.schemas.js';
import { getIds, getOutcome, it, type SharedGroup } from '../support/sync-fixture.js';

type CreateActor = (shared: SharedGroup, outsider: SyncClient) => Promise<SyncClient>;

/** The signed-out user is the owner, and the user without a plan is a member. */
const ROLES: Record<string, CreateActor> = {
  'signed out': async ({ owner }) => {
    owner.signOut();

    return owner;
  },
  'no plan': ({ member }) => member.setPlan('lapsed').then(() => member),
  'non-member': async (_shared, outsider) => outsider,
  'pending invitee': ({ owner, group }, outsider) =>
    owner.inviteUser(group.id, outsider.userCode).then(() => outsider),
  'removed member': ({ owner, member, group }) =>
    owner.removeMember(group.id, member.userCode).then(() => member),
  member: async ({ member }) => member,
  owner: async ({ owner }) => owner,
};

// The columns follow ROLES. :invitation and :other belong to users other than the actor.
// prettier-ignore
const ROUTE_OUTCOMES = [
  ['GET /sync',                             [401, 402,  'ok', 'ok', 'ok', 'ok', 'ok']],
  ['POST /sync',                            [401, 402,  'ok', 'ok', 'ok', 'ok', 'ok']],
  ['GET /invitations',                      [401, 'ok', 'ok', 'ok', 'ok', 'ok', 'ok']],
  ['POST /invitations',                     [401, 402,  404,  404,  404,  403,  'ok']],
  ['POST /invitations/:invitation/accept',  [401, 402,  404,  404,  404,  404,  404]],
  ['POST /invitations/:invitation/decline', [401, 404,  404,  404,  404,  404,  404]],
  ['DELETE /invitations/:invitation',       [401, 404,  404,  404,  404,  404,  'ok']],
  ['GET /groups/:group/members',            [401, 'ok', 404,  404,  404,  'ok', 'ok']],
  ['DELETE /groups/:group/members/:other',  [401, 403,  404,  404,  404,  403,  'ok']],
  ['DELETE /groups/:group/members/:self',   [401, 'ok', 404,  404,  404,  'ok', 409]],
  ['POST /auth/refresh',                    [401, 'ok', 'ok', 'ok', 'ok', 'ok', 'ok']],
  ['GET /subscription',                     [401, 'ok', 'ok', 'ok', 'ok', 'ok', 'ok']],
  ['POST /subscription/verify',             [401, 'ok', 'ok', 'ok', 'ok', 'ok', 'ok']],
  ['DELETE /account',                       [401, 'ok', 'ok', 'ok', 'ok', 'ok', 'ok']],
] as const;

interface PushCase {
  name: string;
  buildRequest: (shared: SharedGroup) => Partial<PushRequest>;
  memberCode?: string;
}

const PUSH_CASES: PushCase[] = [
  { name: 'a new place', buildRequest: ({ group }) => ({ places: [buildPlace(group.id)] }) },
  { name: 'a new visit', buildRequest: ({ place }) => ({ visits: [buildVisit(place.id)] }) },
  { name: 'an unchanged place', buildRequest: ({ place }) => ({ places: [place] }) },
  {
    name: 'a place edit',
    buildRequest: ({ place }) => ({ places: [{ ...place, updatedAt: buildTimestamp(1) }] }),
  },
  {
    name: 'a place deletion',
    buildRequest: ({ place }) => ({ places: [buildDeletion(place, 1)] }),
    memberCode: 'author_only',
  },
  {
    name: 'a visit deletion',
    buildRequest: ({ visit }) => ({ visits: [buildDeletion(visit, 1)] }),
    memberCode: 'author_only',
  },
  {
    name: 'a group that reuses the group ID',
    buildRequest: ({ group }) => ({ groups: [{ ...group, updatedAt: buildTimestamp(1) }] }),
    memberCode: 'owner_only',
  },
  {
    name: 'a place in a new group that reuses the place ID',
    buildRequest: ({ place }) => {
      const group = buildGroup();

      return { groups: [group], places: [buildMove(place, group.id, 1)] };
    },
    memberCode: 'author_only',
  },
  {
    name: 'a visit of a new place that reuses the visit ID',
    buildRequest: ({ visit }) => {
      const group = buildGroup();
      const place = buildPlace(group.id);
      const visits = [{ ...visit, placeId: place.id, updatedAt: buildTimestamp(1) }];

      return { groups: [group], places: [place], visits };
    },
    memberCode: 'author_only',
  },
];

function listSharedIds(
  { group, place, visit }: SharedGroup,
  { groups, places, visits }: Omit<PushResponse, 'rejectedRecords'>,
) {
  const sharedIds = getIds([group, place, visit]);

  return getIds([...groups, ...places, ...visits]).filter((id) => sharedIds.includes(id));
}

describe.for(Object.keys(ROLES))('routes for the role %s', (role) => {
  it.for(ROUTE_OUTCOMES)('answers %s', async ([route, outcomes], { shared, createClient }) => {
    const { owner, group } = shared;
    const [outsider, otherMember, otherInvitee, newInvitee] = await Promise.all(
      Array.from({ length: 4 }, () => createClient()),
    );
    await owner.addMember(group.id, otherMember);
    const invitation = await owner.inviteUser(group.id, otherInvitee.userCode);
    const actor = await ROLES[role](shared, outsider);
    const bodies: Record<string, object> = {
      'POST /sync': {},
      'POST /invitations': { groupId: group.id, toCode: newInvitee.userCode },
      'POST /subscription/verify': { store: 'google', receipt: 'dev:active' },
    };
    const [method, path] = route
      .replace(':invitation', invitation.id)
      .replace(':group', group.id)
      .replace(':other', otherMember.userCode)
      .replace(':self', actor.userCode)
      .split(' ');

    const outcome = await getOutcome(actor.sendRequest(method, path, bodies[route]));

    expect(outcome.split(' ')[0]).toBe(String(outcomes[Object.keys(ROLES).indexOf(role)]));
  });
});

describe.for(['non-member', 'pending invitee', 'removed member'])('records for a %s', (role) => {
  it('pulls none of the group', async ({ shared, createClient }) => {
    const actor = await ROLES[role](shared, await createClient());
    actor.cursor = null;

    expect(listSharedIds(shared, await actor.pullPage())).toEqual([]);
  });

  it.for(PUSH_CASES)('rejects $name', async ({ buildRequest }, { shared, createClient }) => {
    const actor = await ROLES[role](shared, await createClient());
    await shared.owner.pullPage();

    const response = await actor.pushRecords(buildRequest(shared));

    expect(response.rejectedRecords).toMatchObject([{ code: 'no_access' }]);
    expect(listSharedIds(shared, response)).toEqual([]);
    expect(await shared.owner.pullPage()).toMatchObject({ groups: [], places: [], visits: [] });
  });
});

describe('records for a member', () => {
  it.for(PUSH_CASES)('answers $name', async ({ buildRequest, memberCode }, { shared }) => {
    const { rejectedRecords } = await shared.member.pushRecords(buildRequest(shared));

    expect(rejectedRecords.map(({ code }) => code)).toEqual(memberCode ? [memberCode] : []);
  });
});

describe('records for the owner', () => {
  it.for(PUSH_CASES)('accepts $name', async ({ buildRequest }, { shared }) => {
    const { rejectedRecords } = await shared.owner.pushRecords(buildRequest(shared));

    expect(rejectedRecords).toEqual([]);
  });
});
