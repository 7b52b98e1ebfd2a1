import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/platform/adapters-context';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useExclusiveTask } from '@/ui/use-exclusive-task';

import { type Scene, useSceneCapture } from './use-scene-capture';

export type ExportStatus = 'idle' | 'saving' | 'sharing' | 'denied' | 'saveFailed' | 'shareFailed';

type SceneExport = {
  status: ExportStatus;
  /** Render this before the screen. */
  captureView: ReactElement | null;
  /** Returns true when the image is in the photo library. */
  saveScene: (scene: Scene) => Promise<boolean>;
  shareScene: (scene: Scene, fileName: string) => Promise<boolean>;
  clearError: () => void;
};

/** Saves or shares a scene as a PNG. A request that arrives during an export is ignored. */
export function useSceneExport(): SceneExport {
  const { t } = useTranslation();
  const { imageExporter, photoLibrary, shareSheet } = useAdapters();
  const { captureScene, captureView } = useSceneCapture();
  const [status, setStatus] = useState<ExportStatus>('idle');
  const runExclusively = useExclusiveTask();
  const showToast = useShowToast();
  // The screen holds the view that is captured, and shows the outcome.
  usePreventRemove(status === 'saving' || captureView !== null, () =>
    showToast({ message: t('shareImage.stillWorking') }),
  );

  async function exportScene(
    scene: Scene,
    activity: 'saving' | 'sharing',
    deliverImage: (uri: string) => Promise<unknown>,
  ): Promise<boolean> {
    setStatus(activity);
    const outcome = await captureScene(scene)
      // The system clears temporary files eventually, so a failed deletion does not fail the export.
      .then((uri) => deliverImage(uri).finally(() => void imageExporter.deleteImage(uri).catch(() => {})))
      .then(
        (result): ExportStatus => (result === 'denied' ? 'denied' : 'idle'),
        (): ExportStatus => (activity === 'saving' ? 'saveFailed' : 'shareFailed'),
      );
    setStatus(outcome);
    return outcome === 'idle';
  }

  async function requestExport(...parameters: Parameters<typeof exportScene>): Promise<boolean> {
    return (await runExclusively(() => exportScene(...parameters))) ?? false;
  }

  return {
    status,
    captureView,
    saveScene: (scene) => requestExport(scene, 'saving', photoLibrary.saveImage),
    shareScene: (scene, fileName) =>
      requestExport(scene, 'sharing', (uri) => shareSheet.shareFile({ uri, fileName, mimeType: 'image/png' })),
    clearError: () => setStatus('idle'),
  };
}
