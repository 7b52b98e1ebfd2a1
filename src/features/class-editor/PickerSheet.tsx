import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { getEndMin } from '@/domain/time/minutes';
import { MAX_NOTE_LENGTH } from '@/domain/timetable/limits';
import { Button } from '@/ui/Button';
import { ColorGrid } from '@/ui/pickers/ColorGrid';
import { TimeSheet } from '@/ui/pickers/TimeSheet';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { CompactText } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

import { SubjectScopeSwitch } from './SubjectScopeSwitch';
import type { ClassFieldsProps, ClassFormValues } from './use-class-form';
import type { SubjectScope } from './use-subject-scope';

export type PickerName = 'startTime' | 'endTime' | 'color' | 'note';

type PickerSheetProps = ClassFieldsProps & { name: PickerName; subjectScope: SubjectScope | null; onClose: () => void };

/** The sheet above the editor. Each picker keeps its value however it is closed. */
export function PickerSheet({ name, values, subjectScope, onChange, onClose }: PickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheetRef = useRef<SheetRef>(null);

  function applyTime(changes: Partial<ClassFormValues>): void {
    onChange(changes);
    onClose();
  }

  function selectColor(color: string): void {
    onChange({ color });
    sheetRef.current?.close();
  }

  switch (name) {
    case 'startTime':
      return (
        <TimeSheet
          title={t('classEditor.startTime')}
          initialMinute={values.startMin}
          onClose={(startMin) => applyTime({ startMin })}
        />
      );
    case 'endTime':
      return (
        <TimeSheet
          isEndTime
          title={t('classEditor.endTime')}
          initialMinute={getEndMin(values)}
          onClose={(endMin) => applyTime({ durationMin: endMin - values.startMin })}
        />
      );
    case 'color':
      return (
        <Sheet ref={sheetRef} title={t('common.fields.color')} onClose={onClose}>
          <ColorGrid value={values.color} onChange={selectColor} />
          {subjectScope && <SubjectScopeSwitch scope={subjectScope} />}
        </Sheet>
      );
    case 'note':
      return (
        <Sheet
          ref={sheetRef}
          title={t('common.fields.note')}
          action={
            <CompactText
              variant="caption"
              color="textSecondary"
            >{`${values.note.length} / ${MAX_NOTE_LENGTH}`}</CompactText>
          }
          footer={<Button label={t('common.done')} onPress={() => sheetRef.current?.close()} />}
          onClose={onClose}
        >
          <TextField
            multiline
            autoFocus
            autoCorrect
            label={t('classEditor.noteLabel')}
            placeholder={t('classEditor.notePlaceholder')}
            maxLength={MAX_NOTE_LENGTH}
            value={values.note}
            onChangeText={(note) => onChange({ note })}
          />
        </Sheet>
      );
  }
}
