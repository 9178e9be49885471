export interface NetworkMonitor {
  /** Reports the current state, then each change. Returns a function that removes the listener. */
  addListener(listener: (isConnected: boolean) => void): () => void;
}
