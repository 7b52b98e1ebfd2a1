import type { Adapters } from '@/platform/adapters';

import type { StateStore } from './app-state';

// SKELETON
export function createWidgetSync(_state: StateStore, _adapters: Adapters): () => Promise<void> {
  return async () => {};
}
