import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Size } from '@/domain/layout/fit-text';
import { hasSimilarShape } from '@/domain/wallpaper/target';
import { useAdapters } from '@/platform/adapters-context';
import type { ResolvedPhoto } from '@/platform/photo-picker';
import { useAppStore } from '@/store/hooks';
import { waitUntilStored } from '@/store/wait-until-stored';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useExclusiveTask } from '@/ui/use-exclusive-task';

import type { ConfigEditor } from './use-wallpaper-config';

export type WallpaperPhoto = {
  /** The absolute URI to draw. Null means the palette's background. */
  source: string | null;
  isLoading: boolean;
  isMissing: boolean;
  /** True when the photo was cropped for a screen of another shape. */
  needsRecrop: boolean;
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
  const store = useAppStore();
  const showToast = useShowToast();
  const runExclusively = useExclusiveTask();
  const [resolution, setResolution] = useState<{ photoUri: string; photo: ResolvedPhoto | null } | null>(null);

  useEffect(() => {
    if (photoUri === null) return;
    let isCurrent = true;
    void photoPicker
      .resolvePhoto(photoUri)
      .catch(() => null)
      .then((photo) => isCurrent && setResolution({ photoUri, photo }));
    return () => void (isCurrent = false);
  }, [photoPicker, photoUri]);

  async function storePhoto(nextPhotoUri: string | null): Promise<void> {
    commitChanges({ photoUri: nextPhotoUri });
    // Until the write succeeds, storage names the old file. A file that stays is deleted with the next change.
    if (await waitUntilStored(store)) await photoPicker.deletePhotosExcept(nextPhotoUri).catch(() => {});
  }

  function requestPhoto(openPicker: () => Promise<string | null>): void {
    void runExclusively(async () => {
      const nextPhotoUri = await openPicker().catch(() => showToast({ message: t('wallpaper.photo.pickFailed') }));
      if (nextPhotoUri) await storePhoto(nextPhotoUri);
    });
  }

  const labels = { title: t('wallpaper.photo.cropTitle'), confirm: t('common.done'), cancel: t('common.cancel') };
  const photo = photoUri === null ? undefined : resolution?.photo;
  const isLoading = photoUri !== null && resolution?.photoUri !== photoUri;
  return {
    source: photo?.uri ?? null,
    isLoading,
    isMissing: !isLoading && photo === null,
    needsRecrop: !isLoading && !hasSimilarShape(photo?.size ?? pixelSize, pixelSize),
    pickPhoto: () => requestPhoto(() => photoPicker.pickPhoto({ pixelSize, labels })),
    recropPhoto: () => photoUri && requestPhoto(() => photoPicker.recropPhoto(photoUri, { pixelSize, labels })),
    removePhoto: () => runExclusively(() => storePhoto(null)),
  };
}
