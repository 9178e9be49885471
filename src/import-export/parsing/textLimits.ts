/** Fits imported text within the app's limits. */
import {
  MAX_ADDRESS_LENGTH,
  MAX_GROUP_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PLACE_NAME_LENGTH,
} from '../../domain/inputs';
import { cleanText } from '../../domain/text';
import { common } from '../../i18n/locales/en/common';
import type { ImportedPlace } from '../parsedImport';
import { joinParagraphs, type SourceRow } from './sourceRow';

const MAX_UNITS_PER_CODE_POINT = 2;

/** `maxLength` counts code points. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }

  const characters = Array.from(text.slice(0, (maxLength + 1) * MAX_UNITS_PER_CODE_POINT));
  const start = characters.slice(0, maxLength - 1).join('');

  return characters.length <= maxLength ? text : `${start.trimEnd()}…`;
}

export function toGroupName(text: string): string {
  return shortenText(cleanText(text) || common.groupNames.default, MAX_GROUP_NAME_LENGTH);
}

export function shortenPlaceTexts(
  fullName: string,
  row: SourceRow,
): Pick<ImportedPlace, 'name' | 'address' | 'note' | 'shortenedText'> {
  const name = shortenText(fullName, MAX_PLACE_NAME_LENGTH);
  const isNameShortened = name !== fullName;

  const fullAddress = cleanText(row.address ?? '');
  const fullNote = joinParagraphs([isNameShortened ? fullName : null, cleanText(row.note ?? '')]);
  const address = shortenText(fullAddress, MAX_ADDRESS_LENGTH);
  const note = shortenText(fullNote, MAX_NOTE_LENGTH);
  const texts = { name, address: address || null, note: note || null };

  if (address !== fullAddress || note !== fullNote) {
    return { ...texts, shortenedText: 'details' };
  }

  return { ...texts, shortenedText: isNameShortened ? 'name' : null };
}
