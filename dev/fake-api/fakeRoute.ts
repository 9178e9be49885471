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
