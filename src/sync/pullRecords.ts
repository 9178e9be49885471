import { pullChanges, type RecordType, type RevokedRecord } from '../api/generated';
import { applyGroups, applyPlaces, applyVisits } from './applyRecords';
import { ensureLiveGroup } from './defaultGroup';
import type { Draft } from './draft';
import { PageBuffer } from './PageBuffer';
import {
  removeEmptyRevokedGroups,
  revokePlace,
  revokeVisits,
  setGroupRevoked,
} from './revocations';
import { assertRunActive, commitToStore, type SyncRun } from './syncRun';
import { decodeBatch, listRecords, type RecordBatch } from './wireFormat';

interface PulledPage extends RecordBatch {
  revokedRecords: RevokedRecord[];
  cursor: string | null;
  hasMore: boolean;
}

function getRevokedIds(page: PulledPage, recordType: RecordType): string[] {
  return page.revokedRecords.filter(({ type }) => type === recordType).map(({ id }) => id);
}

function revokeGroup(run: SyncRun, draft: Draft, groupId: string): void {
  const group = draft.groups.get(groupId);
  setGroupRevoked(draft, groupId, true);

  if (group) {
    run.report.revokedGroupNames.push(group.name);
  }
}

function applyPage(run: SyncRun, draft: Draft, page: PulledPage): void {
  applyGroups(draft, page.groups);
  getRevokedIds(page, 'group').forEach((groupId) => revokeGroup(run, draft, groupId));

  // Copies come first, so that another device's edit or deletion of the same copy replaces them.
  for (const placeId of getRevokedIds(page, 'place')) {
    if (revokePlace(draft, placeId, run.groupNames)) {
      run.report.copiedPlaceCount++;
    }
  }

  applyPlaces(draft, page.places);
  applyVisits(draft, page.visits);
  draft.sync = { ...draft.sync, cursor: page.cursor };

  if (!page.hasMore) {
    removeEmptyRevokedGroups(draft);
    ensureLiveGroup(draft, run.groupNames);
  }
}

function applyPages(run: SyncRun, draft: Draft, pages: PulledPage[]): void {
  const revokedVisitIds = new Set<string>();

  for (const page of pages) {
    applyPage(run, draft, page);
    getRevokedIds(page, 'visit').forEach((visitId) => revokedVisitIds.add(visitId));
    page.visits.forEach(({ id }) => revokedVisitIds.delete(id));
  }

  revokeVisits(draft, revokedVisitIds);
}

async function fetchPage(run: SyncRun, since: string | null): Promise<PulledPage> {
  assertRunActive(run);
  const { client, signal } = run;
  const { data } = await pullChanges({ client, signal, query: { since: since ?? undefined } });

  return { ...data, ...decodeBatch(data) };
}

/** Pulls to the end of the feed. The pages that arrived before a failure are kept. */
export async function pullRecords(run: SyncRun): Promise<void> {
  const buffer = new PageBuffer<PulledPage>((pages) =>
    commitToStore(run, (draft) => applyPages(run, draft, pages)),
  );
  let recordCount = 0;

  try {
    let page = await fetchPage(run, run.store.getState().sync.cursor);
    buffer.addPage(page);

    while (page.hasMore) {
      recordCount += listRecords(page).length + page.revokedRecords.length;
      run.onProgress({ direction: 'download', recordCount });

      page = await fetchPage(run, page.cursor);
      buffer.addPage(page);
    }
  } finally {
    buffer.flushPages();
  }
}
