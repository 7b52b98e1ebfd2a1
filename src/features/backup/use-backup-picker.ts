import { useState } from 'react';

import type { Result } from '@/domain/common/result';
import {
  type Backup,
  type BackupError,
  decodeBackup,
  MAX_BACKUP_FILE_BYTES,
} from '@/domain/formats/backup/backup-file';
import { describeBackupError } from '@/domain/formats/backup/backup-text';
import { useLocalizer } from '@/ui/use-localizer';
import { usePickFile } from '@/ui/use-pick-file';

type BackupPicker = {
  pickBackup: () => Promise<void>;
  clearResult: () => void;
  isBusy: boolean;
  backup: Backup | null;
  errorMessage: string | null;
};

/** `initialText` is the content of a file that was picked on another screen. */
export function useBackupPicker(initialText: string | undefined): BackupPicker {
  const localizer = useLocalizer();
  const { pickFile, isBusy, errorCode, clearError } = usePickFile(MAX_BACKUP_FILE_BYTES);
  const [result, setResult] = useState<Result<Backup, BackupError> | null>(() =>
    initialText === undefined ? null : decodeBackup(initialText),
  );

  function clearResult(): void {
    clearError();
    setResult(null);
  }

  async function pickBackup(): Promise<void> {
    clearResult();
    const file = await pickFile();
    if (file) setResult('text' in file ? decodeBackup(file.text) : { ok: false, error: { code: 'notBackup' } });
  }

  function describeCause(): string | null {
    if (errorCode === 'cannotOpen' || errorCode === 'tooLarge' || errorCode === 'legacyEncoding')
      return localizer.translate(`backup.errors.${errorCode}`);
    if (errorCode) return localizer.translate('backup.errors.notBackup');
    return result && !result.ok ? describeBackupError(result.error, localizer) : null;
  }

  const cause = describeCause();
  const errorMessage = cause && localizer.translate('backup.restore.unchanged', { cause });
  return { pickBackup, clearResult, isBusy, backup: result?.ok ? result.value : null, errorMessage };
}
