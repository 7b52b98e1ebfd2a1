import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';

type MoveRemindersDialogProps = { onSave: (movesReminders: boolean) => void; onDismiss: () => void };

export function MoveRemindersDialog({ onSave, onDismiss }: MoveRemindersDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('linkImport.moveReminders.title')}
      message={t('linkImport.moveReminders.message')}
      onDismiss={onDismiss}
    >
      <Button label={t('timetables.moveReminders')} onPress={() => onSave(true)} />
      <Button label={t('linkImport.moveReminders.decline')} variant="secondary" onPress={() => onSave(false)} />
      <Button label={t('common.cancel')} variant="text" onPress={onDismiss} />
    </Dialog>
  );
}
