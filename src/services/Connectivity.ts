export interface Connectivity {
  /** Calls `listener` with the current state soon, and after each change. */
  subscribeToConnection(listener: (isConnected: boolean) => void): () => void;
}
