import { z } from 'zod';

const MAX_YEARS_AHEAD = 100;
const MILLISECONDS_PER_YEAR = 365 * 24 * 60 * 60 * 1000;
const MAX_CODE_UNITS_PER_CODE_POINT = 2;
const LONE_SURROGATES = /\p{Surrogate}/gu;
const REPLACEMENT_CHARACTER = '\uFFFD';

/** Lower case only: PostgreSQL would return any other spelling as a different string. */
export const recordIdSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, {
  error: 'must be a lower-case UUID',
});

export const timestampSchema = z.string().meta({ format: 'date-time' });

/**
 * The upper bound moves with the clock. At a fixed bound, a record could never be edited again,
 * because an edit needs a greater timestamp.
 */
function isTimestampInRange(timestamp: Date): boolean {
  const maxTimestamp = Date.now() + MAX_YEARS_AHEAD * MILLISECONDS_PER_YEAR;

  return timestamp.getTime() >= 0 && timestamp.getTime() <= maxTimestamp;
}

export const clientTimestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .refine(isTimestampInRange, `must be between 1970 and ${MAX_YEARS_AHEAD} years from now`);

export const calendarDateSchema = z.iso
  .date()
  .refine((date) => !date.startsWith('0000'), 'year must be at least 1');

/** `maxLength` counts code points. PostgreSQL can store neither NUL nor a lone surrogate. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength * MAX_CODE_UNITS_PER_CODE_POINT, { abort: true })
    .refine((text) => Array.from(text).length <= maxLength && !text.includes('\0'))
    .overwrite((text) => text.replace(LONE_SURROGATES, REPLACEMENT_CHARACTER))
    .meta({ maxLength });
}
