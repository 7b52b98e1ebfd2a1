export type DeepLinkListener = {
  /**
   * Calls `listener` with each URL that opens the app, and `onError` when the launch URL cannot be read. The launch URL
   * is delivered once. Returns an unsubscribe function.
   */
  subscribeToLinks: (listener: (url: string) => void, onError: () => void) => () => void;
};
