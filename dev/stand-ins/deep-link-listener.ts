import type { DeepLinkListener } from '@/platform/deep-link-listener';

/** The page's fragment is an incoming link. A fragment such as `#weekglass://timetable/<id>` is a widget's tap. */
export function createDeepLinkListener(): DeepLinkListener {
  return {
    subscribeToLinks(listener) {
      function deliverLink(): void {
        const { href, hash, pathname, search } = location;
        if (!href.includes('#')) return;
        // Without the fragment, a reload is a plain launch and the same link can arrive again.
        history.replaceState(null, '', pathname + search);
        listener(hash.startsWith('#weekglass://') ? hash.slice(1) : href);
      }

      // As on a phone, the launch URL arrives asynchronously.
      const timer = setTimeout(deliverLink);
      addEventListener('hashchange', deliverLink);
      return () => {
        clearTimeout(timer);
        removeEventListener('hashchange', deliverLink);
      };
    },
  };
}
