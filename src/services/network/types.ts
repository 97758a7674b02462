export interface Network {
  /**
   * Calls `listener` with the current state and after each change. Returns a
   * function that removes it.
   */
  addConnectionListener(listener: (isConnected: boolean) => void): () => void;
}
