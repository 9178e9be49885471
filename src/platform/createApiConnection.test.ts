import { MemoryStorage } from '../../dev/memoryStorage';
import { createPlainTokenStorage } from '../../dev/plainTokenStorage';
import { createApiClient } from '../api/createApiClient';
import { getSubscription } from '../api/generated';
import { createApiConnection } from './createApiConnection';

it.each([undefined, ''])('fails requests as unreachable when baseUrl is %p', async (baseUrl) => {
  const client = createApiClient({
    ...createApiConnection(baseUrl),
    tokenStorage: createPlainTokenStorage(new MemoryStorage()),
    onSessionExpired: jest.fn(),
  });

  await expect(getSubscription({ client })).rejects.toMatchObject({
    kind: 'unreachable',
    message: 'EXPO_PUBLIC_API_URL is not set',
  });
});

it('removes a trailing slash from baseUrl', () => {
  expect(createApiConnection('https://api.invalid/')).toEqual({ baseUrl: 'https://api.invalid' });
});
