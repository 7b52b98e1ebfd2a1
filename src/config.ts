type Config = {
  /**
   * The part of a shared link before `#`. A store release sets the https URL of the hosted viewer. Until then links use
   * the app's own scheme, which only phones with the app can open.
   */
  shareBaseUrl: string;
  /** The store pages that the viewer links to. Each is null until the app is published there. */
  appStoreUrl: string | null;
  playStoreUrl: string | null;
};

/** The scheme is also declared in Info.plist and AndroidManifest.xml. */
export const APP_IMPORT_URL = 'weekglass://import';

export const config: Config = {
  shareBaseUrl: APP_IMPORT_URL,
  appStoreUrl: null,
  playStoreUrl: null,
};
