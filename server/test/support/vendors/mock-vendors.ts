import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { APIError, AppStoreServerAPIClient } from '@apple/app-store-server-library';
import express from 'express';
import { jwtVerify, UnsecuredJWT } from 'jose';

import type { VendorTransport } from '../../../src/create-verifiers.js';
import {
  APP_ID,
  appleSignInKeys,
  appStoreKeys,
  identityKeys,
  PRODUCT_ID,
  serviceAccountKeys,
} from './vendor-secrets.js';

const PLAY_PATH = `/androidpublisher.googleapis.com/androidpublisher/v3/applications/${APP_ID}/purchases`;
const ACCESS_TOKEN = 'play-access-token';

export type MockVendors = Awaited<ReturnType<typeof startMockVendors>>;

function createState() {
  return {
    availability: 'online' as 'online' | 'failing' | 'unresponsive',
    isServiceAccountValid: true,
    isAcknowledgementFailing: false,
    requestCount: 0,
    /** By `<environment>/<originalTransactionId>`. */
    appStoreItems: new Map<string, object>(),
    /** By purchase token. */
    playSubscriptions: new Map<string, object>(),
    revokedTokens: [] as string[],
    acknowledgedTokens: [] as string[],
  };
}

type State = ReturnType<typeof createState>;

function addIdentityRoutes(app: express.Express, state: State) {
  app.get(
    ['/appleid.apple.com/auth/keys', '/www.googleapis.com/oauth2/v3/certs'],
    (_request, response) => {
      response.json({
        keys: [{ ...identityKeys.publicKey.export({ format: 'jwk' }), kid: 'key-1' }],
      });
    },
  );
  app.use('/appleid.apple.com', async ({ body }, _response, next) => {
    await jwtVerify(body.client_secret, appleSignInKeys.publicKey, {
      issuer: 'TEAM-ID',
      subject: APP_ID,
      audience: 'https://appleid.apple.com',
    });
    next();
  });
  app.post('/appleid.apple.com/auth/token', ({ body }, response) => {
    const subject = body.code.replace('code-', '');

    response.json({
      refresh_token: `refresh-${subject}`,
      id_token: new UnsecuredJWT({ sub: subject }).encode(),
    });
  });
  app.post('/appleid.apple.com/auth/revoke', ({ body }, response) => {
    state.revokedTokens.push(body.token);
    response.end();
  });
}

function addStoreRoutes(app: express.Express, state: State) {
  app.get('/:environment/inApps/v1/subscriptions/:id', async ({ headers, params }, response) => {
    await jwtVerify(headers.authorization!.replace('Bearer ', ''), appStoreKeys.publicKey, {
      issuer: 'ISSUER-ID',
    });
    const item = state.appStoreItems.get(`${params.environment}/${params.id}`);

    if (item) {
      response.json({ data: [{ lastTransactions: [item] }] });
    } else {
      response.status(404).json({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND });
    }
  });
  app.post('/oauth2.googleapis.com/token', async ({ body }, response) => {
    await jwtVerify(body.assertion, serviceAccountKeys.publicKey);

    response
      .status(state.isServiceAccountValid ? 200 : 400)
      .json({ access_token: ACCESS_TOKEN, expires_in: 3600 });
  });
  app.use(PLAY_PATH, ({ headers }, response, next) =>
    headers.authorization === `Bearer ${ACCESS_TOKEN}` ? next() : response.sendStatus(401),
  );
  app.get(`${PLAY_PATH}/subscriptionsv2/tokens/:token`, ({ params }, response) => {
    const subscription = state.playSubscriptions.get(params.token);

    response.status(subscription ? 200 : 410).json(subscription ?? {});
  });
  app.post(
    `${PLAY_PATH}/subscriptions/${PRODUCT_ID}/tokens/:token\\:acknowledge`,
    ({ params }, response) => {
      if (state.isAcknowledgementFailing) {
        response.sendStatus(500);
      } else {
        state.acknowledgedTokens.push(params.token);
        response.sendStatus(204);
      }
    },
  );
}

/** Sends every request to `server`, with the vendor's host as the first path segment. */
function createLoopbackTransport(server: Server): VendorTransport {
  async function sendToMock(path: string, options?: RequestInit) {
    const address = server.address() as AddressInfo | null;
    if (!address) {
      throw new Error(`The mock server closed before the request for ${path}`);
    }

    return fetch(`http://127.0.0.1:${address.port}${path}`, options);
  }

  class AppStoreClient extends AppStoreServerAPIClient {
    private readonly environmentName: string;

    constructor(...parameters: ConstructorParameters<typeof AppStoreServerAPIClient>) {
      super(...parameters);
      this.environmentName = parameters[4];
    }

    protected override makeFetchRequest(path, _query, method, _body, headers) {
      return sendToMock(`/${this.environmentName}${path}`, { method, headers });
    }
  }

  return {
    AppStoreClient,
    sendRequest(url, options) {
      const { host, pathname } = new URL(url as string);

      return sendToMock(`/${host}${pathname}`, options);
    },
  };
}

/** Serves the Apple and Google endpoints that the server calls, on a free loopback port. */
export async function startMockVendors() {
  const state = createState();
  const app = express().use(express.urlencoded(), (_request, response, next) => {
    state.requestCount += 1;

    if (state.availability === 'online') {
      next();
    } else if (state.availability === 'failing') {
      response.sendStatus(500);
    }
  });
  addIdentityRoutes(app, state);
  addStoreRoutes(app, state);

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return Object.assign(state, {
    transport: createLoopbackTransport(server),
    close: () => server.close().closeAllConnections(),
  });
}
