import { useState } from 'react';

import { useAdapters } from '@/platform/adapters-context';
import type { SharedFile } from '@/platform/share-sheet';

import { useExclusiveTask } from './use-exclusive-task';

type TextFileExport = {
  /** `buildText` runs after the busy state has been drawn. It returns null to share nothing. */
  shareFile: (file: SharedFile, buildText: () => string | null) => Promise<void>;
  status: 'idle' | 'busy' | 'failed';
};

export function useShareTextFile(): TextFileExport {
  const { shareSheet } = useAdapters();
  const [status, setStatus] = useState<TextFileExport['status']>('idle');
  const runExclusively = useExclusiveTask();

  async function shareFile(file: SharedFile, buildText: () => string | null): Promise<void> {
    setStatus('busy');
    try {
      await new Promise(requestAnimationFrame);
      const text = buildText();
      if (text !== null) await shareSheet.shareTextFile({ ...file, text });
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return {
    shareFile: async (file, buildText) => {
      await runExclusively(() => shareFile(file, buildText));
    },
    status,
  };
}
