// SKELETON
export type PhotoLibrary = object;
