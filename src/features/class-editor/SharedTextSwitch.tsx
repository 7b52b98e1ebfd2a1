import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';

import { listOfferedTextFields } from '@/domain/timetable/class-form/shared-fields';
import { SwitchRow } from '@/ui/SwitchRow';

import { useFormState } from './form-store';

export function SharedTextSwitch(): ReactElement | null {
  const { t } = useTranslation();
  const session = useFormState((state) => state.target.session);
  const fields = useFormState(useShallow(listOfferedTextFields));
  const isOn = useFormState((state) => state.sharing.textFields !== null);
  const setSharing = useFormState((state) => state.setSharing);
  if (!session || fields.length === 0) return null;
  return (
    <SwitchRow
      title={t('classEditor.applyToSubject', { subject: session.subject })}
      description={fields.map((field) => t(`common.fields.${field}`)).join(', ')}
      isOn={isOn}
      onChange={(isShared) => setSharing({ textFields: isShared ? fields : null })}
    />
  );
}
