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

export type ImportProblem =
  | AmbiguousDateProblem
  | { code: 'tooLarge' | 'xmlTooLarge'; limitMegabytes: number }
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
        | 'tooManyFiles'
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
