import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Size } from '@/domain/layout/fit-text';
import { useAdapters } from '@/platform/adapters-context';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useExclusiveTask } from '@/ui/use-exclusive-task';

import type { ConfigEditor } from './use-wallpaper-config';

export type WallpaperPhoto = {
  /** The absolute URI to draw. Null means the theme's background. */
  source: string | null;
  isLoading: boolean;
  isMissing: boolean;
  pickPhoto: () => void;
  recropPhoto: () => void;
  removePhoto: () => void;
};

export function useWallpaperPhoto(
  { config: { photoUri }, commitChanges }: ConfigEditor,
  pixelSize: Size,
): WallpaperPhoto {
  const { t } = useTranslation();
  const { photoPicker } = useAdapters();
  const showToast = useShowToast();
  const runExclusively = useExclusiveTask();
  const [resolvedPhoto, setResolvedPhoto] = useState<{ photoUri: string; source: string | null } | null>(null);

  useEffect(() => {
    if (photoUri === null) return setResolvedPhoto(null);
    let isCurrent = true;
    void photoPicker
      .resolvePhoto(photoUri)
      .catch(() => null)
      .then((source) => isCurrent && setResolvedPhoto({ photoUri, source }));
    return () => void (isCurrent = false);
  }, [photoPicker, photoUri]);

  function storePhoto(nextPhotoUri: string | null): void {
    commitChanges({ photoUri: nextPhotoUri });
    // A file that cannot be deleted now is deleted with the next change.
    photoPicker.deletePhotosExcept(nextPhotoUri).catch(() => {});
  }

  async function requestPhoto(openPicker: () => Promise<string | null>): Promise<void> {
    await runExclusively(async () => {
      try {
        const nextPhotoUri = await openPicker();
        if (nextPhotoUri !== null) storePhoto(nextPhotoUri);
      } catch {
        showToast({ message: t('wallpaper.photo.pickFailed') });
      }
    });
  }

  const labels = { title: t('wallpaper.photo.cropTitle'), confirm: t('common.done'), cancel: t('common.cancel') };
  const isLoading = photoUri !== null && resolvedPhoto?.photoUri !== photoUri;
  return {
    source: resolvedPhoto?.source ?? null,
    isLoading,
    isMissing: !isLoading && resolvedPhoto?.source === null,
    pickPhoto: () => requestPhoto(() => photoPicker.pickPhoto({ pixelSize, labels })),
    recropPhoto: () => photoUri && requestPhoto(() => photoPicker.recropPhoto(photoUri, { pixelSize, labels })),
    removePhoto: () => storePhoto(null),
  };
}
