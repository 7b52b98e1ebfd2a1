import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createEmptyDraft, type Timetable } from '@/domain/timetable/app-data';
import { MAX_NAME_LENGTH } from '@/domain/timetable/limits';
import { nameSchema } from '@/domain/timetable/schemas';
import { moveRemindersToActiveTimetable } from '@/domain/timetable/settings-edits';
import {
  addTimetable,
  describeTimetableError,
  duplicateTimetable,
  type TimetableError,
} from '@/domain/timetable/timetable-edits';
import { useAdapters } from '@/platform/adapters-context';
import { useAppStore } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { SwitchRow } from '@/ui/SwitchRow';
import { TextField } from '@/ui/TextField';
import { useSubmitOnce } from '@/ui/use-submit-once';

type CreateTimetableSheetProps = {
  /** The timetable to duplicate. Without it the new timetable is empty. */
  source?: Timetable;
  onCreate: () => void;
  onClose: () => void;
};

export function CreateTimetableSheet({ source, onCreate, onClose }: CreateTimetableSheetProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const { applyEdit, tryEdit } = useAppStore();
  const submitOnce = useSubmitOnce();
  const sheetRef = useRef<SheetRef>(null);
  const [name, setName] = useState('');
  const [movesReminders, setMovesReminders] = useState(true);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [error, setError] = useState<TimetableError | null>(null);
  const parsedName = nameSchema.safeParse(name);

  function createTimetable(): boolean {
    setIsSubmitted(true);
    if (!parsedName.success) return false;
    const addError = tryEdit((data) =>
      source
        ? duplicateTimetable(data, source.id, parsedName.data, clock.getNow())
        : addTimetable(data, createEmptyDraft(parsedName.data), { kind: 'own', label: null }, clock.getNow()),
    );
    setError(addError);
    if (addError) return false;
    if (movesReminders) applyEdit(moveRemindersToActiveTimetable);
    sheetRef.current?.close();
    onCreate();
    return true;
  }

  return (
    <Sheet
      ref={sheetRef}
      title={t(source ? 'timetables.duplicateTitle' : 'timetables.newTitle')}
      footer={
        <>
          {error && <Banner message={describeTimetableError(error, t)} />}
          <Button label={t('timetables.create')} onPress={() => submitOnce(createTimetable)} />
        </>
      }
      hasUnsavedChanges={name !== ''}
      onClose={onClose}
    >
      <TextField
        autoFocus
        size="large"
        label={t('timetables.name')}
        placeholder={t('timetables.namePlaceholder')}
        returnKeyType="done"
        maxLength={MAX_NAME_LENGTH}
        value={name}
        onChangeText={setName}
        onSubmitEditing={() => submitOnce(createTimetable)}
        error={isSubmitted && !parsedName.success ? t('errors.nameRequired') : null}
      />
      <SwitchRow
        title={t('timetables.moveReminders')}
        description={t('timetables.moveRemindersDescription')}
        isOn={movesReminders}
        onChange={setMovesReminders}
      />
    </Sheet>
  );
}
