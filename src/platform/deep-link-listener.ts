// SKELETON
export type DeepLinkListener = object;
