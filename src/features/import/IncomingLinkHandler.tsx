// SKELETON
export function IncomingLinkHandler(): null {
  return null;
}
