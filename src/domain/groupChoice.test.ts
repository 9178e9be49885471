import { buildGroup, buildPlace, buildPlaceStatus } from '../../test/support/builders';
import { getDefaultGroupId, getGroupChoices } from './groupChoice';

const viewer = { userCode: 'K7QM4XPD', hasPlanAccess: true };
const privateGroup = buildGroup({ id: 'private' });
const sharedGroup = buildGroup({ id: 'shared', shared: true });
const deletedGroup = buildGroup({ id: 'deleted', deletedAt: 1 });

it('offers no deleted group for a new place', () => {
  expect(getGroupChoices([deletedGroup, privateGroup], viewer)).toEqual([privateGroup]);
});

it('lets an edited place stay in its deleted group', () => {
  const edited = buildPlaceStatus({ group: deletedGroup });

  expect(getGroupChoices([deletedGroup], viewer, edited)).toEqual([deletedGroup]);
});

it('defaults to a private group when only other members have added places', () => {
  const places = [buildPlace({ groupId: 'shared', createdBy: 'B3TR8WNH' })];

  expect(getDefaultGroupId([sharedGroup, privateGroup], places, viewer)).toBe('private');
});

it('does not default to a last used group that is no longer a choice', () => {
  expect(getDefaultGroupId([privateGroup], [buildPlace({ groupId: 'shared' })], viewer)).toBe(
    'private',
  );
});
