/** Reads a file's visit dates, whose order of day, month and year the file does not state. */
import moment from 'moment';

import { addDays } from '../../domain/calendarDate';
import { foldText } from '../../domain/text';
import { ImportError, type DateOrder, type DateReading } from '../ImportError';

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst', 'yearFirst'];

/** Matched against the result of `normalizeDateText`. */
const UNAMBIGUOUS_FORMATS = [
  'YYYY MM DD',
  'YYYYMMDD',
  'DD MMM YYYY',
  'DD MMMM YYYY',
  'MMM DD YYYY',
  'MMMM DD YYYY',
  'DD MMM YY',
  'MMM DD YY',
];
const FORMATS_BY_ORDER: Record<DateOrder, string[]> = {
  dayFirst: ['DD MM YYYY', 'DD MM YY'],
  monthFirst: ['MM DD YYYY', 'MM DD YY'],
  yearFirst: ['YY MM DD'],
};

const MAX_DATE_LENGTH = 60;
const MIN_YEAR = 1900;
const NO_DATE = /^(?:[-–—?]*|never(?: visited)?|not (?:yet|visited)|no|none|null|nan|#?n\/?a)$/i;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
/** British spreadsheets write `Sept`, which moment does not know. */
const SEPTEMBER_ABBREVIATION = /\bsept\b/;
const TIME_OF_DAY = /[t\s]\d{1,2}:\d{2}.*$/;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th)\b/i;
const SEPARATORS = /[\s,./年月日-]+/g;
const SINGLE_DIGIT = /\b\d\b/g;

/** A date cell without a date format is saved as its count of days from this date. */
const SERIAL_EPOCH = '1899-12-30';
const SERIAL_NUMBER = /^([3-5]\d{4})(?:[.,]\d+)?$/;

function parseWithFormats(text: string, formats: readonly string[]): string | null {
  for (const format of formats) {
    const date = moment.utc(text, format, 'en', true);

    if (date.isValid() && date.year() >= MIN_YEAR) {
      return date.format(moment.HTML5_FMT.DATE);
    }
  }

  return null;
}

function normalizeDateText(text: string): string {
  const serialNumber = SERIAL_NUMBER.exec(text)?.[1];

  return (serialNumber ? addDays(SERIAL_EPOCH, Number(serialNumber)) : foldText(text))
    .slice(0, MAX_DATE_LENGTH)
    .replace(WEEKDAY, '')
    .replace(SEPTEMBER_ABBREVIATION, 'sep')
    .replace(TIME_OF_DAY, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .replace(SEPARATORS, ' ')
    .replace(SINGLE_DIGIT, '0$&')
    .trim();
}

function listReadings(text: string): DateReading[] {
  const dateText = normalizeDateText(text);
  const unambiguousDate = parseWithFormats(dateText, UNAMBIGUOUS_FORMATS);

  return DATE_ORDERS.flatMap((order) => {
    const date = unambiguousDate ?? parseWithFormats(dateText, FORMATS_BY_ORDER[order]);

    return date ? [{ order, date }] : [];
  });
}

/** Add every cell before reading any: one `22/12/2026` settles the order of the whole column. */
export class DateColumn {
  private readonly readingsByText = new Map<string, DateReading[]>();
  private readonly chosenOrder: DateOrder | undefined;
  private possibleOrders = DATE_ORDERS;

  constructor(chosenOrder?: DateOrder) {
    this.chosenOrder = chosenOrder;
  }

  addCell(text: string): void {
    if (NO_DATE.test(text) || this.readingsByText.has(text)) {
      return;
    }

    const readings = listReadings(text);
    this.readingsByText.set(text, readings);

    if (readings.length > 0) {
      this.possibleOrders = this.possibleOrders.filter((order) =>
        readings.some((reading) => reading.order === order),
      );
    }
  }

  /** Returns no date for an empty cell, and null for text that is not a date. */
  readCell(text: string, rowNumber: number): string[] | null {
    if (NO_DATE.test(text)) {
      return [];
    }

    const readings = this.narrowReadings(this.readingsByText.get(text) ?? []);
    const dates = [...new Set(readings.map(({ date }) => date))];

    if (dates.length > 1) {
      throw new ImportError(
        { code: 'ambiguousDate', rowNumber, text, readings },
        `Date "${text}" in row ${rowNumber} can be ${dates.join(' or ')}; pass dateOrder`,
      );
    }

    return dates.length === 1 ? dates : null;
  }

  private narrowReadings(readings: DateReading[]): DateReading[] {
    const consistent = readings.filter(({ order }) => this.possibleOrders.includes(order));
    const candidates = consistent.length > 0 ? consistent : readings;
    const chosen = candidates.filter(({ order }) => order === this.chosenOrder);

    return chosen.length > 0 ? chosen : candidates;
  }
}
