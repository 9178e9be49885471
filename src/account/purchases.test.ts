import { createAccountDependencies } from '../../test/support/createAccountDependencies';
import { purchasePlan } from './purchases';
import { refreshSubscription } from './refreshSubscription';
import { signIn, signOut } from './session';

it('finishes a purchase once the server has recorded it', async () => {
  const dependencies = await createAccountDependencies();

  expect(await purchasePlan(dependencies, dependencies.userId)).toBe('subscribed');
  expect(dependencies.billing.status.state).toBe('none');
});

it('leaves a purchase unfinished when the connection drops after the payment', async () => {
  const dependencies = await createAccountDependencies();
  dependencies.beforeResponse.mockImplementationOnce(() => {
    dependencies.api.availability = 'offline';
  });

  expect(await purchasePlan(dependencies, dependencies.userId)).toBe('unverified');
  expect(dependencies.billing.status.state).toBe('purchased');
});

it('keeps a purchase when an older subscription response arrives after it', async () => {
  const dependencies = await createAccountDependencies();
  const { store, client, userId, beforeResponse } = dependencies;
  beforeResponse.mockImplementationOnce(() => purchasePlan(dependencies, userId));

  await refreshSubscription(store, client);

  expect(store.getState().session.subscription.status).toBe('active');
});

it('ignores a subscription response for the previous account', async () => {
  const dependencies = await createAccountDependencies({ plan: 'active' });
  const { store, client, beforeResponse } = dependencies;
  beforeResponse.mockImplementationOnce(async () => {
    await signOut(dependencies);
    await signIn(dependencies, 'apple', { identityToken: 'dev:user-b' });
  });

  await refreshSubscription(store, client);

  expect(store.getState().session.subscription.status).toBe('none');
});
