export function createFakeDeepLinkListener() {
  const listeners = new Set();
  return {
    subscribeToLinks(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitLink: (url) => listeners.forEach((listener) => listener(url)),
  };
}
