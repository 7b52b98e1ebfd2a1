import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_LOCATION_LENGTH, MAX_SUBJECT_LENGTH, MAX_TEACHER_LENGTH } from '@/domain/timetable/limits';

import { TextField, type TextFieldProps } from './TextField';

type ClassTextFieldProps = Omit<TextFieldProps, 'label'>;

export function SubjectField(props: ClassTextFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      size="large"
      label={t('common.fields.subject')}
      placeholder={t('classEditor.subjectPlaceholder')}
      autoCapitalize="words"
      returnKeyType="done"
      maxLength={MAX_SUBJECT_LENGTH}
      {...props}
    />
  );
}

export function LocationField(props: ClassTextFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('common.fields.location')}
      placeholder={t('common.optional')}
      returnKeyType="done"
      maxLength={MAX_LOCATION_LENGTH}
      {...props}
    />
  );
}

export function TeacherField(props: ClassTextFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('common.fields.teacher')}
      placeholder={t('common.optional')}
      autoCapitalize="words"
      returnKeyType="done"
      maxLength={MAX_TEACHER_LENGTH}
      {...props}
    />
  );
}
