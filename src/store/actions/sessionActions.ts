import type { AppStore } from '../appState';

export function expireSession(store: AppStore): void {
  store.setState(({ session }) => ({ session: { ...session, status: 'expired' } }));
}
