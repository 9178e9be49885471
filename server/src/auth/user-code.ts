import { randomInt } from 'node:crypto';

import { z } from 'zod';

const USER_CODE_LENGTH = 8;
/** Omits I and O, which people mistype as 1 and 0. */
const USER_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export const userCodeSchema = z
  .string()
  .regex(/^[A-Z2-9]{8}$/, 'must be 8 characters from A-Z and 2-9');

export function generateUserCode(): string {
  const characters = Array.from(
    { length: USER_CODE_LENGTH },
    () => USER_CODE_ALPHABET[randomInt(USER_CODE_ALPHABET.length)],
  );

  return characters.join('');
}
