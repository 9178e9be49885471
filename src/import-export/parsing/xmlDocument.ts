import { DOMParser, onErrorStopParsing, type Document } from '@xmldom/xmldom';

import { ImportError } from '../ImportError';
import { assertXmlDepth } from './nestingDepth';

/** Some KML files use these prefixes without declaring them. */
const IMPLICIT_NAMESPACES = {
  atom: 'http://www.w3.org/2005/Atom',
  gx: 'http://www.google.com/kml/ext/2.2',
  xsi: 'http://www.w3.org/2001/XMLSchema-instance',
};

/** xmldom loads no external entity and expands no entity that the file declares. */
export function parseXmlDocument(text: string): Document {
  assertXmlDepth(text);

  const parser = new DOMParser({ onError: onErrorStopParsing, xmlns: IMPLICIT_NAMESPACES });

  try {
    return parser.parseFromString(text.trim(), 'text/xml');
  } catch (cause) {
    throw new ImportError({ code: 'damaged' }, 'text is not well-formed XML', { cause });
  }
}
