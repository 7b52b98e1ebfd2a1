import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionDraft } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';

type RemoveClassDialogProps = { session: SessionDraft; onResolve: (isConfirmed: boolean) => void };

export function RemoveClassDialog({ session, onResolve }: RemoveClassDialogProps): ReactElement {
  const { t } = useTranslation();
  const details = (['teacher', 'note'] as const).map(
    (field) => session[field] && `${t(`common.fields.${field}`)}: ${session[field]}`,
  );
  return (
    <Dialog
      title={t('quickFill.remove.title', { subject: session.subject })}
      message={joinText([t('quickFill.remove.message'), ...details], '\n')}
      onDismiss={() => onResolve(false)}
    >
      <Button label={t('quickFill.remove.cancel')} onPress={() => onResolve(false)} />
      <Button label={t('quickFill.remove.confirm')} variant="danger" onPress={() => onResolve(true)} />
    </Dialog>
  );
}

type UnusedSubjectsDialogProps = { labels: string[]; onDiscard: () => void; onCancel: () => void };

export function UnusedSubjectsDialog({ labels, onDiscard, onCancel }: UnusedSubjectsDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('quickFill.unused.title', { count: labels.length })}
      message={t('quickFill.unused.message', { subjects: labels.join(', ') })}
      onDismiss={onCancel}
    >
      <Button label={t('common.discard.cancel')} onPress={onCancel} />
      <Button label={t('quickFill.unused.confirm')} variant="secondary" onPress={onDiscard} />
    </Dialog>
  );
}
