import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LocationField, SubjectField, TeacherField } from '@/ui/ClassTextFields';
import { useIsLargeText } from '@/ui/use-font-scale';

import { useFormField, useFormState } from './form-store';
import { SharedTextSwitch } from './SharedTextSwitch';
import { SubjectChips } from './SubjectChips';

const FIELD_COMPONENTS = { subject: SubjectField, location: LocationField, teacher: TeacherField };

function FormTextField({
  name,
  autoFocus,
}: {
  name: keyof typeof FIELD_COMPONENTS;
  autoFocus?: boolean;
}): ReactElement {
  const [value, setValue] = useFormField(name);
  const Field = FIELD_COMPONENTS[name];
  return <Field autoFocus={autoFocus} value={value} onChangeText={setValue} />;
}

export function SubjectFields(): ReactElement {
  const isLargeText = useIsLargeText();
  const isNewClass = useFormState((state) => state.target.session === undefined);
  return (
    <>
      <FormTextField name="subject" autoFocus={isNewClass} />
      {isNewClass && <SubjectChips />}
      <View style={isLargeText ? styles.stack : styles.row}>
        <View style={!isLargeText && styles.column}>
          <FormTextField name="location" />
        </View>
        <View style={!isLargeText && styles.column}>
          <FormTextField name="teacher" />
        </View>
      </View>
      <SharedTextSwitch />
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 8 },
  row: { flexDirection: 'row', gap: 16, marginVertical: 2 },
  column: { flex: 1 },
});
