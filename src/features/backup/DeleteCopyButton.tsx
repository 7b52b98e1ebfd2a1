import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { TextButton } from '@/ui/TextButton';

export function DeleteCopyButton({ onConfirm }: { onConfirm: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);

  function confirmDelete(): void {
    closeDialog();
    onConfirm();
  }

  return (
    <>
      <TextButton color="danger" label={t('common.delete')} onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <Dialog
          title={t('backup.recovery.deleteTitle')}
          message={t('backup.recovery.deleteMessage')}
          onDismiss={closeDialog}
        >
          <Button label={t('common.cancel')} onPress={closeDialog} />
          <Button variant="danger" label={t('common.delete')} onPress={confirmDelete} />
        </Dialog>
      )}
    </>
  );
}
