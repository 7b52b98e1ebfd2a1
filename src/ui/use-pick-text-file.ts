import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_IMPORT_FILE_BYTES } from '@/domain/timetable/limits';
import { useAdapters } from '@/platform/adapters-context';
import type { PickedFile } from '@/platform/file-picker';

import { useExclusiveTask } from './use-exclusive-task';

const BYTES_PER_MEBIBYTE = 2 ** 20;

type PickErrorCode = 'tooLarge' | 'notText' | 'cannotOpen';

type TextFilePicker = {
  /** Resolves to null when the user cancels, when a pick is already running, or when it sets `errorMessage`. */
  pickFile: () => Promise<PickedFile | null>;
  isBusy: boolean;
  errorCode: PickErrorCode | null;
  /** Why the last pick failed, and what to do about it. */
  errorMessage: string | null;
  clearError: () => void;
};

export function usePickTextFile(maxByteCount = MAX_IMPORT_FILE_BYTES): TextFilePicker {
  const { t } = useTranslation();
  const { filePicker } = useAdapters();
  const [status, setStatus] = useState<'idle' | 'busy' | PickErrorCode>('idle');
  const runExclusively = useExclusiveTask();

  async function pickFile(): Promise<PickedFile | null> {
    setStatus('busy');
    const result = await filePicker.pickTextFile(maxByteCount).catch(() => ({ status: 'cannotOpen' }) as const);
    setStatus(result.status === 'picked' || result.status === 'cancelled' ? 'idle' : result.status);
    return result.status === 'picked' ? { fileName: result.fileName, text: result.text } : null;
  }

  const errorCode = status === 'idle' || status === 'busy' ? null : status;
  return {
    pickFile: () => runExclusively(pickFile),
    isBusy: status === 'busy',
    errorCode,
    errorMessage: errorCode
      ? t(`fileImport.pickErrors.${errorCode}`, { max: maxByteCount / BYTES_PER_MEBIBYTE })
      : null,
    clearError: () => setStatus((current) => (current === 'busy' ? current : 'idle')),
  };
}
