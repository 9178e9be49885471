import { createStore } from 'zustand/vanilla';

import { ApiError } from '../api/ApiError';
import { countPendingChanges } from './pendingRecords';
import { runSync } from './runSync';
import type { SyncProgress, SyncReport, SyncRun } from './syncRun';
import { isAccountLinked, linkAccount, selectCanSync } from './syncSetup';

const MAX_PUSH_BATCH_SIZE = 500;
const MIN_PUSH_BATCH_SIZE = 50;

export interface SyncActivity {
  state: 'idle' | 'syncing' | 'failed';
  progress: SyncProgress | null;
  /** The number of failed runs since the last successful one. */
  failureCount: number;
}

export interface SyncEngineOptions extends Pick<SyncRun, 'store' | 'client' | 'groupNames'> {
  /** Called after each run, also a failed one. */
  onReport?: (report: SyncReport) => void;
  onError?: (error: unknown) => void;
}

const IDLE_ACTIVITY: SyncActivity = { state: 'idle', progress: null, failureCount: 0 };

/** Runs one sync at a time. */
export class SyncEngine {
  readonly activity = createStore<SyncActivity>(() => IDLE_ACTIVITY);

  private lastRun: Promise<boolean> = Promise.resolve(true);
  private isLastRunQueued = false;
  private refusedCount = 0;
  private pushBatchSize = MAX_PUSH_BATCH_SIZE;

  constructor(private readonly options: SyncEngineOptions) {}

  /** Resolves to whether a run that started after this call succeeded. It never rejects. */
  syncNow(): Promise<boolean> {
    if (!this.isLastRunQueued) {
      this.isLastRunQueued = true;
      this.lastRun = this.lastRun.then(() => {
        this.isLastRunQueued = false;

        return this.attemptRun();
      });
    }

    return this.lastRun;
  }

  private async attemptRun(): Promise<boolean> {
    const { store, onReport } = this.options;

    if (!selectCanSync(store.getState(), store.getNow())) {
      return false;
    }

    // No choice is waiting, so the account is either linked or the phone has nothing to ask about.
    linkAccount(store, 'upload');

    const controller = new AbortController();
    const run = this.createRun(controller.signal);
    const unsubscribe = store.subscribe((state) => {
      if (state.session.status !== 'signedIn' || !isAccountLinked(state)) {
        controller.abort();
      }
    });

    try {
      this.activity.setState({ state: 'syncing' });
      await runSync(run);
      this.handleSuccess(run);

      return true;
    } catch (error) {
      this.handleFailure(run, error);

      return false;
    } finally {
      unsubscribe();
      onReport?.(run.report);
    }
  }

  private createRun(signal: AbortSignal): SyncRun {
    const { store, client, groupNames } = this.options;

    return {
      store,
      client,
      groupNames,
      signal,
      pushBatchSize: this.pushBatchSize,
      refusedVersions: new Map(),
      report: { revertedCount: 0, refusedCount: 0, copiedPlaceCount: 0, revokedGroupNames: [] },
      onProgress: (progress) => this.activity.setState({ progress }),
    };
  }

  private handleSuccess({ store, report }: SyncRun): void {
    // What is still pending was refused. Each run sends it again, but the user is told only once.
    const refusedCount = countPendingChanges(store.getState());
    report.refusedCount = Math.max(0, refusedCount - this.refusedCount);
    this.refusedCount = refusedCount;

    this.pushBatchSize = MAX_PUSH_BATCH_SIZE;
    this.activity.setState(IDLE_ACTIVITY);
  }

  private handleFailure(run: SyncRun, error: unknown): void {
    if (run.signal.aborted) {
      this.activity.setState(IDLE_ACTIVITY);

      return;
    }

    // On a slow connection, a full batch would run into the timeout on every retry.
    if (error instanceof ApiError && error.kind === 'unreachable') {
      this.pushBatchSize = Math.max(MIN_PUSH_BATCH_SIZE, Math.floor(this.pushBatchSize / 2));
    }

    const failureCount = this.activity.getState().failureCount + 1;
    this.activity.setState({ state: 'failed', progress: null, failureCount });
    this.options.onError?.(error);
  }
}
