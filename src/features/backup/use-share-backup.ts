import { useState } from 'react';

import { encodeBackup } from '@/domain/formats/backup/backup-file';
import { describeBackupError } from '@/domain/formats/backup/backup-text';
import type { ConsistencyError } from '@/domain/formats/backup/consistency';
import { useAdapters } from '@/platform/adapters-context';
import { useAppState, useToday } from '@/store/hooks';
import { useLocalizer } from '@/ui/use-localizer';
import { useShareTextFile } from '@/ui/use-share-text-file';

type BackupExport = {
  shareBackup: () => Promise<void>;
  /** False while storage is unreadable, when the file would hold only the empty placeholder. */
  isAvailable: boolean;
  isBusy: boolean;
  errorMessage: string | null;
};

export function useShareBackup(): BackupExport {
  const localizer = useLocalizer();
  const { clock } = useAdapters();
  const { shareFile, status } = useShareTextFile();
  const today = useToday();
  const data = useAppState((state) => state.data);
  const isAvailable = useAppState((state) => state.loadStatus === 'loaded');
  const [dataError, setDataError] = useState<ConsistencyError | null>(null);

  function shareBackup(): Promise<void> {
    return shareFile({ fileName: `weekglass-backup-${today}.json`, mimeType: 'application/json' }, () => {
      const result = encodeBackup(data, clock.getNow());
      setDataError(result.ok ? null : result.error);
      return result.ok ? result.value : null;
    });
  }

  function getErrorMessage(): string | null {
    if (!isAvailable) return localizer.translate('backup.create.unreadable');
    if (dataError)
      return localizer.translate('backup.create.failed', { cause: describeBackupError(dataError, localizer) });
    return status === 'failed' ? localizer.translate('backup.shareFailed') : null;
  }

  return { shareBackup, isAvailable, isBusy: status === 'busy', errorMessage: getErrorMessage() };
}
