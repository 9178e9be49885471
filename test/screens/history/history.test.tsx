import { screen } from '@testing-library/react-native';

import { MILLISECONDS_PER_DAY } from '../../../src/domain/calendarDate';
import { createPlaceEntry } from '../../../src/domain/placeEntry';
import { buildGroup, buildPlace, buildVisit, TEST_NOW } from '../../support/builders';
import { deleteVisit } from '../../support/deleteVisit';
import { pressButton, queryPin } from '../../support/interactions';
import { renderSheet } from '../place-sheet/renderSheet';

const OWNER_CODE = 'K7QM4XPD';
const MEMBER_CODE = 'R4TN8WZC';

async function renderHistory(placeOverrides, seed = {}) {
  await renderSheet(placeOverrides, seed);
  await pressButton('History');
}

/** The owner and the member who is viewing have each recorded today. */
function renderSharedHistory(currentPeriodEnd = TEST_NOW + MILLISECONDS_PER_DAY) {
  const visits = [buildVisit({ createdBy: MEMBER_CODE }), buildVisit({ createdBy: OWNER_CODE })];

  return renderHistory(
    {},
    {
      groups: [buildGroup({ shared: true, ownerCode: OWNER_CODE })],
      entries: [createPlaceEntry(buildPlace(), visits)],
      session: { subscription: { status: 'canceled', currentPeriodEnd } },
      sync: { dataOwner: { userId: 'member', userCode: MEMBER_CODE } },
    },
  );
}

it('lists visits newest first', async () => {
  await renderHistory({ visitedDaysAgo: [18, 5, 29] });

  const titles = screen.getAllByText(/days ago$/).map(({ props }) => props.children);

  expect(titles).toEqual(['5 days ago', '18 days ago', '29 days ago']);
});

it('restores the never-visited state when the only visit is deleted', async () => {
  await renderHistory({ visitedDaysAgo: [1] });

  deleteVisit(/^Yesterday/);

  expect(queryPin('Café Lune')).toHaveStyle({ backgroundColor: '#2BFF66' });
  expect(screen.getByText('No visits yet')).toBeOnTheScreen();
});

describe('in a shared group', () => {
  it('shows one row with both authors of a date', async () => {
    await renderSharedHistory();

    expect(screen.getByLabelText(/^Today/)).toHaveTextContent(/Logged by you, K7QM 4XPD/);
  });

  it('deletes only the member’s own visit of a date', async () => {
    await renderSharedHistory();

    deleteVisit(/^Today/);

    expect(screen.getByText('Logged by K7QM 4XPD')).toBeOnTheScreen();
  });

  it('offers no deletion once the plan has lapsed', async () => {
    await renderSharedHistory(TEST_NOW - MILLISECONDS_PER_DAY);

    expect(screen.getByLabelText(/^Today/).props.accessibilityActions).toBeUndefined();
  });
});
