import { useTranslation } from 'react-i18next';

import type { ClassSession } from '@/domain/schedule/types';
import { describeEditError } from '@/domain/text/edit-error-text';
import { deleteSession, purgeSession, restoreSession } from '@/domain/timetable/session-deletion';
import { addSessions, updateSession } from '@/domain/timetable/session-edits';
import { useAdapters } from '@/platform/adapters-context';
import { useAppStore } from '@/store/hooks';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useLocalizer } from '@/ui/use-localizer';

import type { ClassFormValues } from './use-class-form';

type ClassActions = {
  /** Updates the edited session, or adds one session per weekday. Returns an error message, or null on success. */
  saveClass: (values: ClassFormValues, appliesToSubject: boolean) => string | null;
  deleteClass: (session: ClassSession) => void;
};

export function useClassActions(editedSessionId: string | undefined): ClassActions {
  const { t } = useTranslation();
  const localizer = useLocalizer();
  const { clock } = useAdapters();
  const { applyEdit, tryEdit } = useAppStore();
  const showToast = useShowToast();

  function saveClass({ weekdays, ...fields }: ClassFormValues, appliesToSubject: boolean): string | null {
    const drafts = weekdays.map((weekday) => ({ ...fields, weekday }));
    const [firstDraft] = drafts;
    if (!firstDraft) return t(fields.subject.trim() ? 'errors.weekdayRequired' : 'errors.subjectRequired');
    const error = tryEdit((data) =>
      editedSessionId
        ? updateSession(data, editedSessionId, firstDraft, appliesToSubject ? 'subject' : 'session')
        : addSessions(data, data.settings.activeTimetableId, drafts),
    );
    return error && describeEditError(error, localizer);
  }

  function restoreClass({ id, subject }: ClassSession): void {
    const error = tryEdit((data) => restoreSession(data, id));
    if (error)
      showToast({ message: t('classEditor.undoFailed', { subject, reason: describeEditError(error, localizer) }) });
  }

  function deleteClass(session: ClassSession): void {
    applyEdit((data) => deleteSession(data, session.id, clock.getNow()));
    showToast({
      id: session.id,
      message: t('common.deleted', { name: session.subject }),
      action: { label: t('common.undo'), onPress: () => restoreClass(session) },
      onClose: () => applyEdit((data) => purgeSession(data, session.id)),
    });
  }

  return { saveClass, deleteClass };
}
