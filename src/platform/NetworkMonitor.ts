export interface NetworkMonitor {
  /** True while the state is unknown. */
  isOnline(): boolean;
  /** Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
