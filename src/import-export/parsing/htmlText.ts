import { DOMParser } from '@xmldom/xmldom';

/** A description without one is plain text, in which `<cash only>` is not a tag. */
const CLOSING_OR_VOID_TAG = /<(?:\/[a-z]|(?:br|hr|img|p)\b)/i;
const HIDDEN_ELEMENT = /<(script|style)\b[\s\S]*?(?:<\/\1>|$)/gi;
const LINE_BREAK_TAG = /<(?:br|\/p|\/div|\/li|\/tr|\/h\d)\b[^<>]*>/gi;
const CELL_END_TAG = /<\/t[dh]>/gi;
const OTHER_TAG = /<\/?[a-z][a-z0-9]*(?:\s[^<>]*)?\/?>/gi;

function decodeEntities(text: string): string {
  if (!text.includes('&')) {
    return text;
  }

  // A bare ampersand is reported as an error, and stays in the text as it does in a browser.
  const parser = new DOMParser({ onError: () => undefined });
  const document = parser.parseFromString(`<p>${text.replaceAll('<', '&lt;')}</p>`, 'text/html');

  return document.documentElement?.textContent ?? text;
}

/** Tags are removed by pattern, because xmldom refuses the unbalanced HTML that descriptions hold. */
export function convertHtmlToText(html: string): string {
  if (!CLOSING_OR_VOID_TAG.test(html)) {
    return decodeEntities(html);
  }

  const text = html
    .replace(HIDDEN_ELEMENT, '')
    .replace(LINE_BREAK_TAG, '\n')
    .replace(CELL_END_TAG, ' ')
    .replace(OTHER_TAG, '');

  return decodeEntities(text)
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .join('\n');
}
