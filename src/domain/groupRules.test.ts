import { buildGroup, buildPlaceStatus } from '../../test/support/builders';
import { countByDueState, findLeastUsedColor, listMoveTargets } from './groupRules';
import { GROUP_COLORS } from './inputs';

describe('countByDueState', () => {
  it('counts against the given interval', () => {
    const group = buildGroup({ intervalDays: 10 });
    const statuses = [Infinity, 1, 0.5, 0.4].map((dueRatio) =>
      buildPlaceStatus({ dueRatio, group }),
    );

    expect(countByDueState(statuses, 5)).toEqual({ neverVisited: 1, due: 2, notYet: 1 });
  });
});

describe('listMoveTargets', () => {
  const sharedGroup = buildGroup({ id: 'shared', shared: true });
  const privateGroup = buildGroup({ id: 'private' });
  const groups = [buildGroup({ id: 'source' }), sharedGroup, privateGroup];

  it('lists the other groups, private ones first', () => {
    const viewer = { userCode: null, hasPlanAccess: true };

    expect(listMoveTargets(viewer, groups, 'source')).toEqual([privateGroup, sharedGroup]);
  });

  it('omits shared groups without plan access', () => {
    const viewer = { userCode: null, hasPlanAccess: false };

    expect(listMoveTargets(viewer, groups, 'source')).toEqual([privateGroup]);
  });
});

describe('findLeastUsedColor', () => {
  it('returns the first unused color', () => {
    expect(findLeastUsedColor([buildGroup({ color: GROUP_COLORS.blue })])).toBe(GROUP_COLORS.sky);
  });

  it('starts again when every color is used', () => {
    const groups = Object.values(GROUP_COLORS).map((color) => buildGroup({ color }));

    expect(findLeastUsedColor(groups)).toBe(GROUP_COLORS.blue);
  });
});
