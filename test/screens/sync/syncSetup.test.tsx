import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { ApiUser } from '../../../dev/ApiUser';
import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { openSettingsRow } from '../../support/accountInteractions';
import { buildEntry, buildGroup } from '../../support/builders';
import { openTab, pressButton, queryPin } from '../../support/interactions';
import { renderSignedInApp } from '../../support/renderSignedInApp';

/** The phone and the account each have their own "Café Lune". */
async function renderFirstSignIn(seed = {}) {
  const api = new FakeApi();
  const group = buildGroup({ id: randomUUID() });
  const otherDevice = await ApiUser.signIn(api.createConnection(), 'user-a');
  await otherDevice.pushRecords({ groups: [group], entries: [buildEntry({ groupId: group.id })] });

  return renderSignedInApp({
    api,
    plan: 'active',
    isFirstSignIn: true,
    entries: [buildEntry()],
    ...seed,
  });
}

describe('the first sign-in with local data', () => {
  it('points to the waiting choice in Settings', async () => {
    await renderFirstSignIn();

    await openTab('Settings');

    expect(screen.getByText('Finish setting up backup')).toBeOnTheScreen();
  });

  it('confirms the choice on Plan, which shows no sync status', async () => {
    await renderFirstSignIn();
    await openSettingsRow('Plan');

    await pressButton(/^Upload/);

    expect(await screen.findByText('Backup is on')).toBeOnTheScreen();
  });

  it.each([
    ['Merge', 1],
    ['Upload', 2],
  ])('on %s leaves the account with %i of a place that both had', async (label, expectedCount) => {
    const { api } = await renderFirstSignIn();
    await openSettingsRow('Account');

    await pressButton(new RegExp(`^${label}`));

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
    expect(api.database.places.size).toBe(expectedCount);
  });
});

describe('records of a different account', () => {
  async function openChoice() {
    const { api } = await renderFirstSignIn({
      groups: [buildGroup({ isPending: false })],
      entries: [buildEntry({ name: 'Horno Sur' })],
      sync: { dataOwner: { userId: randomUUID(), userCode: 'PREVIOUS' } },
    });
    await openSettingsRow('Account');

    return api;
  }

  it('are uploaded on request', async () => {
    const api = await openChoice();

    await pressButton(/^Copy to this account/);

    expect(api.database.places.size).toBe(2);
  });

  it('are not removed before a warning about unsynced changes', async () => {
    await openChoice();

    await pressButton(/^Remove from this phone/);

    expect(screen.getByText(/^1 change was never backed up/)).toBeOnTheScreen();
    expect(queryPin('Horno Sur')).not.toBeNull();
  });

  it('are replaced by the account’s records after confirmation', async () => {
    await openChoice();
    await pressButton(/^Remove from this phone/);

    await pressButton('Remove');

    expect(queryPin('Horno Sur')).toBeNull();
    expect(queryPin('Café Lune')).not.toBeNull();
  });
});
