import { useState } from 'react';
import { Keyboard } from 'react-native';

import { describeOverlapDays } from '@/domain/text/course-text';
import { describeEditError } from '@/domain/text/edit-error-text';
import { joinText } from '@/domain/text/join-text';
import type { IsoDate } from '@/domain/time/date';
import { findTimetable } from '@/domain/timetable/app-data';
import { createFormTarget, type FormTarget, getDateToShow } from '@/domain/timetable/class-form/form-target';
import { cancelCollisions, planSave, type SavePlan } from '@/domain/timetable/class-form/plan-save';
import { listSharedFields } from '@/domain/timetable/class-form/shared-fields';
import type { EditError } from '@/domain/timetable/edit-error';
import { resetOccurrence } from '@/domain/timetable/occurrence-edits';
import { useAppStore, useToday } from '@/store/hooks';
import { useEditToast } from '@/ui/toast/use-edit-toast';
import { useLocalizer } from '@/ui/use-localizer';
import { useSubmitOnce } from '@/ui/use-submit-once';

import type { ConfirmSaveDialogProps, SaveAnswer } from './ConfirmSaveDialog';
import type { FormStore } from './form-store';
import { useDeleteSession } from './use-delete-session';

type ClassActions = {
  saveClass: () => void;
  deleteClass: () => void;
  /** Makes the edited date the usual class again. */
  resetClass: () => void;
  /** The question that the last `saveClass` is waiting on. */
  confirmation: ConfirmSaveDialogProps | null;
};

/** `onFinish` follows the first action that succeeds. It receives the date to which home has to page, if any. */
export function useClassActions(
  store: FormStore,
  timetableId: string,
  onFinish: (shownDate: IsoDate | null) => void,
): ClassActions {
  const localizer = useLocalizer();
  const today = useToday();
  const { state, editSchedule } = useAppStore();
  const showEditToast = useEditToast();
  const deleteSession = useDeleteSession(timetableId);
  const submitOnce = useSubmitOnce();
  const [unconfirmedPlan, setUnconfirmedPlan] = useState<SavePlan | null>(null);

  /** An Undo can change the schedule while the editor is open. */
  function getCurrentTarget(): FormTarget {
    const { schedule, request } = store.getState().target;
    return createFormTarget(findTimetable(state.getState().data, timetableId)?.schedule ?? schedule, request);
  }

  function showError(error: EditError): false {
    const { target, values } = store.getState();
    const days =
      error.code === 'overlap' ? describeOverlapDays(target.schedule, error, values, today, localizer) : null;
    store.setState({ saveError: joinText([describeEditError(error, localizer), days], ' ') });
    return false;
  }

  function saveClass(answer?: SaveAnswer): boolean {
    const form = store.getState();
    const result = planSave(getCurrentTarget(), form.values, listSharedFields(form));
    setUnconfirmedPlan(null);
    if (!result.ok) return showError(result.error);
    const plan = { ...result.value, orphanedDates: result.value.orphanedDates.filter((date) => date >= today) };
    if (!answer && plan.collisions.length + plan.orphanedDates.length > 0) {
      Keyboard.dismiss();
      setUnconfirmedPlan(plan);
      return false;
    }
    const outcome = editSchedule(timetableId, () =>
      answer === 'cancelCollisions' ? cancelCollisions(plan, form.values.date) : plan.schedule,
    );
    if (!outcome.ok) return showError(outcome.error);
    onFinish(plan.shownDate);
    return true;
  }

  function deleteClass(): true {
    const { session } = getCurrentTarget();
    if (session) deleteSession(session);
    onFinish(null);
    return true;
  }

  function resetClass(): true {
    const target = getCurrentTarget();
    const { session, date } = target;
    if (session)
      showEditToast(
        editSchedule(timetableId, (schedule) => resetOccurrence(schedule, { sessionId: session.id, date })),
        localizer.translate('classEditor.resetDone', {
          subject: session.subject,
          date: localizer.formatDate(date, 'short', today),
        }),
      );
    onFinish(getDateToShow(target, date));
    return true;
  }

  return {
    saveClass: () => submitOnce(saveClass),
    deleteClass: () => submitOnce(deleteClass),
    resetClass: () => submitOnce(resetClass),
    confirmation: unconfirmedPlan && {
      plan: unconfirmedPlan,
      onAnswer: (answer) => submitOnce(() => saveClass(answer)),
      onCancel: () => setUnconfirmedPlan(null),
    },
  };
}
