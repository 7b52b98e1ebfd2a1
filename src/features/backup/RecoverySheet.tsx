import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addSalvagedData } from '@/domain/formats/backup/restore';
import { salvageStorage } from '@/domain/formats/storage/salvage';
import { describeEditError } from '@/domain/text/edit-error-text';
import type { AppData } from '@/domain/timetable/app-data';
import { useAdapters } from '@/platform/adapters-context';
import { useAppStore, useToday } from '@/store/hooks';
import { getRecoveryEntries, type RecoveryCopy } from '@/store/recovery-copies';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { useLocalizer } from '@/ui/use-localizer';
import { useShareTextFile } from '@/ui/use-share-text-file';
import { useSubmitOnce } from '@/ui/use-submit-once';

import { DeleteCopyButton } from './DeleteCopyButton';
import { SalvageSummary } from './SalvageSummary';
import { useFinishRestore } from './use-finish-restore';

type RecoverySheetProps = { copy: RecoveryCopy; onDelete: (createdAt: string) => void; onClose: () => void };

export function RecoverySheet({ copy, onDelete, onClose }: RecoverySheetProps): ReactElement {
  const { t } = useTranslation();
  const localizer = useLocalizer();
  const { clock } = useAdapters();
  const { tryEdit } = useAppStore();
  const { shareFile, status } = useShareTextFile();
  const finishRestore = useFinishRestore();
  const submitOnce = useSubmitOnce();
  const today = useToday();
  const sheetRef = useRef<SheetRef>(null);
  const [salvage] = useState(() => salvageStorage(getRecoveryEntries(copy), t('backup.recovery.name'), clock.getNow()));
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { createdAt } = copy;
  const salvagedData = salvage.data;

  function restoreCopy(addedData: AppData): boolean {
    const error = tryEdit((data) => addSalvagedData(data, addedData, today));
    if (error) {
      setErrorMessage(describeEditError(error, localizer));
      return false;
    }
    void finishRestore(t('backup.recovery.done'));
    return true;
  }

  function exportCopy(): Promise<void> {
    return shareFile({ fileName: `weekglass-recovery-${today}.json`, mimeType: 'application/json' }, () => copy.text);
  }

  function deleteCopy(timestamp: string): void {
    onDelete(timestamp);
    sheetRef.current?.close();
  }

  return (
    <Sheet
      ref={sheetRef}
      title={t('backup.recovery.title')}
      action={createdAt !== null && <DeleteCopyButton onConfirm={() => deleteCopy(createdAt)} />}
      footer={
        salvagedData && (
          <>
            {errorMessage !== null && <Banner message={errorMessage} />}
            <Button label={t('backup.restore.confirm')} onPress={() => submitOnce(() => restoreCopy(salvagedData))} />
          </>
        )
      }
      onClose={onClose}
    >
      <SalvageSummary {...salvage} />
      {status === 'failed' && <Banner message={t('backup.shareFailed')} />}
      <Button variant="secondary" label={t('backup.recovery.export')} isBusy={status === 'busy'} onPress={exportCopy} />
    </Sheet>
  );
}
