import { FakeApi } from '../../dev/fake-api/FakeApi';
import { MemoryStorage } from '../../dev/memoryStorage';
import { createPlainTokenStorage } from '../../dev/plainTokenStorage';
import { TEST_POSITION } from '../../test/support/builders';
import { createApiClient } from './createApiClient';
import { getSubscription, lookUpPlace } from './generated';
import { REQUEST_TIMEOUT_MS } from './timeoutAdapter';

async function createClientWithUnknownToken() {
  const api = new FakeApi();
  const connection = api.createConnection();
  const adapter = jest.fn(connection.adapter);
  const onSessionExpired = jest.fn();
  const tokenStorage = createPlainTokenStorage(new MemoryStorage());
  await tokenStorage.setToken('unknown-token');

  const client = createApiClient({ ...connection, adapter, tokenStorage, onSessionExpired });

  return { api, connection, adapter, client, tokenStorage, onSessionExpired };
}

beforeEach(() => jest.useFakeTimers());

it('reports a network failure as unreachable', async () => {
  const { api, client } = await createClientWithUnknownToken();
  api.availability = 'offline';

  await expect(getSubscription({ client })).rejects.toMatchObject({ kind: 'unreachable' });
});

it('reports a request that exceeds the timeout as unreachable', async () => {
  const { api, client } = await createClientWithUnknownToken();
  api.availability = 'slow';

  const errorPromise = getSubscription({ client }).catch((error) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await errorPromise).toMatchObject({ kind: 'unreachable' });
});

it('expires the session on a 401', async () => {
  const { client, onSessionExpired } = await createClientWithUnknownToken();

  await expect(getSubscription({ client })).rejects.toMatchObject({ kind: 'unauthorized' });

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

it('keeps the session on a 401 for an earlier token', async () => {
  const { connection, adapter, client, tokenStorage, onSessionExpired } =
    await createClientWithUnknownToken();
  adapter.mockImplementation(async (config) => {
    await tokenStorage.setToken('newer-token');

    return connection.adapter(config);
  });

  await expect(getSubscription({ client })).rejects.toMatchObject({ kind: 'unauthorized' });

  expect(onSessionExpired).not.toHaveBeenCalled();
});

it('sends no token with the coordinates of a lookup', async () => {
  const { adapter, client } = await createClientWithUnknownToken();

  await lookUpPlace({ client, query: TEST_POSITION });

  expect(adapter.mock.calls[0][0].headers.Authorization).toBeUndefined();
});
