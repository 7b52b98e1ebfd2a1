export type DeepLinkListener = {
  /** Calls `listener` with each URL that opens the app. The launch URL is delivered once. Returns an unsubscribe function. */
  subscribeToLinks: (listener: (url: string) => void) => () => void;
};
