import { DOMParser, onErrorStopParsing, type Document } from '@xmldom/xmldom';

import { ImportError } from '../ImportError';
import { assertXmlDepth } from './nestingDepth';

/** xmldom loads no external entity and expands no entity that the file declares. */
export function parseXmlDocument(text: string): Document {
  assertXmlDepth(text);

  try {
    return new DOMParser({ onError: onErrorStopParsing }).parseFromString(text.trim(), 'text/xml');
  } catch (cause) {
    throw new ImportError({ code: 'damaged' }, 'text is not well-formed XML', { cause });
  }
}
