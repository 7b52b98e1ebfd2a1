import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeContents } from '@/domain/formats/backup/backup-text';
import { isDataEmpty } from '@/domain/formats/backup/restore';
import type { ScreenProps } from '@/navigation/routes';
import { useAppState } from '@/store/hooks';
import type { RecoveryCopy } from '@/store/recovery-copies';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Screen } from '@/ui/screen/Screen';
import { ScreenBody } from '@/ui/screen/ScreenContent';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';
import { useLocalizer } from '@/ui/use-localizer';

import { ActionCard } from './ActionCard';
import { RecoveryList } from './RecoveryList';
import { RecoverySheet } from './RecoverySheet';
import { RestoreSheet } from './RestoreSheet';
import { useBackupPicker } from './use-backup-picker';
import { useRecoveryCopies } from './use-recovery-copies';
import { useShareBackup } from './use-share-backup';

export function BackupScreen({ route }: ScreenProps<'Backup'>): ReactElement {
  const { t } = useTranslation();
  const localizer = useLocalizer();
  const data = useAppState((state) => state.data);
  const backupExport = useShareBackup();
  const backupPicker = useBackupPicker(route.params?.text);
  const recovery = useRecoveryCopies();
  const [chosenCopy, setChosenCopy] = useState<RecoveryCopy | 'newest' | null>(
    route.params?.opensRecovery ? 'newest' : null,
  );
  const openCopy = chosenCopy === 'newest' ? recovery.copies?.[0] : chosenCopy;
  const isRestorePrimary = isDataEmpty(data);

  return (
    <>
      <Screen header={<ScreenHeader title={t('backup.title')} />}>
        <ScreenBody>
          <ActionCard
            icon={Share}
            title={t('backup.create.title')}
            detail={backupExport.isAvailable ? describeContents(data, localizer) : null}
            message={t('backup.create.message')}
            errorMessage={backupExport.errorMessage}
          >
            <Button
              variant={isRestorePrimary ? 'secondary' : 'primary'}
              label={t('backup.create.action')}
              isDisabled={!backupExport.isAvailable}
              isBusy={backupExport.isBusy}
              onPress={backupExport.shareBackup}
            />
          </ActionCard>
          <ActionCard
            icon={ArchiveRestore}
            title={t('backup.restore.title')}
            detail={t('backup.restore.detail')}
            message={t('backup.restore.message')}
          >
            <Button
              variant={isRestorePrimary ? 'primary' : 'secondary'}
              label={t('backup.restore.action')}
              isBusy={backupPicker.isBusy}
              onPress={backupPicker.pickBackup}
            />
          </ActionCard>
          <RecoveryList copies={recovery.copies} onRetry={recovery.loadCopies} onOpenCopy={setChosenCopy} />
        </ScreenBody>
      </Screen>
      {backupPicker.backup && <RestoreSheet backup={backupPicker.backup} onClose={backupPicker.clearResult} />}
      {openCopy && <RecoverySheet copy={openCopy} onDelete={recovery.deleteCopy} onClose={() => setChosenCopy(null)} />}
      {backupPicker.errorMessage !== null && (
        <Dialog
          title={t('backup.restore.failed')}
          message={backupPicker.errorMessage}
          onDismiss={backupPicker.clearResult}
        >
          <Button label={t('backup.restore.chooseAnother')} onPress={backupPicker.pickBackup} />
          <Button variant="text" label={t('common.cancel')} onPress={backupPicker.clearResult} />
        </Dialog>
      )}
    </>
  );
}
