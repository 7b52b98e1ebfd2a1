import type { Term } from '@/domain/schedule/types';
import { describeEditError } from '@/domain/text/edit-error-text';
import type { IsoDate } from '@/domain/time/date';
import { setTermBound } from '@/domain/timetable/term-edits';
import { useAppState, useAppStore } from '@/store/hooks';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useLocalizer } from '@/ui/use-localizer';

import { useFormStore } from './form-store';

/** Returns a function that stores a bound of the term at once, because it belongs to the timetable and not the class. */
export function useSaveTermBound(): (bound: keyof Term, date: IsoDate) => void {
  const localizer = useLocalizer();
  const timetableId = useAppState((state) => state.data.settings.activeTimetableId);
  const { editSchedule } = useAppStore();
  const formStore = useFormStore();
  const showToast = useShowToast();

  return (bound, date) => {
    const outcome = editSchedule(timetableId, (schedule) => setTermBound(schedule, bound, date));
    if (!outcome.ok) return showToast({ message: describeEditError(outcome.error, localizer) });
    formStore.setState(({ target }) => ({
      target: { ...target, schedule: setTermBound(target.schedule, bound, date) },
    }));
  };
}
