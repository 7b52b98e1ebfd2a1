import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExampleCell } from './ExampleCell';
import { QuestionScreen } from './QuestionScreen';
import type { StepProps } from './step-props';

/** Asks what the parts of a cell are. Nothing is preselected: a teacher taken for a location would be sent in links. */
export function PartStep({
  question: { examples },
  previousAnswer,
  onAnswer,
  onBack,
}: StepProps<'parts'>): ReactElement {
  const { t } = useTranslation();
  const [partRoles, setPartRoles] = useState(previousAnswer.partRoles ?? {});
  return (
    <QuestionScreen
      title={t('spreadsheetImport.parts.title')}
      message={t('spreadsheetImport.parts.message')}
      isAnswered={examples.flat().every(({ key, role }) => role ?? partRoles[key])}
      onContinue={() => onAnswer({ partRoles })}
      onBack={onBack}
    >
      {examples.map((parts) => (
        <ExampleCell
          key={parts[0]!.key}
          parts={parts}
          partRoles={partRoles}
          onSelectRole={(key, role) => setPartRoles({ ...partRoles, [key]: role })}
        />
      ))}
    </QuestionScreen>
  );
}
