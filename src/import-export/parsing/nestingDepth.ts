/** These checks run before parsing, because deep nesting multiplies a parser's time and memory. */
import { ImportError } from '../ImportError';

const MAX_DEPTH = 40;

/** togeojson searches an element once for each of its ancestors. */
const MAX_XML_DEPTH_SUM = 4_000_000;

const CDATA_OR_COMMENT = /<!\[CDATA\[[\s\S]*?(?:\]\]>|$)|<!--[\s\S]*?(?:-->|$)/g;
const ELEMENT_TAG = /<(?![!?])[^<>"']*(?:(?:"[^<"]*"|'[^<']*')[^<>"']*)*>/g;
const JSON_STRING = /"[^"\\]*(?:\\.[^"\\]*)*"?/g;
const JSON_BRACKET = /[[\]{}]/g;

function assertAtMost(name: string, value: number, limit: number): void {
  if (value > limit) {
    throw new ImportError(
      { code: 'tooDeep' },
      `${name} must be at most ${limit}, received ${value}`,
    );
  }
}

export function assertXmlDepth(text: string): void {
  let depth = 0;
  let depthSum = 0;

  for (const [tag] of text.replace(CDATA_OR_COMMENT, '').matchAll(ELEMENT_TAG)) {
    if (tag.startsWith('</')) {
      depth--;
    } else {
      depthSum += depth;
      depth += tag.endsWith('/>') ? 0 : 1;
    }

    assertAtMost('depth', depth, MAX_DEPTH);
    assertAtMost('depthSum', depthSum, MAX_XML_DEPTH_SUM);
  }
}

export function assertJsonDepth(text: string): void {
  let depth = 0;

  for (const [bracket] of text.replace(JSON_STRING, '').matchAll(JSON_BRACKET)) {
    depth += bracket === '[' || bracket === '{' ? 1 : -1;
    assertAtMost('depth', depth, MAX_DEPTH);
  }
}
