import type { AxiosError } from 'axios';
import { z } from 'zod';

export type ApiErrorKind =
  /** No response: offline, timed out, or the connection was refused. */
  | 'unreachable'
  | 'unauthorized'
  | 'planRequired'
  | 'rateLimited'
  /** Any other 4xx. `code` says why. */
  | 'rejected'
  | 'serverError';

const KINDS_BY_STATUS: Record<number, ApiErrorKind> = {
  401: 'unauthorized',
  402: 'planRequired',
  429: 'rateLimited',
};
const FIRST_SERVER_ERROR_STATUS = 500;

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

function getErrorKind(status: number | undefined): ApiErrorKind {
  if (!status) {
    return 'unreachable';
  }

  return (
    KINDS_BY_STATUS[status] ?? (status < FIRST_SERVER_ERROR_STATUS ? 'rejected' : 'serverError')
  );
}

/** The one error that a failed API call rejects with. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status: number | null;
  /** The stable `code` of the server's error body. */
  readonly code: string | null;

  constructor({ response, message }: AxiosError) {
    const body = errorBodySchema.safeParse(response?.data).data;

    super(body?.message ?? message);
    this.name = 'ApiError';
    this.kind = getErrorKind(response?.status);
    this.status = response?.status ?? null;
    this.code = body?.code ?? null;
  }
}
