import { type ReactElement, useState } from 'react';

import { useAdapters } from '@/platform/adapters-context';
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
  const { imageExporter, photoLibrary, shareSheet } = useAdapters();
  const { captureScene, captureView } = useSceneCapture();
  const [status, setStatus] = useState<ExportStatus>('idle');
  const runExclusively = useExclusiveTask();

  async function exportScene(
    scene: Scene,
    activity: 'saving' | 'sharing',
    deliverImage: (uri: string) => Promise<unknown>,
  ): Promise<boolean> {
    setStatus(activity);
    let uri: string | undefined;
    try {
      uri = await captureScene(scene);
      const isDenied = (await deliverImage(uri)) === 'denied';
      setStatus(isDenied ? 'denied' : 'idle');
      return !isDenied;
    } catch {
      setStatus(activity === 'saving' ? 'saveFailed' : 'shareFailed');
      return false;
    } finally {
      // The system clears temporary files eventually, so a failed deletion does not fail the export.
      if (uri) imageExporter.deleteImage(uri).catch(() => {});
    }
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
