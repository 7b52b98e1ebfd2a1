import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '@/domain/timetable/limits';
import { TextField } from '@/ui/TextField';

type Names = { name: string; label: string };

type NameFieldsProps = Names & {
  hasNameError: boolean;
  onChange: (changes: Partial<Names>) => void;
  onSubmit: () => void;
};

export function NameFields({ name, label, hasNameError, onChange, onSubmit }: NameFieldsProps): ReactElement {
  const { t } = useTranslation();
  const fieldProps = {
    maxLength: MAX_NAME_LENGTH,
    selectTextOnFocus: true,
    returnKeyType: 'done',
    onSubmitEditing: onSubmit,
  } as const;

  return (
    <>
      <TextField
        {...fieldProps}
        autoFocus
        size="large"
        label={t('timetables.name')}
        placeholder={t('timetables.namePlaceholder')}
        value={name}
        onChangeText={(text) => onChange({ name: text })}
        error={hasNameError ? t('errors.nameRequired') : null}
      />
      <TextField
        {...fieldProps}
        label={t('timetables.label')}
        placeholder={t('common.optional')}
        value={label}
        onChangeText={(text) => onChange({ label: text })}
      />
    </>
  );
}
