import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { listKnownSubjects } from '@/domain/timetable/class-form/form-values';
import { isSameSubject } from '@/domain/timetable/subjects';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';

import { useFormState } from './form-store';

function SubjectChip({ subject, color }: { subject: string; color: string }): ReactElement {
  const isSelected = useFormState(({ values }) => isSameSubject(subject, values.subject));
  const setValues = useFormState((state) => state.setValues);

  function selectSubject(): void {
    Keyboard.dismiss();
    setValues({ subject });
  }

  return <Chip label={subject} dotColor={color} isSelected={isSelected} onPress={selectSubject} />;
}

export function SubjectChips(): ReactElement | null {
  const subjects = useFormState(({ target }) => listKnownSubjects(target.schedule));
  if (subjects.length === 0) return null;
  return (
    <ChipGroup layout="scroll">
      {subjects.map(({ subject, color }) => (
        <SubjectChip key={subject} subject={subject} color={color} />
      ))}
    </ChipGroup>
  );
}
