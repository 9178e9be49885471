import type { PickedFile } from '../services/FileService';
import { ImportError, type DateOrder, type ImportProblem } from './ImportError';
import type { DateQuestionStage, FailedStage } from './importStage';
import type { ParsedImport } from './parsedImport';
import { parseImportFile } from './parseImportFile';
import type { ProgressListener } from './progress';
import { assertFileSize } from './sizeLimits';

/** Returns the file's contents, or the stage that tells the user why they cannot be read. */
export async function readPickedFile(
  file: PickedFile,
  dateOrder: DateOrder | undefined,
  onProgress: ProgressListener,
): Promise<ParsedImport | FailedStage | DateQuestionStage> {
  const fileName = file.name;
  let bytes: Uint8Array = new Uint8Array();

  try {
    assertFileSize(fileName, file.byteCount);
    bytes = await file.readBytes();

    return await parseImportFile(fileName, bytes, { dateOrder, onProgress });
  } catch (error) {
    const problem: ImportProblem =
      error instanceof ImportError ? error.problem : { code: 'readFailed' };

    return problem.code === 'ambiguousDate'
      ? { name: 'dateQuestion', fileName, bytes, problem }
      : { name: 'failed', fileName, problem };
  }
}
