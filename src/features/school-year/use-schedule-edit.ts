import { describeEditError } from '@/domain/text/edit-error-text';
import type { ScheduleEdit } from '@/domain/timetable/schedule-edits';
import { useAppState, useAppStore } from '@/store/hooks';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useEditToast } from '@/ui/toast/use-edit-toast';
import { useLocalizer } from '@/ui/use-localizer';

/** Each change of the rotation builds on the previous one, so only the last can be undone. */
const TOAST_ID = 'schoolYear';

/** Returns a function that edits the active schedule and shows a refusal. With `undoMessage` it also offers Undo. */
export function useScheduleEdit(): (edit: ScheduleEdit, undoMessage?: string) => void {
  const localizer = useLocalizer();
  const timetableId = useAppState((state) => state.data.settings.activeTimetableId);
  const { editSchedule } = useAppStore();
  const showToast = useShowToast();
  const showEditToast = useEditToast();

  return (edit, undoMessage) => {
    const outcome = editSchedule(timetableId, edit);
    if (undoMessage !== undefined) showEditToast(outcome, undoMessage, TOAST_ID);
    else if (!outcome.ok) showToast({ message: describeEditError(outcome.error, localizer) });
  };
}
