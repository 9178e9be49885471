import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

/** Returns the driver's error. Drizzle's wrapper lists the query parameters, so never log it. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns PostgreSQL's five-character error code, or undefined for any other error. */
export function getSqlState(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);

  return cause instanceof DatabaseError ? cause.code : undefined;
}
