import type { ApiClient } from '../api/createApiClient';
import type { AppStore } from '../store/appState';
import { updateWithDraft, type Draft } from './draft';
import type { GroupNames } from './groupNames';

/** Reported only for a transfer of several pages. The server does not tell the size of a download. */
export type SyncProgress =
  | { direction: 'upload'; recordCount: number; totalCount: number }
  | { direction: 'download'; recordCount: number };

/** What a run did that the user must be told. */
export interface SyncReport {
  /** Edits that the server rejected and replaced with its stored record. */
  revertedCount: number;
  /** Records that the server rejected and does not have. They stay on the phone, pending. */
  refusedCount: number;
  copiedPlaceCount: number;
  revokedGroupNames: string[];
}

/** What the steps of one sync share. */
export interface SyncRun {
  store: AppStore;
  client: ApiClient;
  groupNames: GroupNames;
  /** Aborted on a sign-out or a change of account. */
  signal: AbortSignal;
  pushBatchSize: number;
  /** By record ID, the `updatedAt` value that the server refused. The run does not send it again. */
  refusedVersions: Map<string, number>;
  report: SyncReport;
  onProgress: (progress: SyncProgress) => void;
}

export function assertRunActive({ signal }: SyncRun): void {
  if (signal.aborted) {
    throw new Error('The sync run was aborted because the session or the data owner changed');
  }
}

/** Every state change of a run passes here, so that none reaches the records of another account. */
export function commitToStore(run: SyncRun, editDraft: (draft: Draft) => void): void {
  assertRunActive(run);
  updateWithDraft(run.store, editDraft);
}
