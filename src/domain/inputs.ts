/** The rules for what a user may enter, shared by the forms, the store's actions and file import. */
import { z } from 'zod';

import { coordinatesSchema } from './geo';
import { cleanText, countCharacters } from './text';

export const MAX_PLACE_NAME_LENGTH = 80;
export const MAX_GROUP_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_ADDRESS_LENGTH = 300;
const MAX_PROVIDER_ID_LENGTH = 100;
const MAX_HOURS_JSON_LENGTH = 2000;
const MIN_INTERVAL_DAYS = 1;
const MAX_INTERVAL_DAYS = 365;
export const DEFAULT_INTERVAL_DAYS = 14;

/** Blues, purples, pinks and browns only, so that a tag never reads as a due color. */
export const GROUP_COLORS = {
  blue: '#3B7DD8',
  sky: '#3FA7D6',
  indigo: '#5B5FD6',
  purple: '#9B6BD3',
  pink: '#DB679F',
  plum: '#A0487F',
  brown: '#A9744A',
  slate: '#6B7F94',
} as const;

/** The schemas below report these codes as their issue messages; forms translate them. */
export const INPUT_ERROR_CODES = [
  'nameRequired',
  'placeNameTooLong',
  'groupNameTooLong',
  'noteTooLong',
  'groupRequired',
  'intervalOutOfRange',
] as const;

export type InputErrorCode = (typeof INPUT_ERROR_CODES)[number];

function createTextSchema(maxLength: number, errorCode?: InputErrorCode): z.ZodString {
  return z
    .string()
    .overwrite(cleanText)
    .refine(
      (text) => countCharacters(text) <= maxLength,
      errorCode ?? `Length must be at most ${maxLength} characters`,
    );
}

export const placeInputSchema = coordinatesSchema.extend({
  name: createTextSchema(MAX_PLACE_NAME_LENGTH, 'placeNameTooLong').min(1, 'nameRequired'),
  groupId: z.string().min(1, 'groupRequired'),
  note: createTextSchema(MAX_NOTE_LENGTH, 'noteTooLong')
    .nullable()
    .transform((note) => note || null),
  address: createTextSchema(MAX_ADDRESS_LENGTH).nullable(),
  providerId: createTextSchema(MAX_PROVIDER_ID_LENGTH).nullable(),
  hoursJson: createTextSchema(MAX_HOURS_JSON_LENGTH).nullable(),
});

export const groupInputSchema = z.object({
  name: createTextSchema(MAX_GROUP_NAME_LENGTH, 'groupNameTooLong').min(1, 'nameRequired'),
  intervalDays: z
    .int('intervalOutOfRange')
    .min(MIN_INTERVAL_DAYS, 'intervalOutOfRange')
    .max(MAX_INTERVAL_DAYS, 'intervalOutOfRange'),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
});

export type PlaceInput = z.infer<typeof placeInputSchema>;
export type GroupInput = z.infer<typeof groupInputSchema>;
