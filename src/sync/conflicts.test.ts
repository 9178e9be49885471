import { buildGroup, buildPlace, buildVisit } from '../../test/support/builders';
import { resolveGroup, resolvePlace, resolveVisit } from './conflicts';

const NOTHING_SENT = new Map();

describe.each([
  ['group', buildGroup, resolveGroup],
  ['place', buildPlace, resolvePlace],
  ['visit', buildVisit, resolveVisit],
])('the server’s %s', (_, buildRecord, resolveRecord) => {
  const remote = buildRecord({ updatedAt: 20, isPending: false });
  const newerEdit = { ...remote, updatedAt: 30, deletedAt: 30, isPending: true };

  it('replaces a newer record that is not pending', () => {
    expect(resolveRecord({ ...newerEdit, isPending: false }, remote, NOTHING_SENT)).toEqual(remote);
  });

  it('replaces a pending edit of the same timestamp', () => {
    expect(resolveRecord({ ...newerEdit, updatedAt: 20 }, remote, NOTHING_SENT)).toEqual(remote);
  });

  it('does not replace a newer pending edit', () => {
    expect(resolveRecord(newerEdit, remote, NOTHING_SENT)).toEqual(newerEdit);
  });

  it('replaces the newer edit that it answers', () => {
    const sentVersions = new Map([[newerEdit.id, newerEdit.updatedAt]]);

    expect(resolveRecord(newerEdit, remote, sentVersions)).toEqual(remote);
  });
});

it('marks a group as shared although it has a newer pending edit', () => {
  const local = buildGroup({ name: 'Brunch', updatedAt: 30 });
  const remote = buildGroup({ shared: true, updatedAt: 20, isPending: false });

  expect(resolveGroup(local, remote, NOTHING_SENT)).toMatchObject({ name: 'Brunch', shared: true });
});

describe('a move and a later rename', () => {
  const moved = buildPlace({ groupId: 'private', groupUpdatedAt: 20, updatedAt: 20 });
  const renamed = { ...moved, name: 'New', groupId: 'shared', groupUpdatedAt: 10, updatedAt: 30 };
  const expectedPlace = { name: 'New', groupId: 'private', isPending: true };

  it('both apply when the move is local', () => {
    const remote = { ...renamed, isPending: false };

    expect(resolvePlace(moved, remote, NOTHING_SENT)).toMatchObject(expectedPlace);
  });

  it('both apply when the rename is local', () => {
    const remote = { ...moved, isPending: false };

    expect(resolvePlace(renamed, remote, NOTHING_SENT)).toMatchObject(expectedPlace);
  });
});
