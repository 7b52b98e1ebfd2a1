import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SavePlan } from '@/domain/timetable/class-form/plan-save';
import { useToday } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { useLocalizer } from '@/ui/use-localizer';

export type SaveAnswer = 'save' | 'cancelCollisions';

export type ConfirmSaveDialogProps = { plan: SavePlan; onAnswer: (answer: SaveAnswer) => void; onCancel: () => void };

export function ConfirmSaveDialog({ plan, onAnswer, onCancel }: ConfirmSaveDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange } = useLocalizer();
  const today = useToday();
  const { collisions, orphanedDates } = plan;
  const cancelButton = <Button variant="text" label={t('common.discard.cancel')} onPress={onCancel} />;

  if (!collisions[0]) {
    const dates = orphanedDates.map((date) => formatDate(date, 'dayMonth', today)).join(', ');
    return (
      <Dialog
        title={t('classEditor.orphans.title', { count: orphanedDates.length })}
        message={t('classEditor.orphans.message', { dates })}
        onDismiss={onCancel}
      >
        <Button variant="danger" label={t('classEditor.orphans.confirm')} onPress={() => onAnswer('save')} />
        {cancelButton}
      </Dialog>
    );
  }

  const lines = collisions.map((other) =>
    t('errors.overlap', { subject: other.subject, time: formatTimeRange(other) }),
  );
  return (
    <Dialog title={t('classEditor.collision.title')} message={lines.join('\n')} onDismiss={onCancel}>
      <Button
        label={
          collisions.length === 1
            ? t('classEditor.collision.cancelOne', { subject: collisions[0].subject })
            : t('classEditor.collision.cancelAll')
        }
        onPress={() => onAnswer('cancelCollisions')}
      />
      <Button
        variant="secondary"
        label={t('classEditor.collision.keep', { count: collisions.length })}
        onPress={() => onAnswer('save')}
      />
      {cancelButton}
    </Dialog>
  );
}
