export interface NetworkMonitor {
  /** Reports the current state soon after subscribing, then each change. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
