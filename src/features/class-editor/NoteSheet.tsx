import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { isOccurrenceEdit } from '@/domain/timetable/class-form/form-target';
import { MAX_NOTE_LENGTH } from '@/domain/timetable/limits';
import { Button } from '@/ui/Button';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { CompactText } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

import { type PickerProps, useFormField, useFormState } from './form-store';

function NoteCounter(): ReactElement {
  const [note] = useFormField('note');
  return <CompactText variant="caption" color="textSecondary">{`${note.length} / ${MAX_NOTE_LENGTH}`}</CompactText>;
}

function NoteField({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  const [note, setNote] = useFormField('note');
  return (
    <TextField
      multiline
      autoFocus
      autoCorrect
      label={label}
      placeholder={t('classEditor.notePlaceholder')}
      maxLength={MAX_NOTE_LENGTH}
      value={note}
      onChangeText={setNote}
    />
  );
}

export function NoteSheet({ onClose }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const sheetRef = useRef<SheetRef>(null);
  const isOccurrence = useFormState(({ target, values }) => isOccurrenceEdit(target, values.scope));
  return (
    <Sheet
      ref={sheetRef}
      title={t(isOccurrence ? 'classEditor.dateNote' : 'common.fields.note')}
      action={<NoteCounter />}
      footer={<Button label={t('common.done')} onPress={() => sheetRef.current?.close()} />}
      onClose={onClose}
    >
      <NoteField label={t(isOccurrence ? 'classEditor.dateNoteLabel' : 'classEditor.noteLabel')} />
    </Sheet>
  );
}
