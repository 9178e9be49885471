const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const NON_ASCII_CHARACTER = /[^\n -~]/;

/** Letters and quotes that Unicode decomposition leaves unchanged. */
const ASCII_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '’': "'",
  '‘': "'",
};
const REPLACEABLE_CHARACTERS = new RegExp(`[${Object.keys(ASCII_EQUIVALENTS).join('')}]`, 'g');

// Hermes builds a new collator for each localeCompare call, which makes a long sort take seconds.
const collator = new Intl.Collator(undefined, { numeric: true });

/** Counts code points, as the server does, so that an emoji is not counted twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Trims `text` and removes NUL characters, which PostgreSQL cannot store. */
export function cleanText(text: string): string {
  return text.replaceAll('\0', '').trim();
}

/** Removes differences of case and accents, for matching. */
export function foldText(text: string): string {
  // On Android, normalize is a slow native call.
  if (!NON_ASCII_CHARACTER.test(text)) {
    return text.toLowerCase();
  }

  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(REPLACEABLE_CHARACTERS, (character) => ASCII_EQUIVALENTS[character] ?? character);
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

export function compareText(first: string, second: string): number {
  return collator.compare(first, second);
}
