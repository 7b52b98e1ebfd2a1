export type PhotoLibrary = {
  /** Adds the image file at `uri` to the library, asking for add-only permission if needed. Other failures reject. */
  saveImage: (uri: string) => Promise<'saved' | 'denied'>;
};
