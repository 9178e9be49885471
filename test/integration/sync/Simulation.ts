import type { ApiUser } from '../../../dev/ApiUser';
import type { Place } from '../../../src/domain/records';
import type { ApiConnection } from '../../../src/services/Services';
import { setUpSharedGroup } from '../../support/setUpSharedGroup';
import { syncInOrder, type SyncDevice } from '../../support/SyncDevice';

export interface Actor {
  device: SyncDevice;
  user: ApiUser;
  otherUser: ApiUser;
}

interface RecordedVisit {
  userCode: string;
  lat: number;
}

/**
 * Two users on three devices, and a log of what they meant to do. A private copy has a new ID, so
 * a place is identified by its unique latitude, and a visit by its unique date.
 */
export class Simulation {
  readonly expectedVisitsByDate = new Map<string, RecordedVisit>();
  readonly deletedLatitudes = new Set<number>();
  readonly laterSharedGroupIds = new Set<string>();
  private readonly placements = new Set<string>();
  private lastSerialNumber = 0;

  private constructor(readonly actors: Actor[]) {}

  /** Each user starts with a private group, and with one group shared with the other. */
  static async create(connection: ApiConnection) {
    const { owner, member, ownerUser, memberUser, place, installOwnerDevice } =
      await setUpSharedGroup(connection);
    const group = member.addGroup('Dinner');
    const secondPlace = member.addPlace('Horno Sur', { groupId: group.id, lat: 0 });
    await member.sync();
    await memberUser.addMember(group.id, ownerUser);
    await syncInOrder(owner, member);

    const simulation = new Simulation([
      { device: owner, user: ownerUser, otherUser: memberUser },
      { device: await installOwnerDevice(), user: ownerUser, otherUser: memberUser },
      { device: member, user: memberUser, otherUser: ownerUser },
    ]);
    simulation.recordPlacement(place);
    simulation.recordPlacement(secondPlace);

    return simulation;
  }

  getSerialNumber() {
    return ++this.lastSerialNumber;
  }

  /** Logs that a user chose this group for this place. */
  recordPlacement({ id, lat, groupId }: Place) {
    this.placements.add(`${id}:${groupId}`).add(`${lat}:${groupId}`);
  }

  /** A group that was private for a time may hold a private copy of a place that was put there. */
  hasPlacement({ id, lat, groupId }: Place) {
    return this.placements.has(`${this.laterSharedGroupIds.has(groupId) ? lat : id}:${groupId}`);
  }
}
