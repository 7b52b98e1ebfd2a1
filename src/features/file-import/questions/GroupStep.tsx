import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import type { GroupChoice } from '@/domain/import/spreadsheet/questions';

import { OptionCard } from './OptionCard';
import { QuestionScreen } from './QuestionScreen';
import type { StepProps } from './step-props';
import { summarizeTexts } from './summarize-texts';

/** Asks which of several timetables in one table is the user's. */
export function GroupStep({
  question: { groups, canAlternate },
  previousAnswer,
  onAnswer,
  onBack,
}: StepProps<'group'>): ReactElement {
  const { t } = useTranslation();
  const [choice, setChoice] = useState<GroupChoice>(previousAnswer.group ?? { kind: 'single', name: groups[0]!.name });
  const combinedKinds = canAlternate ? (['alternating', 'all'] as const) : (['all'] as const);

  return (
    <QuestionScreen
      title={t('spreadsheetImport.group.title')}
      message={t('spreadsheetImport.group.message')}
      onContinue={() => onAnswer({ group: choice })}
      onBack={onBack}
    >
      {groups.map(({ name, subjects }) => (
        <OptionCard
          key={name}
          title={/^\d+$/.test(name) ? t('spreadsheetImport.group.numbered', { name }) : summarizeTexts([name])}
          description={summarizeTexts(subjects)}
          isSelected={choice.kind === 'single' && choice.name === name}
          onPress={() => setChoice({ kind: 'single', name })}
        />
      ))}
      <Divider />
      {combinedKinds.map((kind) => (
        <OptionCard
          key={kind}
          title={t(`spreadsheetImport.group.${kind}.title`)}
          description={t(`spreadsheetImport.group.${kind}.description`)}
          isSelected={choice.kind === kind}
          onPress={() => setChoice({ kind })}
        />
      ))}
    </QuestionScreen>
  );
}
