import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFullTitle } from '@/domain/text/timetable-text';
import type { Timetable } from '@/domain/timetable/app-data';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';

type DeleteTimetableDialogProps = { timetable: Timetable; onConfirm: () => void; onCancel: () => void };

export function DeleteTimetableDialog({ timetable, onConfirm, onCancel }: DeleteTimetableDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('timetables.deleteTitle', { title: getFullTitle(timetable) })}
      message={t('timetables.deleteMessage', { count: timetable.schedule.sessions.length })}
      onDismiss={onCancel}
    >
      <Button label={t('common.delete')} variant="danger" onPress={onConfirm} />
      <Button label={t('common.cancel')} variant="text" onPress={onCancel} />
    </Dialog>
  );
}
