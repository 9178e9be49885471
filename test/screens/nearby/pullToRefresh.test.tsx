import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { ApiUser } from '../../../dev/ApiUser';
import { FakeLocation } from '../../fakes/FakeLocation';
import { openTab, pressButton, selectOption } from '../../support/interactions';
import { renderSignedInApp } from '../../support/renderSignedInApp';
import { buildEntryAt, listNearbyRows } from './nearbySteps';

it('lists a place from another phone after pull-to-refresh', async () => {
  const { api } = await renderSignedInApp({
    plan: 'active',
    entries: [buildEntryAt(240)],
    services: { location: new FakeLocation() },
  });
  await openTab('Lists');
  await selectOption('Nearby and due');
  await pressButton('Use my location');
  const otherDevice = await ApiUser.signIn(api.createConnection(), 'user-a');
  await otherDevice.pushRecords({ entries: [buildEntryAt(500, { name: 'Horno Sur' })] });

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(listNearbyRows()).toContainEqual(['Horno Sur', '500 m']);
});
