/** Decides between a local record and the server's. The server's wins a tie, as it does on a push. */
import type { Group, Place, SyncedRecord, Visit } from '../domain/records';

/** By record ID, the `updatedAt` value that a push sent. */
export type SentVersions = ReadonlyMap<string, number>;

export function hasUnsentEdit(record: SyncedRecord, sentVersions: SentVersions): boolean {
  return record.isPending && sentVersions.get(record.id) !== record.updatedAt;
}

function hasNewerEdit(local: SyncedRecord, remote: SyncedRecord, sent: SentVersions): boolean {
  return hasUnsentEdit(local, sent) && local.updatedAt > remote.updatedAt;
}

export function resolveGroup(local: Group | undefined, remote: Group, sent: SentVersions): Group {
  return local && hasNewerEdit(local, remote, sent)
    ? { ...local, ownerCode: remote.ownerCode, shared: remote.shared }
    : remote;
}

export function resolveVisit(local: Visit | undefined, remote: Visit, sent: SentVersions): Visit {
  return local && hasNewerEdit(local, remote, sent)
    ? { ...local, createdBy: remote.createdBy }
    : remote;
}

/** `groupId` is resolved apart from the other fields, so that a rename cannot undo a move. */
export function resolvePlace(local: Place | undefined, remote: Place, sent: SentVersions): Place {
  if (!local || !hasUnsentEdit(local, sent)) {
    return remote;
  }

  const latestEdit = local.updatedAt > remote.updatedAt ? local : remote;
  const latestMove = local.groupUpdatedAt > remote.groupUpdatedAt ? local : remote;

  return {
    ...latestEdit,
    groupId: latestMove.groupId,
    groupUpdatedAt: latestMove.groupUpdatedAt,
    createdBy: remote.createdBy,
    isPending: latestEdit === local || latestMove === local,
  };
}
