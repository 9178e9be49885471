import { BadRequestException, UnsupportedMediaTypeException } from '@nestjs/common';
import { json, type RequestHandler } from 'express';

/** Fits a sync push of 500 records of the largest size. */
export const MAX_BODY_BYTES = 16 * 1024 * 1024;
export const MAX_NESTING_DEPTH = 16;

export function createJsonBodyParser(): RequestHandler {
  return json({
    limit: MAX_BODY_BYTES,
    inflate: false,
    verify: (_request, _response, body, encoding) => {
      if (encoding !== 'utf-8') {
        throw new UnsupportedMediaTypeException(`charset must be utf-8, received ${encoding}`);
      }

      checkNestingDepth(body.toString());
    },
  });
}

/** Runs before JSON.parse, which blocks the event loop for seconds on megabytes of brackets. */
function checkNestingDepth(body: string): void {
  let depth = 0;
  let isInString = false;

  for (let index = 0; index < body.length; index++) {
    const character = body[index];

    if (character === '\\') {
      index++;
    } else if (character === '"') {
      isInString = !isInString;
    } else if (!isInString && (character === '[' || character === '{')) {
      depth++;
    } else if (!isInString && (character === ']' || character === '}')) {
      depth--;
    }

    if (depth > MAX_NESTING_DEPTH) {
      throw new BadRequestException(`body must be nested at most ${MAX_NESTING_DEPTH} levels deep`);
    }
  }
}
