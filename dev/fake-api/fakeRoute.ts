export interface FakeRequest {
  /** The named groups of the route's `path`. */
  pathParams: Record<string, string>;
  query: URLSearchParams;
  body: unknown;
  token: string | undefined;
}

export interface FakeResponse {
  status: number;
  body?: unknown;
}

export interface FakeRoute {
  method: 'get' | 'post' | 'delete';
  path: RegExp;
  handleRequest: (request: FakeRequest) => FakeResponse;
}

/** A route throws this to answer with the server's error body. */
export class FakeHttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message = code,
  ) {
    super(message);
  }
}
