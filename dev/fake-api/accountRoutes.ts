import moment from 'moment';

import type {
  Session,
  SignInRequest,
  Subscription,
  VerifyReceiptRequest,
} from '../../src/api/generated';
import type { FakeDatabase, FakeUser } from './FakeDatabase';
import { FakeHttpError, type FakeRequest, type FakeResponse, type FakeRoute } from './fakeRoute';

const USER_CODE_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

const PLANS_BY_RECEIPT: Record<string, [status: Subscription['status'], remainingDays: number]> = {
  'dev:active': ['active', 30],
  'dev:canceled': ['canceled', 12],
  'dev:past_due': ['past_due', 6],
  'dev:lapsed': ['canceled', -3],
};

function createSessionResponse({ token, userId, userCode }: FakeUser): FakeResponse {
  return { status: 200, body: { token, userId, userCode } satisfies Session };
}

/** Users get the codes `USERAAAA`, `USERBBBB` and so on, in the order of their first sign-in. */
export function createAccountRoutes(database: FakeDatabase): FakeRoute[] {
  let userCount = 0;

  function createUser(identity: string): FakeUser {
    const letter = USER_CODE_LETTERS[userCount++];

    if (!letter) {
      throw new RangeError(`The fake API holds at most ${USER_CODE_LETTERS.length} users`);
    }

    const userCode = `USER${letter.repeat(4)}`;
    const user: FakeUser = {
      identity,
      userCode,
      userId: `id-${userCode}`,
      token: `token-${userCode}`,
      subscription: { status: 'none', currentPeriodEnd: null },
    };
    database.usersByCode.set(userCode, user);

    return user;
  }

  function signIn({ pathParams, body }: FakeRequest): FakeResponse {
    const { identityToken } = body as SignInRequest;

    if (!identityToken.startsWith('dev:')) {
      throw new FakeHttpError(401, 'invalid_identity_token');
    }

    const identity = `${pathParams.provider} ${identityToken}`;
    const user = [...database.usersByCode.values()].find((other) => other.identity === identity);

    return createSessionResponse(user ?? createUser(identity));
  }

  function verifyReceipt(request: FakeRequest): FakeResponse {
    const user = database.requireUser(request);
    const plan = PLANS_BY_RECEIPT[(request.body as VerifyReceiptRequest).receipt];

    if (!plan) {
      throw new FakeHttpError(422, 'invalid_receipt');
    }

    const [status, remainingDays] = plan;
    const currentPeriodEnd = moment.utc().add(remainingDays, 'days').toISOString();
    user.subscription = { status, currentPeriodEnd };

    return { status: 200, body: user.subscription };
  }

  function deleteAccount(request: FakeRequest): FakeResponse {
    const { userCode } = database.requireUser(request);
    const { groups, visits } = database;

    database.usersByCode.delete(userCode);
    database.removeMembers(
      (member) =>
        member.userCode === userCode || groups.get(member.groupId)?.ownerCode === userCode,
    );
    database.invitations = database.invitations.filter(
      ({ fromCode, toCode }) => fromCode !== userCode && toCode !== userCode,
    );
    [...visits.values()]
      .filter((visit) => visit.createdBy === userCode)
      .forEach((visit) => visits.delete(visit.id));

    return { status: 204 };
  }

  return [
    { method: 'post', path: /^\/auth\/(?<provider>apple|google)$/, handleRequest: signIn },
    {
      method: 'post',
      path: /^\/auth\/refresh$/,
      handleRequest: (request) => createSessionResponse(database.requireUser(request)),
    },
    { method: 'delete', path: /^\/account$/, handleRequest: deleteAccount },
    { method: 'post', path: /^\/subscription\/verify$/, handleRequest: verifyReceipt },
    {
      method: 'get',
      path: /^\/subscription$/,
      handleRequest: (request) => ({
        status: 200,
        body: database.requireUser(request).subscription,
      }),
    },
  ];
}
