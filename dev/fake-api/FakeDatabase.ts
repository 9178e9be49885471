import type {
  Invitation,
  Membership,
  Session,
  Subscription,
  SyncGroup,
  SyncPlace,
  SyncVisit,
} from '../../src/api/generated';
import { FakeHttpError, type FakeRequest } from './fakeRoute';

export interface FakeUser extends Session {
  /** The provider and its subject. */
  identity: string;
  subscription: Subscription;
}

export interface FakeRecords {
  groups: SyncGroup[];
  places: SyncPlace[];
  visits: SyncVisit[];
}

export function hasPlan(user: FakeUser | undefined): boolean {
  return Date.parse(user?.subscription.currentPeriodEnd ?? '') > Date.now();
}

/** The state that the fake routes share. */
export class FakeDatabase {
  readonly usersByCode = new Map<string, FakeUser>();
  readonly groups = new Map<string, Omit<SyncGroup, 'shared'>>();
  readonly places = new Map<string, SyncPlace>();
  readonly visits = new Map<string, SyncVisit>();
  memberships: Membership[] = [];
  invitations: Invitation[] = [];

  requireUser({ token }: FakeRequest): FakeUser {
    const user = [...this.usersByCode.values()].find((candidate) => candidate.token === token);

    if (!user) {
      throw new FakeHttpError(401, 'unauthorized');
    }

    return user;
  }

  requireSubscriber(request: FakeRequest): FakeUser {
    const user = this.requireUser(request);

    if (!hasPlan(user)) {
      throw new FakeHttpError(402, 'plan_required');
    }

    return user;
  }

  listMembers(groupId: string | undefined): Membership[] {
    return this.memberships.filter((membership) => membership.groupId === groupId);
  }

  getRole(groupId: string | undefined, userCode: string): Membership['role'] | undefined {
    return this.listMembers(groupId).find((member) => member.userCode === userCode)?.role;
  }

  addMember(groupId: string, userCode: string, role: Membership['role']): void {
    this.memberships.push({ groupId, userCode, role, joinedAt: new Date().toISOString() });
  }

  removeMembers(shouldRemove: (membership: Membership) => boolean): void {
    this.memberships = this.memberships.filter((membership) => !shouldRemove(membership));
  }

  listPendingInvitations(): Invitation[] {
    return this.invitations.filter(
      ({ status, expiresAt }) => status === 'pending' && Date.parse(expiresAt) > Date.now(),
    );
  }

  isGroupShared(groupId: string): boolean {
    return (
      this.listMembers(groupId).length > 1 ||
      this.listPendingInvitations().some((invitation) => invitation.groupId === groupId)
    );
  }

  listReadableRecords(userCode: string): FakeRecords {
    return {
      groups: [...this.groups.values()]
        .filter((group) => this.getRole(group.id, userCode))
        .map((group) => ({ ...group, shared: this.isGroupShared(group.id) })),
      places: [...this.places.values()].filter((place) => this.getRole(place.groupId, userCode)),
      visits: [...this.visits.values()].filter((visit) =>
        this.getRole(this.places.get(visit.placeId)?.groupId, userCode),
      ),
    };
  }
}
