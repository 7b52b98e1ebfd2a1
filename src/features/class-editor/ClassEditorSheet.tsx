import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { type ComponentProps, type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { IsoDate } from '@/domain/time/date';
import { getActiveTimetable } from '@/domain/timetable/app-data';
import { createFormTarget, isOccurrenceEdit } from '@/domain/timetable/class-form/form-target';
import type { ScreenProps } from '@/navigation/routes';
import { useAppStore, useToday } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { TextButton } from '@/ui/TextButton';

import { ConfirmSaveDialog } from './ConfirmSaveDialog';
import { createFormStore, FormStoreContext, hasUnsavedChanges, useFormState } from './form-store';
import { FormError } from './FormError';
import { PickerSheets } from './PickerSheets';
import { ScopeControl } from './ScopeControl';
import { ScopeFields } from './ScopeFields';
import { SubjectFields } from './SubjectFields';
import { useClassActions } from './use-class-actions';

/** Subscribes below the editor, so that the first keystroke does not render the editor again. */
function FormSheet(props: ComponentProps<typeof Sheet>): ReactElement {
  const hasChanges = useFormState(hasUnsavedChanges);
  return <Sheet {...props} hasUnsavedChanges={hasChanges} />;
}

export function ClassEditorSheet({ navigation, route }: ScreenProps<'ClassEditor'>): ReactElement {
  const { t } = useTranslation();
  const appStore = useAppStore();
  const today = useToday();
  // The timetable from when the sheet opened, so that the form does not change while it slides out after a save.
  const [timetable] = useState(() => getActiveTimetable(appStore.state.getState().data));
  const [store] = useState(() =>
    createFormStore(createFormTarget(timetable.schedule, { ...route.params, date: route.params?.date ?? today })),
  );
  const { session, scopes, canReset } = useStore(store, (state) => state.target);
  const isOccurrence = useStore(store, ({ target, values }) => isOccurrenceEdit(target, values.scope));
  const sheetRef = useRef<SheetRef>(null);
  const shownDateRef = useRef<IsoDate | null>(null);
  const { saveClass, deleteClass, resetClass, confirmation } = useClassActions(store, timetable.id, (shownDate) => {
    shownDateRef.current = shownDate;
    sheetRef.current?.close();
  });

  function leaveEditor(): void {
    if (shownDateRef.current === null) navigation.goBack();
    else navigation.popTo('Home', { shownDate: shownDateRef.current });
  }

  const newClassTitle = t(scopes[0] === 'date' ? 'classEditor.addOnceTitle' : 'common.addClass');
  return (
    <FormStoreContext value={store}>
      <FormSheet
        ref={sheetRef}
        title={session ? t('classEditor.editTitle') : newClassTitle}
        action={
          isOccurrence
            ? canReset && <TextButton icon={RotateCcw} label={t('classEditor.reset')} onPress={resetClass} />
            : session && <TextButton icon={Trash} color="danger" label={t('common.delete')} onPress={deleteClass} />
        }
        footer={
          <>
            <FormError />
            <Button label={t('common.save')} onPress={saveClass} />
          </>
        }
        onClose={leaveEditor}
      >
        {scopes.length > 1 && <ScopeControl />}
        <SubjectFields />
        <ScopeFields />
      </FormSheet>
      <PickerSheets />
      {confirmation && <ConfirmSaveDialog {...confirmation} />}
    </FormStoreContext>
  );
}
