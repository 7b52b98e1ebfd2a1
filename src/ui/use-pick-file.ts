import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { decodeFile, type FileRefusal, type ImportFile } from '@/domain/import/decode-file';
import { BYTES_PER_MEBIBYTE, MAX_IMPORT_FILE_BYTES } from '@/domain/timetable/limits';
import { useAdapters } from '@/platform/adapters-context';

import { useExclusiveTask } from './use-exclusive-task';

type PickErrorCode = 'tooLarge' | 'cannotOpen' | FileRefusal;

type FilePickerState = {
  /** Resolves to null when the user cancels, when a pick is already running, or when it sets `errorMessage`. */
  pickFile: () => Promise<ImportFile | null>;
  isBusy: boolean;
  errorCode: PickErrorCode | null;
  /** Why the last pick failed, and what to do about it. */
  errorMessage: string | null;
  clearError: () => void;
};

export function usePickFile(maxByteCount = MAX_IMPORT_FILE_BYTES): FilePickerState {
  const { t } = useTranslation();
  const { filePicker } = useAdapters();
  const [status, setStatus] = useState<'idle' | 'busy' | PickErrorCode>('idle');
  const runExclusively = useExclusiveTask();

  async function pickFile(): Promise<ImportFile | null> {
    setStatus('busy');
    const result = await filePicker.pickFile(maxByteCount).catch(() => ({ status: 'cannotOpen' }) as const);
    if (result.status !== 'picked') {
      setStatus(result.status === 'cancelled' ? 'idle' : result.status);
      return null;
    }
    const file = decodeFile(result.fileName, result.bytes);
    setStatus(file.ok ? 'idle' : file.error);
    return file.ok ? file.value : null;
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
