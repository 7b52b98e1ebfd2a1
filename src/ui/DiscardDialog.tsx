import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';

type DiscardDialogProps = { onDiscard: () => void; onCancel: () => void };

export function DiscardDialog({ onDiscard, onCancel }: DiscardDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={t('common.discard.title')} message={t('common.discard.message')} onDismiss={onCancel}>
      <Button label={t('common.discard.cancel')} onPress={onCancel} />
      <Button label={t('common.discard.confirm')} variant="danger" onPress={onDiscard} />
    </Dialog>
  );
}
