import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_IMPORT_FILE_BYTES } from '@/domain/limits';
import { useAdapters } from '@/platform/adapters-context';
import type { PickedFile } from '@/platform/file-picker';

const MAX_MEGABYTE_COUNT = MAX_IMPORT_FILE_BYTES / 2 ** 20;

type TextFilePicker = {
  /** Resolves to null when the user cancels, when a pick is already running, or when it sets `errorMessage`. */
  pickFile: () => Promise<PickedFile | null>;
  isBusy: boolean;
  /** Why the last pick failed, and what to do about it. */
  errorMessage: string | null;
  clearError: () => void;
};

export function usePickTextFile(): TextFilePicker {
  const { t } = useTranslation();
  const { filePicker } = useAdapters();
  const [status, setStatus] = useState<'idle' | 'busy' | 'tooLarge' | 'notText' | 'cannotOpen'>('idle');
  const isPickingRef = useRef(false);

  async function pickFile(): Promise<PickedFile | null> {
    if (isPickingRef.current) return null;
    isPickingRef.current = true;
    setStatus('busy');
    const result = await filePicker
      .pickTextFile(MAX_IMPORT_FILE_BYTES)
      .catch(() => ({ status: 'cannotOpen' }) as const);
    isPickingRef.current = false;
    setStatus(result.status === 'picked' || result.status === 'cancelled' ? 'idle' : result.status);
    return result.status === 'picked' ? { fileName: result.fileName, text: result.text } : null;
  }

  const hasFailed = status !== 'idle' && status !== 'busy';
  return {
    pickFile,
    isBusy: status === 'busy',
    errorMessage: hasFailed ? t(`fileImport.pickErrors.${status}`, { max: MAX_MEGABYTE_COUNT }) : null,
    clearError: () => setStatus((current) => (current === 'busy' ? current : 'idle')),
  };
}
