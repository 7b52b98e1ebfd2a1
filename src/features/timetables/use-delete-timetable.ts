import { useTranslation } from 'react-i18next';

import { describeEditError } from '@/domain/text/edit-error-text';
import { getTimetableTitle } from '@/domain/text/timetable-text';
import type { Timetable } from '@/domain/timetable/app-data';
import type { EditError } from '@/domain/timetable/edit-error';
import { deleteTimetable, restoreTimetable } from '@/domain/timetable/timetable-edits';
import { useAppStore, useToday } from '@/store/hooks';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useLocalizer } from '@/ui/use-localizer';

/** Returns a function that deletes a timetable and offers to undo that. */
export function useDeleteTimetable(): (timetable: Timetable) => void {
  const { t } = useTranslation();
  const localizer = useLocalizer();
  const today = useToday();
  const { state, tryEdit } = useAppStore();
  const showToast = useShowToast();

  function showError(error: EditError | null): void {
    if (error) showToast({ message: describeEditError(error, localizer) });
  }

  return (timetable) => {
    const previousData = state.getState().data;
    const error = tryEdit((data) => deleteTimetable(data, timetable.id, today));
    if (error) return showError(error);
    showToast({
      id: timetable.id,
      message: t('common.deleted', { name: getTimetableTitle(timetable) }),
      action: {
        label: t('common.undo'),
        onPress: () => showError(tryEdit((data) => restoreTimetable(data, previousData, timetable.id, today))),
      },
    });
  };
}
