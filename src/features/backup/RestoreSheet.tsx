import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Backup } from '@/domain/formats/backup/backup-file';
import { describeContents, formatTimestamp } from '@/domain/formats/backup/backup-text';
import { isDataEmpty, restoreBackup } from '@/domain/formats/backup/restore';
import { useAppStore, useToday } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { useLocalizer } from '@/ui/use-localizer';
import { useSubmitOnce } from '@/ui/use-submit-once';

import { TimetableList } from './TimetableList';
import { useFinishRestore } from './use-finish-restore';

export function RestoreSheet({ backup, onClose }: { backup: Backup; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const localizer = useLocalizer();
  const { state, applyEdit } = useAppStore();
  const finishRestore = useFinishRestore();
  const submitOnce = useSubmitOnce();
  const today = useToday();
  const sheetRef = useRef<SheetRef>(null);
  // Read once, so that the warning does not change while the screen slides out after the restore.
  const [replacedData] = useState(state.getState().data);
  const isDestructive = !isDataEmpty(replacedData);

  function confirmRestore(): boolean {
    applyEdit((data) => restoreBackup(data, backup.data, today));
    void finishRestore(t('backup.restore.done'));
    return true;
  }

  return (
    <Sheet
      ref={sheetRef}
      title={t('backup.restore.question')}
      action={<TextButton label={t('common.cancel')} onPress={() => sheetRef.current?.close()} />}
      footer={
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={t(isDestructive ? 'backup.restore.replace' : 'backup.restore.confirm')}
          onPress={() => submitOnce(confirmRestore)}
        />
      }
      onClose={onClose}
    >
      {isDestructive && (
        <Banner message={t('backup.restore.warning', { contents: describeContents(replacedData, localizer) })} />
      )}
      <Text variant="caption" color="textSecondary">
        {t('backup.restore.createdAt', { time: formatTimestamp(backup.createdAt, localizer) })}
      </Text>
      <TimetableList data={backup.data} />
      <Text variant="caption" color="textSecondary">
        {t('backup.restore.alsoHolds')}
      </Text>
    </Sheet>
  );
}
