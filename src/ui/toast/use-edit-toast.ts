import { describeEditError } from '@/domain/text/edit-error-text';
import type { EditError, EditOutcome } from '@/domain/timetable/edit-error';
import { useLocalizer } from '@/ui/use-localizer';

import { useShowToast } from './ToastProvider';

/** Returns a function that shows `message` with Undo for a successful edit, and otherwise the edit's error. */
export function useEditToast(): (outcome: EditOutcome, message: string, toastId?: string) => void {
  const localizer = useLocalizer();
  const showToast = useShowToast();

  function showError(error: EditError | null): void {
    if (error) showToast({ message: describeEditError(error, localizer) });
  }

  return (outcome, message, toastId) => {
    if (!outcome.ok) return showError(outcome.error);
    const action = { label: localizer.translate('common.undo'), onPress: () => showError(outcome.value.undoEdit()) };
    showToast({ id: toastId, message, action });
  };
}
