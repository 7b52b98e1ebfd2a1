import type { DeepLinkListener } from '@/platform/deep-link-listener';

// SKELETON
export function createDeepLinkListener(): DeepLinkListener {
  return {} as DeepLinkListener;
}
