import type { ImportReceipt } from './applyImport';
import type { AmbiguousDateProblem, ImportProblem } from './ImportError';
import type { ParsedImport } from './parsedImport';
import type { ImportPlan } from './planImport';

export interface ProgressStage {
  name: 'reading' | 'saving';
  fileName: string;
  fraction: number;
}

export interface FailedStage {
  name: 'failed';
  /** Null when the file picker itself failed. */
  fileName: string | null;
  problem: Exclude<ImportProblem, AmbiguousDateProblem>;
}

export interface DateQuestionStage {
  name: 'dateQuestion';
  fileName: string;
  bytes: Uint8Array;
  problem: AmbiguousDateProblem;
}

export interface PreviewStage {
  name: 'preview';
  fileName: string;
  parsed: ParsedImport;
  /** The user's choice, which `plan` follows once it has been refreshed. */
  targetGroupId: string | null;
  plan: ImportPlan;
}

export interface DoneStage {
  name: 'done';
  fileName: string;
  plan: ImportPlan;
  receipt: ImportReceipt;
}

export type ImportStage =
  { name: 'start' } | ProgressStage | FailedStage | DateQuestionStage | PreviewStage | DoneStage;
