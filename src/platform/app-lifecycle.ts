export type AppLifecycle = {
  /** Calls `listener` each time the app returns to the foreground. Returns a function that unsubscribes. */
  subscribeToForeground: (listener: () => void) => () => void;
};
