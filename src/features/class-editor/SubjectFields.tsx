import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { ClassSession } from '@/domain/schedule/types';
import { MAX_TEACHER_LENGTH } from '@/domain/timetable/limits';
import { isSameSubject, listSubjects } from '@/domain/timetable/subjects';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { LocationField, SubjectField } from '@/ui/ClassTextFields';
import { TextField } from '@/ui/TextField';
import { useIsLargeText } from '@/ui/use-font-scale';

import type { ClassFieldsProps } from './use-class-form';

type SubjectFieldsProps = ClassFieldsProps & { isNewClass: boolean; sessions: ClassSession[] };

export function SubjectFields({ values, onChange, isNewClass, sessions }: SubjectFieldsProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  function selectSubject(subject: string): void {
    Keyboard.dismiss();
    onChange({ subject });
  }

  return (
    <>
      <SubjectField autoFocus={isNewClass} value={values.subject} onChangeText={(subject) => onChange({ subject })} />
      {isNewClass && sessions.length > 0 && (
        <ChipGroup layout="scroll">
          {listSubjects(sessions).map(({ subject, color }) => (
            <Chip
              key={subject}
              label={subject}
              dotColor={color}
              isSelected={isSameSubject(subject, values.subject)}
              onPress={() => selectSubject(subject)}
            />
          ))}
        </ChipGroup>
      )}
      <View style={isLargeText ? styles.stack : styles.row}>
        <View style={!isLargeText && styles.column}>
          <LocationField value={values.location} onChangeText={(location) => onChange({ location })} />
        </View>
        <View style={!isLargeText && styles.column}>
          <TextField
            label={t('common.fields.teacher')}
            placeholder={t('common.optional')}
            autoCapitalize="words"
            returnKeyType="done"
            maxLength={MAX_TEACHER_LENGTH}
            value={values.teacher}
            onChangeText={(teacher) => onChange({ teacher })}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 8 },
  row: { flexDirection: 'row', gap: 16, marginVertical: 2 },
  column: { flex: 1 },
});
