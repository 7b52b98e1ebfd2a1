import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EMPTY_SCHEDULE } from '@/domain/schedule/empty-schedule';
import { describeRotationIndex } from '@/domain/text/rotation-text';
import { useLocalizer } from '@/ui/use-localizer';

import { OptionCard } from './OptionCard';
import { QuestionScreen } from './QuestionScreen';
import type { StepProps } from './step-props';
import { summarizeTexts } from './summarize-texts';

/** Asks which week or day of the rotation the next school day is. */
export function RotationStep({
  question: { rotation, subjectsByIndex },
  previousAnswer,
  onAnswer,
  onBack,
}: StepProps<'rotationIndex'>): ReactElement {
  const { t } = useTranslation();
  const localizer = useLocalizer();
  const [rotationIndex, setRotationIndex] = useState(previousAnswer.rotationIndex ?? 0);
  const { unit, length, anchors } = rotation;
  return (
    <QuestionScreen
      title={t(`spreadsheetImport.rotation.${unit}.title`)}
      message={t(`spreadsheetImport.rotation.${unit}.message`, {
        length,
        date: localizer.formatDate(anchors[0]!.date, 'full'),
      })}
      onContinue={() => onAnswer({ rotationIndex })}
      onBack={onBack}
    >
      {subjectsByIndex.map((subjects, index) => (
        <OptionCard
          key={index}
          title={describeRotationIndex({ ...EMPTY_SCHEDULE, rotation }, index, localizer)!}
          description={summarizeTexts(subjects) || undefined}
          isSelected={index === rotationIndex}
          onPress={() => setRotationIndex(index)}
        />
      ))}
    </QuestionScreen>
  );
}
