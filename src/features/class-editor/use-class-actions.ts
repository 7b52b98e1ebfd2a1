import { useTranslation } from 'react-i18next';

import { getUsualPeriods, matchPeriods } from '@/domain/schedule/session-time';
import type { ClassSession, SessionDraft } from '@/domain/schedule/types';
import { describeEditError } from '@/domain/text/edit-error-text';
import { deleteSession, purgeSession, restoreSession } from '@/domain/timetable/session-deletion';
import { addSessions, updateSession } from '@/domain/timetable/session-edits';
import { useAdapters } from '@/platform/adapters-context';
import { useActiveTimetable, useAppStore } from '@/store/hooks';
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
  const { applyEdit, tryEdit, editSchedule } = useAppStore();
  const { id: timetableId, schedule } = useActiveTimetable();
  const showToast = useShowToast();

  function saveClass({ weekdays, ...fields }: ClassFormValues, appliesToSubject: boolean): string | null {
    const drafts = weekdays.map((weekday): SessionDraft => ({
      overrides: [],
      ...fields,
      time: matchPeriods(fields, getUsualPeriods(schedule)),
      recurrence: { kind: 'weekday', weekday, rotationIndexes: null, dateRanges: null },
    }));
    const [firstDraft] = drafts;
    if (!firstDraft) return t(fields.subject.trim() ? 'errors.weekdayRequired' : 'errors.subjectRequired');
    const outcome = editSchedule(timetableId, (current) =>
      editedSessionId
        ? updateSession(current, editedSessionId, firstDraft, appliesToSubject ? ['color'] : [])
        : addSessions(current, drafts),
    );
    return outcome.ok ? null : describeEditError(outcome.error, localizer);
  }

  function restoreClass({ id, subject }: ClassSession): void {
    const error = tryEdit((data) => restoreSession(data, timetableId, id));
    if (error)
      showToast({ message: t('classEditor.undoFailed', { subject, reason: describeEditError(error, localizer) }) });
  }

  function deleteClass(session: ClassSession): void {
    applyEdit((data) => deleteSession(data, timetableId, session.id, clock.getNow()));
    showToast({
      id: session.id,
      message: t('common.deleted', { name: session.subject }),
      action: { label: t('common.undo'), onPress: () => restoreClass(session) },
      onClose: () => applyEdit((data) => purgeSession(data, timetableId, session.id)),
    });
  }

  return { saveClass, deleteClass };
}
