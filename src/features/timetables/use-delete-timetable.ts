import { useTranslation } from 'react-i18next';

import { getTimetableTitle } from '@/domain/text/timetable-text';
import type { Timetable } from '@/domain/timetable/app-data';
import {
  deleteTimetable,
  describeTimetableError,
  restoreTimetable,
  type TimetableError,
} from '@/domain/timetable/timetable-edits';
import { useAppStore } from '@/store/hooks';
import { useShowToast } from '@/ui/toast/ToastProvider';

/** Returns a function that deletes a timetable and offers to undo that. */
export function useDeleteTimetable(): (timetable: Timetable) => void {
  const { t } = useTranslation();
  const { state, tryEdit } = useAppStore();
  const showToast = useShowToast();

  function showError(error: TimetableError | null): void {
    if (error) showToast({ message: describeTimetableError(error, t) });
  }

  return (timetable) => {
    const previousData = state.getState().data;
    const error = tryEdit((data) => deleteTimetable(data, timetable.id));
    if (error) return showError(error);
    showToast({
      id: timetable.id,
      message: t('common.deleted', { name: getTimetableTitle(timetable) }),
      action: {
        label: t('common.undo'),
        onPress: () => showError(tryEdit((data) => restoreTimetable(data, previousData, timetable.id))),
      },
    });
  };
}
