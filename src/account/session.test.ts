import { createAccountDependencies } from '../../test/support/createAccountDependencies';
import { refreshSessionToken, signIn, signOut } from './session';

beforeEach(() => jest.useFakeTimers());

it('keeps the account and the subscription on sign-out', async () => {
  const dependencies = await createAccountDependencies({ plan: 'active' });
  const { session } = dependencies.store.getState();

  await signOut(dependencies);

  expect(dependencies.store.getState().session).toEqual({ ...session, status: 'signedOut' });
});

it('discards a renewed token that arrives after sign-out', async () => {
  const dependencies = await createAccountDependencies();
  dependencies.beforeResponse.mockImplementationOnce(() => signOut(dependencies));

  await refreshSessionToken(dependencies);

  expect(await dependencies.tokenStorage.getToken()).toBeNull();
});

it('stores no new token while the previous sign-out is unwritten', async () => {
  const dependencies = await createAccountDependencies();
  await dependencies.store.flushWrites();
  dependencies.storage.isDiskFull = true;
  await signOut(dependencies);

  await expect(signIn(dependencies, 'apple', { identityToken: 'dev:user-b' })).rejects.toThrow(
    'Writing to device storage failed',
  );

  expect(await dependencies.tokenStorage.getToken()).toBeNull();
});
