import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Timetable } from '@/domain/timetable/app-data';
import { MAX_NAME_LENGTH } from '@/domain/timetable/limits';
import { nameSchema } from '@/domain/timetable/schemas';
import { updateTimetable } from '@/domain/timetable/timetable-edits';
import { useAppStore } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { TextField } from '@/ui/TextField';

type RenameTimetableSheetProps = { timetable: Timetable; onClose: () => void };

export function RenameTimetableSheet({ timetable, onClose }: RenameTimetableSheetProps): ReactElement {
  const { t } = useTranslation();
  const { applyEdit } = useAppStore();
  const sheetRef = useRef<SheetRef>(null);
  const [name, setName] = useState(timetable.name);
  const [label, setLabel] = useState(timetable.label);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsedName = nameSchema.safeParse(name);
  const parsedLabel = nameSchema.nullable().safeParse(label);
  const errorMessage = isSubmitted ? t('errors.nameRequired') : null;

  function saveNames(): void {
    setIsSubmitted(true);
    if (!parsedName.success || !parsedLabel.success) return;
    applyEdit((data) => updateTimetable(data, timetable.id, { name: parsedName.data, label: parsedLabel.data }));
    sheetRef.current?.close();
  }

  const fieldProps = {
    maxLength: MAX_NAME_LENGTH,
    selectTextOnFocus: true,
    returnKeyType: 'done',
    onSubmitEditing: saveNames,
  } as const;
  return (
    <Sheet
      ref={sheetRef}
      title={t('timetables.renameTitle')}
      footer={<Button label={t('common.save')} onPress={saveNames} />}
      hasUnsavedChanges={name !== timetable.name || label !== timetable.label}
      onClose={onClose}
    >
      {label !== null && (
        <TextField
          {...fieldProps}
          autoFocus
          size="large"
          label={t('timetables.label')}
          value={label}
          onChangeText={setLabel}
          error={parsedLabel.success ? null : errorMessage}
        />
      )}
      <TextField
        {...fieldProps}
        autoFocus={label === null}
        size={label === null ? 'large' : 'regular'}
        label={t('timetables.name')}
        value={name}
        onChangeText={setName}
        error={parsedName.success ? null : errorMessage}
      />
    </Sheet>
  );
}
