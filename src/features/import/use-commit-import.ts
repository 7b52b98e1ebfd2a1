import { usePreventRemoveContext, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Result } from '@/domain/common/result';
import { getTimetableTitle } from '@/domain/text/timetable-text';
import { type AppData, getTimetable } from '@/domain/timetable/app-data';
import { updateSettings } from '@/domain/timetable/settings-edits';
import { describeTimetableError, type TimetableError } from '@/domain/timetable/timetable-edits';
import { useAppNavigation } from '@/navigation/routes';
import { useAppStore } from '@/store/hooks';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useSubmitOnce } from '@/ui/use-submit-once';

/** Stores a draft and makes its timetable active. */
type ImportEdit = (data: AppData) => Result<AppData, TimetableError>;
/** Reverts an `ImportEdit` that replaced a timetable of `previousData`. */
type UndoEdit = (data: AppData, previousData: AppData) => AppData;

/**
 * `commitImport` applies `edit` once, confirms it and leaves the import. It goes home, unless a link interrupted a form
 * with unsaved changes: then it returns to that form, whose timetable stays active.
 */
export function useCommitImport(): { commitImport: (edit: ImportEdit, undoEdit?: UndoEdit) => void; isSaved: boolean } {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const route = useRoute();
  const { preventedRoutes } = usePreventRemoveContext();
  const { state, applyEdit } = useAppStore();
  const showToast = useShowToast();
  const submitOnce = useSubmitOnce();
  const [popCount, setPopCount] = useState<number | null>(null);

  // Leaving in an effect lets the screen's own discard guard see `isSaved` first.
  useEffect(() => {
    if (popCount !== null) navigation.pop(popCount);
  }, [navigation, popCount]);

  function applyImport(edit: ImportEdit, undoEdit?: UndoEdit): boolean {
    const previousData = state.getState().data;
    const result = edit(previousData);
    if (!result.ok) {
      showToast({ message: describeTimetableError(result.error, t) });
      return false;
    }

    const { routes, index } = navigation.getState();
    const formIndex = routes.map(({ key }) => key !== route.key && key in preventedRoutes).lastIndexOf(true);
    const { activeTimetableId } = (formIndex === -1 ? result.value : previousData).settings;
    applyEdit(() => updateSettings(result.value, { activeTimetableId }));
    setPopCount(index - Math.max(formIndex, 0));

    const title = getTimetableTitle(getTimetable(result.value, result.value.settings.activeTimetableId));
    showToast({
      message: t(undoEdit ? 'linkImport.preview.replaced' : 'linkImport.preview.saved', { title }),
      action: undoEdit && { label: t('common.undo'), onPress: () => applyEdit((data) => undoEdit(data, previousData)) },
    });
    return true;
  }

  return {
    commitImport: (edit, undoEdit) => submitOnce(() => applyImport(edit, undoEdit)),
    isSaved: popCount !== null,
  };
}
