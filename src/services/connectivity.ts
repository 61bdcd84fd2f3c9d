export interface NetworkService {
  /** Reports the current state soon after the call, then each change. Returns the unsubscriber. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface AppStateService {
  /** Reports each move to the foreground or background. Returns the unsubscriber. */
  subscribe(listener: (isActive: boolean) => void): () => void;
}
