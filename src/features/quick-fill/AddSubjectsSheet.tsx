import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { joinText } from '@/domain/text/join-text';
import {
  createPreset,
  getPresetKey,
  listPresets,
  type SubjectPreset,
} from '@/domain/timetable/quick-fill/subject-presets';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { LocationField, SubjectField } from '@/ui/ClassTextFields';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import type { TextFieldRef } from '@/ui/TextField';

type AddSubjectsSheetProps = {
  presets: SubjectPreset[];
  onAdd: (preset: SubjectPreset) => void;
  onSelect: (preset: SubjectPreset) => void;
  onClose: () => void;
};

/** The Return key adds a subject and keeps the keyboard open, so a whole list needs no tap. */
export function AddSubjectsSheet({ presets, onAdd, onSelect, onClose }: AddSubjectsSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheetRef = useRef<SheetRef>(null);
  const subjectFieldRef = useRef<TextFieldRef>(null);
  const [subject, setSubject] = useState('');
  const [location, setLocation] = useState('');
  const [addedPresets, setAddedPresets] = useState<SubjectPreset[]>([]);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasSubject = subject.trim() !== '';
  const hasText = hasSubject || location.trim() !== '';

  function addSubject(): void {
    setIsSubmitted(!hasSubject);
    if (!hasSubject) return;
    const preset = createPreset(presets, subject, location);
    onAdd(preset);
    if (addedPresets.length === 0) onSelect(preset);
    setAddedPresets(listPresets([...addedPresets, preset]));
    setSubject('');
    setLocation('');
  }

  function continueEntry(): void {
    addSubject();
    subjectFieldRef.current?.focus();
  }

  function finishEntry(chosenPreset?: SubjectPreset): void {
    if (hasText) addSubject();
    if (chosenPreset) onSelect(chosenPreset);
    if (hasSubject || !hasText) sheetRef.current?.close();
  }

  const submitProps = {
    returnKeyType: 'next',
    blurOnSubmit: false,
    onSubmitEditing: () => (hasText ? continueEntry() : finishEntry()),
  } as const;
  return (
    <Sheet
      ref={sheetRef}
      title={t('quickFill.add.title')}
      action={<TextButton icon={Plus} label={t('quickFill.add.action')} onPress={continueEntry} />}
      footer={<Button label={t('quickFill.add.finish')} onPress={() => finishEntry()} />}
      hasUnsavedChanges={hasText}
      onClose={onClose}
    >
      <SubjectField
        {...submitProps}
        ref={subjectFieldRef}
        autoFocus
        value={subject}
        onChangeText={setSubject}
        error={isSubmitted && !hasSubject ? t('errors.subjectRequired') : null}
      />
      <LocationField {...submitProps} value={location} onChangeText={setLocation} />
      <Text variant="caption" color="textSecondary">
        {t('quickFill.add.hint')}
      </Text>
      <ChipGroup>
        {addedPresets.map((preset) => (
          <Chip
            key={getPresetKey(preset)}
            role="button"
            label={joinText([preset.subject, preset.location])}
            dotColor={preset.color}
            onPress={() => finishEntry(preset)}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
