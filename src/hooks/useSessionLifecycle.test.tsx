import { useQueryClient } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { createTestServices } from '../../test/support/createTestServices';
import { createTestStore } from '../../test/support/createTestStore';
import { advanceTime } from '../../test/support/renderApp';
import { ApiProvider } from '../contexts/ApiContext';
import { ServicesContext } from '../contexts/ServicesContext';
import { StoreContext } from '../contexts/StoreContext';
import { startSession } from '../store/actions/sessionActions';
import { useSessionLifecycle } from './useSessionLifecycle';

const ACCOUNT = { userId: 'user-a', userCode: 'USERAAAA', provider: 'apple' } as const;

function useCacheOfSession() {
  useSessionLifecycle();

  return useQueryClient();
}

it.each([
  ['keeps cached responses when the same account signs in', 'user-a', 'cached'],
  ['clears cached responses when a different account signs in', 'user-b', undefined],
])('%s', async (_name, userId, expectedData) => {
  const { store } = await createTestStore({ session: { account: ACCOUNT } });
  const services = createTestServices();
  const { result } = renderHook(useCacheOfSession, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <StoreContext value={store}>
          <ApiProvider>{children}</ApiProvider>
        </StoreContext>
      </ServicesContext>
    ),
  });
  await advanceTime(0);
  result.current.setQueryData(['members'], 'cached');

  startSession(store, { ...ACCOUNT, userId });

  expect(result.current.getQueryData(['members'])).toBe(expectedData);
});
