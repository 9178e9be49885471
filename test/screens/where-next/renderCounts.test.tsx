import { fireEvent, screen } from '@testing-library/react-native';

import { GroupFactLine } from '../../../src/components/PlaceFacts';
import { buildEntry, TEST_POSITION } from '../../support/builders';
import { openTab, pressButton } from '../../support/interactions';
import { advanceTime } from '../../support/renderApp';
import { renderList } from './renderList';

// Each render of a row renders one GroupFactLine, so its calls count the row renders.
jest.mock('../../../src/components/PlaceFacts', () => {
  const actual = jest.requireActual('../../../src/components/PlaceFacts');

  return { ...actual, GroupFactLine: jest.fn(actual.GroupFactLine) };
});

beforeEach(async () => {
  const entries = [30, 6, 5, 4, 3, 2, 1].map((dayCount) =>
    buildEntry({ name: `Place ${dayCount}`, visitedDaysAgo: [dayCount] }),
  );

  await renderList({ entries });
  jest.mocked(GroupFactLine).mockClear();
});

it('renders only the visited row and the row that is no longer last', async () => {
  await pressButton('Visited today: Place 4');

  expect(GroupFactLine).toHaveBeenCalledTimes(2);
});

it('renders no row when the map pans', async () => {
  await openTab('Map');

  fireEvent(screen.getByLabelText('Map surface'), 'pan', { ...TEST_POSITION, zoom: 9 });
  await advanceTime(2000);

  expect(GroupFactLine).not.toHaveBeenCalled();
});
