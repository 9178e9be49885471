import { act, screen } from '@testing-library/react-native';

import { ApiUser } from '../../../dev/ApiUser';
import { FakeBilling } from '../../fakes/FakeBilling';
import {
  listAnnouncements,
  openSettingsRow,
  SUBSCRIBE_LABEL,
} from '../../support/accountInteractions';
import { pressButton } from '../../support/interactions';
import { relaunchApp } from '../../support/renderApp';
import { renderSignedInApp } from '../../support/renderSignedInApp';

const VERIFY_PATH = /^\/subscription\/verify$/;

async function openPlan(billing = new FakeBilling()) {
  const app = await renderSignedInApp({ services: { billing } });
  await openSettingsRow('Plan');

  return { ...app, billing };
}

describe('Subscribe', () => {
  it('activates the plan', async () => {
    await openPlan();

    await pressButton(SUBSCRIBE_LABEL);

    expect(await screen.findByText('Renews on 8 Feb')).toBeOnTheScreen();
  });

  it('binds the purchase to the account', async () => {
    const { billing, account } = await openPlan();

    await pressButton(SUBSCRIBE_LABEL);

    await screen.findByText('Active');
    expect(billing.purchase).toHaveBeenCalledWith(account.userId);
  });

  it('shows no error when the user cancels', async () => {
    const { billing } = await openPlan();
    billing.purchase.mockResolvedValue({ state: 'canceled' });

    await pressButton(SUBSCRIBE_LABEL);

    expect(await screen.findByRole('button', { name: SUBSCRIBE_LABEL })).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('keeps the status when the purchase fails', async () => {
    const { billing } = await openPlan();
    billing.purchase.mockRejectedValue(new Error('Payment declined'));

    await pressButton(SUBSCRIBE_LABEL);

    expect(await screen.findByText('The purchase did not go through')).toBeOnTheScreen();
    expect(screen.getByText('Not subscribed')).toBeOnTheScreen();
  });

  it('keeps the status when the server refuses the receipt', async () => {
    const { billing } = await openPlan();
    billing.purchase.mockResolvedValue(billing.addPurchase('invalid'));

    await pressButton(SUBSCRIBE_LABEL);

    expect(await screen.findByText('The store did not confirm that purchase')).toBeOnTheScreen();
    expect(screen.getByText('Not subscribed')).toBeOnTheScreen();
  });

  it('charges nothing while the server is unreachable', async () => {
    const { api, billing } = await openPlan();
    api.availability = 'offline';

    await pressButton(SUBSCRIBE_LABEL);

    expect(await screen.findByText('Verdue cannot be reached')).toBeOnTheScreen();
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  it('charges nothing when the account has just subscribed on another phone', async () => {
    const { api, billing } = await openPlan();
    await ApiUser.signIn(api.createConnection(), 'user-a', 'active');

    await pressButton(SUBSCRIBE_LABEL);

    expect(await screen.findByText('Active')).toBeOnTheScreen();
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  it('activates a pending purchase once the store approves it', async () => {
    const { billing } = await openPlan();
    billing.purchase.mockResolvedValue({ state: 'pending' });
    await pressButton(SUBSCRIBE_LABEL);
    await screen.findByText('Your purchase is pending');

    billing.addPurchase();
    await act(async () => billing.notifyListeners());

    expect(await screen.findByText('Active')).toBeOnTheScreen();
    expect(screen.queryByText('Your purchase is pending')).toBeNull();
  });

  it('announces a pending purchase once', async () => {
    const { billing } = await openPlan();
    billing.purchase.mockResolvedValue({ state: 'pending' });

    await pressButton(SUBSCRIBE_LABEL);

    await screen.findByText('Your purchase is pending');
    expect(listAnnouncements()).toEqual([expect.stringMatching(/^Your purchase is pending/)]);
  });

  it('removes a failure when the store completes the purchase after all', async () => {
    const { billing } = await openPlan();
    billing.purchase.mockRejectedValue(new Error('Purchase interrupted'));
    await pressButton(SUBSCRIBE_LABEL);
    await screen.findByText('The purchase did not go through');

    billing.addPurchase();
    await act(async () => billing.notifyListeners());

    await screen.findByText('Active');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('reports a failure when the store returns an expired purchase', async () => {
    const { billing } = await openPlan();
    billing.purchase.mockResolvedValue(billing.addPurchase('dev:lapsed'));

    await pressButton(SUBSCRIBE_LABEL);

    expect(await screen.findByText('The purchase did not go through')).toBeOnTheScreen();
  });

  it('verifies the purchase at the next launch when its verification failed', async () => {
    const { api, services } = await openPlan();
    const restoreRoute = api.failRoute('post', VERIFY_PATH, 503, 'store_unavailable');
    await pressButton(SUBSCRIBE_LABEL);
    await screen.findByText('Your purchase is not confirmed yet');
    restoreRoute();

    await relaunchApp(services);
    await openSettingsRow('Plan');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  it('is offered after a retry when the store was unavailable', async () => {
    const billing = new FakeBilling();
    billing.getPrice.mockRejectedValueOnce(new Error('Billing unavailable'));
    await openPlan(billing);
    await screen.findByText('The store is not available');

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: SUBSCRIBE_LABEL })).toBeEnabled();
  });
});

describe('Restore purchase', () => {
  it('activates the plan that the store account owns', async () => {
    const { billing } = await openPlan();
    billing.restore.mockResolvedValue(billing.addPurchase());

    await pressButton('Restore purchase');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  it('says so when the store account owns none', async () => {
    await openPlan();

    await pressButton('Restore purchase');

    expect(await screen.findByText('No purchase to restore')).toBeOnTheScreen();
  });

  it('asks to try again when the server is unreachable', async () => {
    const { api, billing } = await openPlan();
    billing.restore.mockResolvedValue(billing.addPurchase());
    api.availability = 'offline';

    await pressButton('Restore purchase');

    expect(await screen.findByText('Your purchase could not be restored')).toBeOnTheScreen();
  });

  it('says so when the purchase belongs to another account', async () => {
    const { api, billing } = await openPlan();
    billing.restore.mockResolvedValue(billing.addPurchase());
    api.failRoute('post', VERIFY_PATH, 409, 'purchase_in_use');

    await pressButton('Restore purchase');

    expect(await screen.findByText('That purchase belongs to another account')).toBeOnTheScreen();
  });
});
