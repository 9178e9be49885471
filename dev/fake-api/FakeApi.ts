import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { ApiConnection } from '../../src/services/Services';
import { createAccountRoutes } from './accountRoutes';
import { FakeDatabase } from './FakeDatabase';
import { FakeFeeds } from './FakeFeeds';
import { FakeHttpError, type FakeResponse, type FakeRoute } from './fakeRoute';
import { createInvitationRoutes } from './invitationRoutes';
import { createMemberRoutes } from './memberRoutes';
import { placeRoutes } from './placeRoutes';
import { createSyncRoutes } from './syncRoutes';

const BASE_URL = 'http://fake-api.invalid';

function waitForAbort(config: InternalAxiosRequestConfig): Promise<void> {
  return new Promise((resolve) => config.signal?.addEventListener?.('abort', () => resolve()));
}

/** An in-memory fake of the server's routes, connected as an axios adapter. */
export class FakeApi {
  /** `slow` never answers, so that requests run into the timeout. */
  availability: 'online' | 'offline' | 'slow' = 'online';
  /** One `METHOD /path?query` item per request sent. */
  readonly requestLog: string[] = [];

  readonly database = new FakeDatabase();

  private readonly feeds = new FakeFeeds(this.database);
  private routes: FakeRoute[] = [
    ...placeRoutes,
    ...createAccountRoutes(this.database),
    ...createSyncRoutes(this.database, this.feeds),
    ...createInvitationRoutes(this.database),
    ...createMemberRoutes(this.database),
  ];

  /** Answers the matching requests with an error, until the returned function is called. */
  failRoute(method: FakeRoute['method'], path: RegExp, status: number, code: string): () => void {
    const response = { status, body: { code, message: code } };
    const failingRoute: FakeRoute = { method, path, handleRequest: () => response };
    this.routes = [failingRoute, ...this.routes];

    return () => {
      this.routes = this.routes.filter((route) => route !== failingRoute);
    };
  }

  /** Every token issued so far gets a 401. */
  expireSessions(): void {
    for (const user of this.database.usersByCode.values()) {
      user.token = `${user.token}-renewed`;
    }
  }

  createConnection(): ApiConnection {
    const adapter: AxiosAdapter = (config) => this.sendRequest(config);

    return { baseUrl: BASE_URL, adapter };
  }

  private async sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const url = new URL(config.url ?? '');
    this.requestLog.push(`${config.method?.toUpperCase()} ${url.pathname}${url.search}`);

    if (this.availability === 'slow') {
      await waitForAbort(config);
      throw new AxiosError('Request aborted', AxiosError.ERR_CANCELED, config);
    }

    if (this.availability === 'offline') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }

    const { status, body } = this.routeRequest(config, url);
    this.feeds.recordChanges();

    const response = { status, statusText: '', headers: {}, config, data: JSON.stringify(body) };

    if (!config.validateStatus?.(status)) {
      throw new AxiosError(
        `Request failed with status ${status}`,
        undefined,
        config,
        null,
        response,
      );
    }

    return response;
  }

  private routeRequest(config: InternalAxiosRequestConfig, url: URL): FakeResponse {
    const route = this.routes.find(
      ({ method, path }) => method === config.method && path.test(url.pathname),
    );

    if (!route) {
      return { status: 404, body: { code: 'not_found', message: `No route for ${url.pathname}` } };
    }

    try {
      return route.handleRequest({
        pathParams: route.path.exec(url.pathname)?.groups ?? {},
        query: url.searchParams,
        body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
        token: config.headers.Authorization?.toString().replace('Bearer ', ''),
      });
    } catch (error) {
      if (!(error instanceof FakeHttpError)) {
        throw error;
      }

      return { status: error.status, body: { code: error.code, message: error.message } };
    }
  }
}
