import { useState } from 'react';

import type { WallpaperConfig } from '@/domain/wallpaper/config';
import { updateWallpaper } from '@/domain/wallpaper/edits';
import { useAppState, useAppStore } from '@/store/hooks';

export type ConfigEditor = {
  config: WallpaperConfig;
  /** The value of the slider that is being dragged. Only the preview shows it. */
  draft: Partial<WallpaperConfig>;
  previewChanges: (changes: Partial<WallpaperConfig>) => void;
  commitChanges: (changes: Partial<WallpaperConfig>) => void;
};

export function useWallpaperConfig(): ConfigEditor {
  const { applyEdit } = useAppStore();
  const config = useAppState((state) => state.data.wallpaper);
  const [draft, setDraft] = useState<Partial<WallpaperConfig>>({});

  function commitChanges(changes: Partial<WallpaperConfig>): void {
    applyEdit((data) => updateWallpaper(data, changes));
    setDraft({});
  }

  return { config, draft, previewChanges: setDraft, commitChanges };
}
