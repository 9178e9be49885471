import { buildEntryAt, listNearbyRows, renderNearby } from '../screens/nearby/nearbySteps';
import { buildGroup } from '../support/builders';
import { pressButton } from '../support/interactions';

it('lists only the due and never-visited places, nearest first, with their distances', async () => {
  await renderNearby({
    groups: [buildGroup({ intervalDays: 10 })],
    entries: [
      buildEntryAt(100, { name: 'Mercado Verde', visitedDaysAgo: [2] }),
      buildEntryAt(310, { name: 'Noodle Yard', visitedDaysAgo: [15] }),
      buildEntryAt(520, { name: 'Horno Sur', visitedDaysAgo: [] }),
    ],
  });

  await pressButton('Use my location');

  expect(listNearbyRows()).toEqual([
    ['Noodle Yard', '310 m'],
    ['Horno Sur', '520 m'],
  ]);
});
