// Adds the React Native APIs that the app and its libraries call and that react-native-web does not implement.
import { AccessibilityInfo, Animated, BackHandler, TextInput } from 'react-native';

Object.assign(AccessibilityInfo, { sendAccessibilityEvent: () => {} });

// In a browser, React Navigation replaces the tab's title with the name of the current route.
const { title: previewTitle } = document;
Object.defineProperty(document, 'title', { get: () => previewTitle, set: () => {} });

// A browser has no native animation driver, and logs a warning when Paper's spinner requests it.
const { timing: createTiming } = Animated;
const createJavaScriptTiming: typeof createTiming = (value, config) =>
  createTiming(value, { ...config, useNativeDriver: false });
Object.assign(Animated, { timing: createJavaScriptTiming });

Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.querySelector('input:not([role=switch]):focus, textarea:focus'),
});

// `findNodeHandle` throws in a browser. The sheet's text input then calls this method, and warns if it is missing.
for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
  Object.assign(prototype, {
    getScrollableNode(this: HTMLElement) {
      return this;
    },
  });
}

// The Escape key stands in for Android's back button.
const backPressListeners = new Set<() => boolean | null | undefined>();

Object.assign(BackHandler, {
  addEventListener(_eventName: string, listener: () => boolean | null | undefined) {
    backPressListeners.add(listener);
    return { remove: () => backPressListeners.delete(listener) };
  },
});

window.addEventListener(
  'keydown',
  (event) => {
    if (event.key === 'Escape') [...backPressListeners].reverse().some((listener) => listener());
  },
  { capture: true },
);

// On a phone a drag cancels the press under it. A browser clicks whenever the view has moved along with the mouse.
const MAX_CLICK_DISTANCE = 14;
let pointerDownX = 0;
window.addEventListener('pointerdown', (event) => (pointerDownX = event.clientX), { capture: true });
window.addEventListener(
  'click',
  (event) => {
    const isFromMouse = event.pointerType === 'mouse';
    if (isFromMouse && Math.abs(event.clientX - pointerDownX) > MAX_CLICK_DISTANCE) event.stopPropagation();
  },
  { capture: true },
);
