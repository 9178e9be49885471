export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export interface DateReading {
  order: DateOrder;
  date: string;
}

export interface AmbiguousDateProblem {
  code: 'ambiguousDate';
  rowNumber: number;
  text: string;
  readings: DateReading[];
}

export type CountLimitCode = 'tooManyFiles' | 'tooManyGroups' | 'tooManyRows';

export type ImportProblem =
  | AmbiguousDateProblem
  /** `limit` is in megabytes for a size, and a count otherwise. */
  | { code: 'tooLarge' | 'xmlTooLarge' | CountLimitCode; limit: number }
  | { code: 'unbalancedQuote'; rowNumber: number }
  | {
      code:
        | 'damaged'
        | 'missingColumns'
        | 'nestedArchive'
        | 'networkLink'
        | 'newerVersion'
        | 'noPlaces'
        | 'notUtf8'
        | 'readFailed'
        | 'tooDeep'
        | 'unsupportedFormat';
    };

/** A file that cannot be imported. `problem` selects the message that the user sees. */
export class ImportError extends Error {
  readonly problem: ImportProblem;

  constructor(problem: ImportProblem, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ImportError';
    this.problem = problem;
  }
}
