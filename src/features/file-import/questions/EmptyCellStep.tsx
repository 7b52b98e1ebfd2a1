import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { joinParts } from '@/domain/import/spreadsheet/entry';
import { Text } from '@/ui/Text';

import { ClassLengthChips } from './ClassLengthChips';
import { OptionCard } from './OptionCard';
import { QuestionScreen } from './QuestionScreen';
import type { StepProps } from './step-props';
import { summarizeTexts } from './summarize-texts';

/** Asks whether the empty cells below classes are free, or the rest of a merged cell. */
export function EmptyCellStep({
  question: { candidates },
  previousAnswer,
  onAnswer,
  onBack,
}: StepProps<'emptyCells'>): ReactElement {
  const { t } = useTranslation();
  const previousCounts = previousAnswer.continuedSlotCounts ?? {};
  const [isContinued, setIsContinued] = useState(Object.keys(previousCounts).length > 0);
  const [counts, setCounts] = useState<Record<number, number>>(() => ({
    ...Object.fromEntries(candidates.map(({ entryIndex }) => [entryIndex, 1])),
    ...previousCounts,
  }));

  function setCount(entryIndex: number, count: number): void {
    setCounts((currentCounts) => ({ ...currentCounts, [entryIndex]: count }));
  }

  return (
    <QuestionScreen
      title={t('spreadsheetImport.emptyCells.title')}
      message={t('spreadsheetImport.emptyCells.message', {
        subject: summarizeTexts([joinParts(candidates[0]!.entry.parts, 'subject')]),
      })}
      onContinue={() => onAnswer({ continuedSlotCounts: isContinued ? counts : {} })}
      onBack={onBack}
    >
      <OptionCard
        title={t('spreadsheetImport.emptyCells.free')}
        isSelected={!isContinued}
        onPress={() => setIsContinued(false)}
      />
      <OptionCard
        title={t('spreadsheetImport.emptyCells.continued')}
        isSelected={isContinued}
        onPress={() => setIsContinued(true)}
      />
      {isContinued && (
        <>
          <Text role="heading" variant="bodyBold">
            {t('spreadsheetImport.emptyCells.lengths')}
          </Text>
          {candidates.map((candidate) => (
            <ClassLengthChips
              key={candidate.entryIndex}
              {...candidate}
              continuedSlotCount={counts[candidate.entryIndex]!}
              onChange={setCount}
            />
          ))}
        </>
      )}
    </QuestionScreen>
  );
}
