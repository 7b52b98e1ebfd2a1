import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinText } from '@/domain/text/join-text';
import type { LostDetails } from '@/domain/timetable/quick-fill/session-change';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';

type RemoveClassDialogProps = { details: LostDetails; onResolve: (isConfirmed: boolean) => void };

export function RemoveClassDialog({ details, onResolve }: RemoveClassDialogProps): ReactElement {
  const { t } = useTranslation();
  const lines = [
    t('quickFill.remove.message'),
    ...(['teacher', 'note'] as const).map(
      (field) => details[field] && `${t(`common.fields.${field}`)}: ${details[field]}`,
    ),
    details.hasDates ? t('quickFill.remove.dates') : null,
    details.overrideCount > 0 ? t('quickFill.remove.overrides', { count: details.overrideCount }) : null,
  ];
  return (
    <Dialog
      title={t('quickFill.remove.title', { subject: details.subject })}
      message={joinText(lines, '\n')}
      onDismiss={() => onResolve(false)}
    >
      <Button label={t('quickFill.remove.cancel')} onPress={() => onResolve(false)} />
      <Button label={t('quickFill.remove.confirm')} variant="danger" onPress={() => onResolve(true)} />
    </Dialog>
  );
}
