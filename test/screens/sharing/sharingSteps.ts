import { screen, userEvent } from '@testing-library/react-native';

import type { DevPlanName } from '../../../dev/account/createDevBilling';
import { ApiUser } from '../../../dev/ApiUser';
import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { EDIT_DEBOUNCE_MS } from '../../../src/sync/startSyncSchedule';
import { FakeNetwork } from '../../fakes/FakeNetwork';
import { buildEntry, buildGroup } from '../../support/builders';
import { openTab, pressButton } from '../../support/interactions';
import { advanceTime, resumeApp } from '../../support/renderApp';
import { renderSignedInApp } from '../../support/renderSignedInApp';

/** The owner (USER AAAA) has the private group Lunch. The guest (USER BBBB) has only the plan. */
export async function createUsers() {
  const api = new FakeApi();
  const owner = await ApiUser.signIn(api.createConnection(), 'owner');
  const guest = await ApiUser.signIn(api.createConnection(), 'guest');
  const entries = [buildEntry({ name: 'Café Lune' }), buildEntry({ name: 'Horno Sur' })];
  await owner.pushRecords({ groups: [buildGroup()], entries });

  return { api, owner, guest };
}

export async function openSharing() {
  await openTab('Settings');
  await pressButton(/^Sharing/);
  await advanceTime(0);
}

/** The phone syncs once with an active plan, and then gets `plan`. */
export async function renderSharing(
  users: Awaited<ReturnType<typeof createUsers>>,
  subject: 'owner' | 'guest',
  plan?: DevPlanName,
) {
  const network = new FakeNetwork();
  await renderSignedInApp({ api: users.api, subject, services: { network } });

  if (plan) {
    await advanceTime(EDIT_DEBOUNCE_MS);
    await users[subject].setPlan(plan);
    await resumeApp();
  }

  await openSharing();

  return { network };
}

export async function submitUserCode(text: string) {
  await userEvent.paste(await screen.findByLabelText('User code'), text);
  await pressButton('Invite');
}
