import { createStore } from 'zustand/vanilla';

import { toCalendarDate } from '../domain/calendarDate';
import type { FileService, PickedFile } from '../services/FileService';
import type { AppStore } from '../store/appState';
import { applyImport } from './applyImport';
import type { DateOrder } from './ImportError';
import type { DoneStage, ImportStage } from './importStage';
import type { ParsedImport, SkippedRow } from './parsedImport';
import { planImport, type ImportPlan } from './planImport';
import { splitProgress, yieldToEventLoop, type ProgressListener } from './progress';
import { readPickedFile } from './readPickedFile';
import { undoImport } from './undoImport';

const PLANNING_PROGRESS_SHARE = 0.2;

export interface ImportSessionState {
  stage: ImportStage;
  /** The import that can still be undone. */
  lastImport: DoneStage | null;
  /** The skipped row that the user is looking up in Search. */
  searchedRow: SkippedRow | null;
}

/** The stages of an import. The session outlives its screen, which closes when Search opens. */
export class ImportSession {
  readonly state = createStore<ImportSessionState>(() => ({
    stage: { name: 'start' },
    lastImport: null,
    searchedRow: null,
  }));

  private readonly store: AppStore;
  private currentTaskId = 0;
  private isPicking = false;

  constructor(store: AppStore) {
    this.store = store;
  }

  async chooseFile(files: FileService): Promise<void> {
    if (this.isPicking) {
      return;
    }

    this.isPicking = true;
    const file = await files.pickFile().catch(() => {
      this.setStage({ name: 'failed', fileName: null, problem: { code: 'readFailed' } });
    });
    this.isPicking = false;

    if (file) {
      await this.readFile(file);
    }
  }

  async chooseDateOrder(dateOrder: DateOrder): Promise<void> {
    const { stage } = this.state.getState();

    if (stage.name === 'dateQuestion') {
      const { fileName, bytes } = stage;
      const file = { name: fileName, byteCount: bytes.length, readBytes: async () => bytes };

      await this.readFile(file, dateOrder);
    }
  }

  async chooseTargetGroup(targetGroupId: string | null): Promise<void> {
    const { stage } = this.state.getState();

    if (stage.name === 'preview') {
      this.setStage({ ...stage, targetGroupId });
      await this.refreshPreview();
    }
  }

  /** Plans again, against the records that are saved now. */
  async refreshPreview(): Promise<void> {
    const { stage } = this.state.getState();

    if (stage.name !== 'preview') {
      return;
    }

    await this.runTask(
      () => stage,
      async (onProgress) => {
        const plan = await this.createPlan(stage.parsed, stage.targetGroupId, onProgress);

        return { ...stage, targetGroupId: plan.targetGroupId, plan };
      },
    );
  }

  /** Rejects with an ActionError, and returns to the preview, when the rules refuse the import. */
  async confirmImport(): Promise<void> {
    const { stage } = this.state.getState();

    if (stage.name !== 'preview') {
      return;
    }

    const { fileName, parsed, targetGroupId } = stage;

    await this.runTask(
      (fraction) => ({ name: 'saving', fileName, fraction }),
      async (onProgress) => {
        const [onPlanProgress, onApplyProgress] = splitProgress(
          onProgress,
          PLANNING_PROGRESS_SHARE,
        );
        const plan = await this.createPlan(parsed, targetGroupId, onPlanProgress);
        const receipt = await applyImport(this.store, plan, onApplyProgress);
        const lastImport: DoneStage = { name: 'done', fileName, plan, receipt };
        this.state.setState({ lastImport });

        return lastImport;
      },
    );
  }

  showLastImport(): void {
    this.state.setState(({ lastImport, stage }) => ({ stage: lastImport ?? stage }));
  }

  undoLastImport(): { keptPlaceCount: number } | null {
    const { lastImport } = this.state.getState();
    const result = lastImport && undoImport(this.store, lastImport.receipt);

    this.state.setState({ lastImport: null });
    this.resetStage();

    return result;
  }

  /** Also stops a running task, before it changes anything. */
  resetStage(): void {
    this.currentTaskId++;
    this.setStage({ name: 'start' });
  }

  setSearchedRow(searchedRow: SkippedRow | null): void {
    this.state.setState({ searchedRow });
  }

  private setStage(stage: ImportStage): void {
    this.state.setState({ stage });
  }

  private createPlan(
    parsed: ParsedImport,
    targetGroupId: string | null,
    onProgress: ProgressListener,
  ): Promise<ImportPlan> {
    const today = toCalendarDate(this.store.getNow());

    return planImport(this.store.getState(), parsed, { today, targetGroupId, onProgress });
  }

  private readFile(file: PickedFile, dateOrder?: DateOrder): Promise<void> {
    const fileName = file.name;

    return this.runTask(
      (fraction) => ({ name: 'reading', fileName, fraction }),
      async (onProgress) => {
        const [onParseProgress, onPlanProgress] = splitProgress(
          onProgress,
          1 - PLANNING_PROGRESS_SHARE,
        );
        const result = await readPickedFile(file, dateOrder, onParseProgress);

        if ('problem' in result) {
          return result;
        }

        const plan = await this.createPlan(result, null, onPlanProgress);

        return { name: 'preview', fileName, parsed: result, targetGroupId: null, plan };
      },
    );
  }

  /** Runs `task` in place of any earlier one, and then shows the stage that it returns. */
  private async runTask(
    getProgressStage: (fraction: number) => ImportStage,
    task: (onProgress: ProgressListener) => Promise<ImportStage>,
  ): Promise<void> {
    const taskId = ++this.currentTaskId;
    const previousStage = this.state.getState().stage;

    const assertNotCanceled = (): void => {
      if (taskId !== this.currentTaskId) {
        throw new Error(`Import task ${taskId} was canceled`);
      }
    };

    const onProgress = async (fraction: number): Promise<void> => {
      assertNotCanceled();
      this.setStage(getProgressStage(fraction));
      await yieldToEventLoop();
      assertNotCanceled();
    };

    try {
      await onProgress(0);
      const nextStage = await task(onProgress);
      assertNotCanceled();
      this.setStage(nextStage);
    } catch (error) {
      if (taskId === this.currentTaskId) {
        this.setStage(previousStage);
        throw error;
      }
    }
  }
}
