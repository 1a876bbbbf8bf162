/** Only triggers a sync: whether the server is reachable follows from the requests themselves. */
export interface Connectivity {
  /** Returns the function that unsubscribes. */
  subscribe(onChange: (isConnected: boolean) => void): () => void;
}
