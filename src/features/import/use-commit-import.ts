import { usePreventRemoveContext, useRoute } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { undoUpdate } from '@/domain/import/update/update-plan';
import { describeEditError } from '@/domain/text/edit-error-text';
import { getTimetableTitle } from '@/domain/text/timetable-text';
import { type AppData, findTimetable, getActiveTimetable, type Timetable } from '@/domain/timetable/app-data';
import type { EditResult } from '@/domain/timetable/edit-error';
import { removeUntouchedTimetable } from '@/domain/timetable/new-timetable';
import { activateTimetable } from '@/domain/timetable/settings-edits';
import { useAppNavigation } from '@/navigation/routes';
import { useAppStore } from '@/store/hooks';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useLocalizer } from '@/ui/use-localizer';
import { useSubmitOnce } from '@/ui/use-submit-once';

/** Adds or updates a timetable, and makes it active. */
type ImportEdit = (data: AppData) => EditResult<AppData>;

/**
 * `commitImport` applies `edit` once, confirms it and leaves the import. It goes home, unless a link interrupted a form
 * with unsaved changes: then it returns to that form, whose timetable stays active.
 */
export function useCommitImport(): { commitImport: (edit: ImportEdit) => void; isSaved: boolean } {
  const { t } = useTranslation();
  const localizer = useLocalizer();
  const navigation = useAppNavigation();
  const route = useRoute();
  const { preventedRoutes } = usePreventRemoveContext();
  const { state, applyEdit, tryEdit } = useAppStore();
  const showToast = useShowToast();
  const submitOnce = useSubmitOnce();
  const [popCount, setPopCount] = useState<number | null>(null);

  // Leaving in an effect lets the screen's own discard guard see `isSaved` first.
  useEffect(() => {
    if (popCount !== null) navigation.pop(popCount);
  }, [navigation, popCount]);

  function tryEditOrShowError(edit: ImportEdit): boolean {
    const error = tryEdit(edit);
    if (error) showToast({ message: describeEditError(error, localizer) });
    return !error;
  }

  function confirmImport(previousData: AppData, timetable: Timetable): void {
    const replacedTimetable = findTimetable(previousData, timetable.id);
    const isUpdate = replacedTimetable !== undefined && replacedTimetable.schedule.sessions.length > 0;
    const isChanged = isUpdate && !isEqual({ ...replacedTimetable, baseline: null }, { ...timetable, baseline: null });
    showToast({
      message: t(isUpdate ? 'linkImport.preview.replaced' : 'linkImport.preview.saved', {
        title: getTimetableTitle(timetable),
      }),
      action: isChanged
        ? {
            label: t('common.undo'),
            onPress: () => tryEditOrShowError((data) => undoUpdate(data, replacedTimetable, timetable)),
          }
        : undefined,
    });
  }

  function applyImport(edit: ImportEdit): boolean {
    const previousData = state.getState().data;
    if (!tryEditOrShowError(edit)) return false;
    confirmImport(previousData, getActiveTimetable(state.getState().data));

    const { routes, index } = navigation.getState();
    const formIndex = routes.map(({ key }) => key !== route.key && key in preventedRoutes).lastIndexOf(true);
    applyEdit((data) =>
      formIndex === -1
        ? removeUntouchedTimetable(data, t('common.defaultTimetableName'))
        : activateTimetable(data, previousData.settings.activeTimetableId),
    );
    setPopCount(index - Math.max(formIndex, 0));
    return true;
  }

  return { commitImport: (edit) => submitOnce(() => applyImport(edit)), isSaved: popCount !== null };
}
