import { useTranslation } from 'react-i18next';

import type { ClassSession } from '@/domain/schedule/types';
import { describeEditError } from '@/domain/text/edit-error-text';
import { deleteSession, purgeSession, restoreSession } from '@/domain/timetable/session-deletion';
import { useAdapters } from '@/platform/adapters-context';
import { useAppStore } from '@/store/hooks';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useLocalizer } from '@/ui/use-localizer';

/** Returns a function that deletes a session, offers Undo, and purges the session when that offer ends. */
export function useDeleteSession(timetableId: string): (session: ClassSession) => void {
  const { t } = useTranslation();
  const localizer = useLocalizer();
  const { clock } = useAdapters();
  const { applyEdit, tryEdit } = useAppStore();
  const showToast = useShowToast();

  function undoDeletion({ id, subject }: ClassSession): void {
    const error = tryEdit((data) => restoreSession(data, timetableId, id));
    if (error)
      showToast({ message: t('classEditor.undoFailed', { subject, reason: describeEditError(error, localizer) }) });
  }

  return (session) => {
    applyEdit((data) => deleteSession(data, timetableId, session.id, clock.getNow()));
    showToast({
      id: session.id,
      message: t('common.deleted', { name: session.subject }),
      action: { label: t('common.undo'), onPress: () => undoDeletion(session) },
      onClose: () => applyEdit((data) => purgeSession(data, timetableId, session.id)),
    });
  };
}
