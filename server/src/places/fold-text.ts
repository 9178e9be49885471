const APOSTROPHES = /[‘’ʻʼ`´′]/g;
const WORD_SEPARATORS = /[.,:;!?\p{Dash}]/gu;

// Only marks that people omit when typing: accents, Arabic and Hebrew vowel points, and emoji
// variation selectors. The marks of Devanagari, Thai and kana distinguish words, so they stay.
const OPTIONAL_MARKS =
  /[\u0300-\u036f]|[\u064b-\u065f]|[\u05b0-\u05bd]|[\u05c1-\u05c2]|[\ufe00-\ufe0f]/g;

// Chinese, Japanese and Korean words are often too short to hold a trigram. Set apart by spaces,
// each character is a word to pg_trgm, which pads it into trigrams.
const SYLLABIC_CHARACTERS =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/gu;
const TRIGRAM = new RegExp(`[\\p{L}\\p{N}]{3}| ${SYLLABIC_CHARACTERS.source}`, 'u');

/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};

/** Also replaces control characters, because PostgreSQL rejects NUL in text. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Removes case, accents and punctuation. PostgreSQL's lower() would depend on the database's locale. */
export function foldText(text: string): string {
  const foldedText = text
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(/\P{ASCII}/gu, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize('NFC')
    .replace(WORD_SEPARATORS, ' ')
    .replace(SYLLABIC_CHARACTERS, ' $& ');

  return collapseWhitespace(foldedText);
}

/** Tells whether the trigram index can narrow a search for this text. */
export function hasTrigram(foldedText: string): boolean {
  return TRIGRAM.test(foldedText);
}
