import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrphanPolicy } from '@/domain/timetable/periods/period-edits';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';

type OrphanDialogProps = { count: number; onChoose: (policy: OrphanPolicy) => void; onCancel: () => void };

/** Asks what happens to the `count` classes whose periods are removed. */
export function OrphanDialog({ count, onChoose, onCancel }: OrphanDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('periods.effects.orphaned', { count })}
      message={t('periods.orphans.message')}
      onDismiss={onCancel}
    >
      <Button variant="danger" label={t('periods.orphans.delete', { count })} onPress={() => onChoose('delete')} />
      <Button variant="secondary" label={t('periods.orphans.keep')} onPress={() => onChoose('keepTime')} />
      <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
    </Dialog>
  );
}
