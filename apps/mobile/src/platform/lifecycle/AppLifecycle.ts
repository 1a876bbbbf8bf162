export interface AppLifecycle {
  /** Returns the function that unsubscribes. */
  subscribe(onChange: (isInForeground: boolean) => void): () => void;
}
