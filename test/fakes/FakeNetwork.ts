import type { NetworkMonitor } from '../../src/services/NetworkMonitor';

export class FakeNetwork implements NetworkMonitor {
  private isConnected = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  addListener(listener: (isConnected: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isConnected);

    return () => void this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }
}
