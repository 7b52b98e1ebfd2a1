import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/ui/SwitchRow';

import type { SubjectScope } from './use-subject-scope';

export function SubjectScopeSwitch({ scope }: { scope: SubjectScope }): ReactElement {
  const { t } = useTranslation();
  return (
    <SwitchRow
      title={t('classEditor.applyToSubject', { subject: scope.subject })}
      isOn={scope.isOn}
      onChange={scope.setIsOn}
    />
  );
}
