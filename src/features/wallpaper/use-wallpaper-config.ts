import { useState } from 'react';

import type { WallpaperConfig } from '@/domain/wallpaper/config';
import { updateWallpaper } from '@/domain/wallpaper/edits';
import { useAppState, useAppStore } from '@/store/hooks';

export type ConfigEditor = {
  config: WallpaperConfig;
  previewChanges: (changes: Partial<WallpaperConfig>) => void;
  commitChanges: (changes: Partial<WallpaperConfig>) => void;
};

/** `draft` is the value of the slider that is being dragged, which only the preview shows. A locked editor stores nothing. */
export function useWallpaperConfig(isLocked: boolean): { editor: ConfigEditor; draft: Partial<WallpaperConfig> } {
  const { applyEdit } = useAppStore();
  const config = useAppState((state) => state.data.wallpaper);
  const [draft, setDraft] = useState<Partial<WallpaperConfig>>({});

  function commitChanges(changes: Partial<WallpaperConfig>): void {
    if (!isLocked) applyEdit((data) => updateWallpaper(data, changes));
    setDraft({});
  }

  return { editor: { config, previewChanges: setDraft, commitChanges }, draft };
}
