import Merge from 'lucide-react-native/icons/merge';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  adoptMergeTarget,
  findMergeTarget,
  type PresetEdit,
  type SubjectPreset,
} from '@/domain/timetable/quick-fill/subject-presets';
import { getSubjectChanges } from '@/domain/timetable/subjects';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { LocationField, SubjectField } from '@/ui/ClassTextFields';
import { ColorGrid } from '@/ui/pickers/ColorGrid';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { Text } from '@/ui/Text';
import { useSubmitOnce } from '@/ui/use-submit-once';

type EditSubjectSheetProps = {
  preset: SubjectPreset;
  presets: SubjectPreset[];
  onSave: (edit: PresetEdit) => void;
  onClose: () => void;
};

export function EditSubjectSheet({ preset, presets, onSave, onClose }: EditSubjectSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheetRef = useRef<SheetRef>(null);
  const [subject, setSubject] = useState(preset.subject);
  const [location, setLocation] = useState(preset.location);
  const [color, setColor] = useState(preset.color);
  const editedPreset = { ...preset, subject: subject.trim(), location: location.trim(), color };
  const edit = { original: preset, edited: editedPreset };
  const mergeTarget = findMergeTarget(presets, edit);
  const hasChanges = Object.keys(getSubjectChanges(preset, editedPreset)).length > 0;
  const submitOnce = useSubmitOnce();

  function saveSubject(): void {
    submitOnce(() => {
      if (editedPreset.subject === '') return false;
      if (hasChanges) onSave(adoptMergeTarget(presets, edit));
      sheetRef.current?.close();
      return true;
    });
  }

  return (
    <Sheet
      ref={sheetRef}
      title={t('quickFill.edit.title')}
      footer={
        <>
          {mergeTarget && (
            <Banner tone="accent" icon={Merge} message={t('quickFill.edit.merge', { subject: mergeTarget.subject })} />
          )}
          <Button label={t('common.save')} onPress={saveSubject} />
        </>
      }
      hasUnsavedChanges={hasChanges}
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
