export interface ScreenReaderMonitor {
  /** Reports the current state, then each change. Returns a function that removes the listener. */
  addListener(listener: (isEnabled: boolean) => void): () => void;
}
