import Palette from 'lucide-react-native/icons/palette';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { ScreenProps } from '@/navigation/routes';
import { useActiveSchedule } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ColorDot } from '@/ui/ColorDot';
import { ListRow } from '@/ui/ListRow';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { TextButton } from '@/ui/TextButton';
import { useSubmitOnce } from '@/ui/use-submit-once';

import { DayFields } from './DayFields';
import { type PickerName, PickerSheet } from './PickerSheet';
import { SubjectFields } from './SubjectFields';
import { SubjectScopeSwitch } from './SubjectScopeSwitch';
import { TimeFields } from './TimeFields';
import { useClassActions } from './use-class-actions';
import { type ClassFormValues, useClassForm } from './use-class-form';
import { useSubjectScope } from './use-subject-scope';

export function ClassEditorSheet({ navigation, route }: ScreenProps<'ClassEditor'>): ReactElement {
  const { t } = useTranslation();
  // The schedule from when the sheet opened, so that the form does not change while it slides out after a save.
  const [schedule] = useState(useActiveSchedule());
  const session = schedule.sessions.find(({ id }) => id === route.params?.sessionId);
  const { values, hasChanges, setValues } = useClassForm(schedule, session, route.params);
  const subjectScope = useSubjectScope(schedule.sessions, session, values);
  const { saveClass, deleteClass } = useClassActions(session?.id);
  const submitOnce = useSubmitOnce();
  const sheetRef = useRef<SheetRef>(null);
  const [saveError, setSaveError] = useState<string | null>(null);
  const [pickerName, setPickerName] = useState<PickerName | null>(null);
  const timeError = values.durationMin > 0 ? null : t('classEditor.endBeforeStart');
  const errorMessage = timeError ?? saveError;

  function handleChange(changes: Partial<ClassFormValues>): void {
    setValues(changes);
    setSaveError(null);
  }

  function handleSave(): boolean {
    if (timeError !== null) return false;
    const message = saveClass(values, subjectScope?.isOn ?? false);
    setSaveError(message);
    if (message === null) sheetRef.current?.close();
    return message === null;
  }

  function handleDelete(): boolean {
    if (session) deleteClass(session);
    sheetRef.current?.close();
    return true;
  }

  function openPicker(name: PickerName): void {
    Keyboard.dismiss();
    setPickerName(name);
  }

  return (
    <>
      <Sheet
        ref={sheetRef}
        title={t(session ? 'classEditor.editTitle' : 'common.addClass')}
        action={
          session && (
            <TextButton
              icon={Trash}
              color="danger"
              label={t('common.delete')}
              onPress={() => submitOnce(handleDelete)}
            />
          )
        }
        footer={
          <>
            {errorMessage !== null && <Banner message={errorMessage} />}
            <Button label={t('common.save')} onPress={() => submitOnce(handleSave)} />
          </>
        }
        hasUnsavedChanges={hasChanges}
        onClose={navigation.goBack}
      >
        <SubjectFields values={values} onChange={handleChange} isNewClass={!session} sessions={schedule.sessions} />
        {subjectScope?.hasChanges && <SubjectScopeSwitch scope={subjectScope} />}
        <DayFields values={values} onChange={handleChange} allowsSeveralDays={!session} />
        <TimeFields values={values} onChange={handleChange} schedule={schedule} onOpenPicker={openPicker} />
        <View>
          <ListRow
            icon={Palette}
            title={t('common.fields.color')}
            trailing={<ColorDot color={values.color} size={24} />}
            onPress={() => openPicker('color')}
          />
          <ListRow
            icon={StickyNote}
            title={t('common.fields.note')}
            value={values.note.trim() || undefined}
            onPress={() => openPicker('note')}
          />
        </View>
      </Sheet>
      {pickerName && (
        <PickerSheet
          name={pickerName}
          values={values}
          subjectScope={subjectScope}
          onChange={handleChange}
          onClose={() => setPickerName(null)}
        />
      )}
    </>
  );
}
