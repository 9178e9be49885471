import { useAppState } from '../contexts/StoreContext';
import { getSignedInAccount, type Account } from '../domain/session';

export function useSignedInAccount(): Account | null {
  return useAppState(({ session }) => getSignedInAccount(session));
}
