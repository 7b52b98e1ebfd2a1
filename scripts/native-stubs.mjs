// Stubs for what React Native's native side installs, sufficient for a release bundle to render its first screen.
import { readFileSync } from 'node:fs';

const SCREEN = { width: 393, height: 852, scale: 3, fontScale: 1 };
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const storedData = JSON.parse(readFileSync('test/fixtures/storage-v1.json', 'utf8'));
const storageEntries = Object.entries(storedData).map(([key, value]) => ({ key, value: JSON.stringify(value) }));

/** The members whose values decide what is rendered. */
const NATIVE_MODULES = {
  DeviceInfo: { getConstants: () => ({ Dimensions: { window: SCREEN, screen: SCREEN } }) },
  IntentAndroid: { getInitialURL: async () => null },
  LinkingManager: { getInitialURL: async () => null },
  NativeIdleCallbacksCxx: { requestIdleCallback: queueMicrotask },
  NativeMicrotasksCxx: { queueMicrotask },
  NotifeeApiModule: { getNotificationSettings: async () => ({ authorizationStatus: 1, android: {}, ios: {} }) },
  RNAsyncStorage: { getValues: async () => storageEntries },
  RNCSafeAreaContext: { getConstants: () => ({ initialWindowMetrics: { frame: SCREEN, insets: INSETS } }) },
  RNLocalize: { getLocales: () => [], getTimeZone: () => 'UTC' },
};

/** Returns a function whose results, and whose properties other than `members`, are stubs too. */
function createStub(members = {}) {
  const properties = { [Symbol.toPrimitive]: () => 0, [Symbol.iterator]: function* () {}, ...members };
  return new Proxy(function () {}, {
    get(target, key) {
      // A proxy must return the real value of a non-configurable property, such as Reanimated defines on shared values.
      if (Object.getOwnPropertyDescriptor(target, key)?.configurable === false) return target[key];
      return (properties[key] ??= createStub());
    },
    apply: () => createStub(),
  });
}

function getNativeModule(name) {
  // A feature flag that is undefined takes its default.
  if (name === 'NativeReactNativeFeatureFlagsCxx') return new Proxy({}, { get: () => () => undefined });
  return createStub(NATIVE_MODULES[name]);
}

/** `reportError` receives each uncaught error and each `console.error`. */
export function createNativeGlobals(reportError) {
  return {
    RN$Bridgeless: true,
    RN$handleException: reportError,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$registerCallableModule: createStub(),
    HermesInternal: createStub(),
    // Hermes has this built in, and a new context does not.
    TextEncoder,
    nativeModuleProxy: new Proxy({}, { get: (_target, name) => getNativeModule(name) }),
    nativeFabricUIManager: createStub(),
    nativeLoggingHook: createStub(),
    __reanimatedModuleProxy: createStub(),
    __workletsModuleProxy: createStub(),
    setTimeout: createStub(),
    clearTimeout: createStub(),
    requestAnimationFrame: createStub(),
    cancelAnimationFrame: createStub(),
  };
}
