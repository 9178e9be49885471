import { DOMParser, onErrorStopParsing, type Document } from '@xmldom/xmldom';

import { ImportError } from '../ImportError';

const MAX_XML_DEPTH = 40;

const CDATA_OR_COMMENT = /<!\[CDATA\[[\s\S]*?(?:\]\]>|$)|<!--[\s\S]*?(?:-->|$)/g;
const ELEMENT_TAG = /<(?![!?])[^<>"']*(?:(?:"[^<"]*"|'[^<']*')[^<>"']*)*>/g;

/** Runs before parsing, because the time to convert a tree grows with the square of its depth. */
function assertXmlDepth(text: string): void {
  let depth = 0;

  for (const [tag] of text.replace(CDATA_OR_COMMENT, '').matchAll(ELEMENT_TAG)) {
    if (tag.startsWith('</')) {
      depth--;
    } else if (!tag.endsWith('/>')) {
      depth++;
    }

    if (depth > MAX_XML_DEPTH) {
      throw new ImportError({ code: 'tooDeep' }, `XML depth must be at most ${MAX_XML_DEPTH}`);
    }
  }
}

/** xmldom loads no external entity and expands no entity that the file declares. */
export function parseXmlDocument(text: string): Document {
  assertXmlDepth(text);

  try {
    return new DOMParser({ onError: onErrorStopParsing }).parseFromString(text.trim(), 'text/xml');
  } catch (cause) {
    throw new ImportError({ code: 'damaged' }, 'text is not well-formed XML', { cause });
  }
}
