import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PresetEdit, SubjectPreset } from '@/domain/timetable/quick-fill/subject-presets';
import { getSubjectChanges } from '@/domain/timetable/subjects';
import { Button } from '@/ui/Button';
import { LocationField, SubjectField } from '@/ui/ClassTextFields';
import { ColorGrid } from '@/ui/pickers/ColorGrid';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { Text } from '@/ui/Text';

type EditSubjectSheetProps = { preset: SubjectPreset; onSave: (edit: PresetEdit) => void; onClose: () => void };

export function EditSubjectSheet({ preset, onSave, onClose }: EditSubjectSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheetRef = useRef<SheetRef>(null);
  const [subject, setSubject] = useState(preset.subject);
  const [location, setLocation] = useState(preset.location);
  const [color, setColor] = useState(preset.color);
  const editedPreset = { ...preset, subject: subject.trim(), location: location.trim(), color };

  function saveSubject(): void {
    if (editedPreset.subject === '') return;
    onSave({ original: preset, edited: editedPreset });
    sheetRef.current?.close();
  }

  return (
    <Sheet
      ref={sheetRef}
      title={t('quickFill.edit.title')}
      footer={<Button label={t('common.save')} onPress={saveSubject} />}
      hasUnsavedChanges={Object.keys(getSubjectChanges(preset, editedPreset)).length > 0}
      onClose={onClose}
    >
      <SubjectField
        value={subject}
        onChangeText={setSubject}
        error={editedPreset.subject === '' ? t('errors.subjectRequired') : null}
      />
      <LocationField value={location} onChangeText={setLocation} onSubmitEditing={saveSubject} />
      <Text aria-hidden variant="caption" color="textSecondary">
        {t('common.fields.color')}
      </Text>
      <ColorGrid value={color} onChange={setColor} />
      <Text variant="caption" color="textSecondary">
        {t('quickFill.edit.hint')}
      </Text>
    </Sheet>
  );
}
