import type { ReactElement } from 'react';

import type { Question } from '@/domain/import/spreadsheet/questions';

import { ColumnStep } from './ColumnStep';
import { DateOrderStep } from './DateOrderStep';
import { DurationStep } from './DurationStep';
import { EmptyCellStep } from './EmptyCellStep';
import { FirstWeekStep } from './FirstWeekStep';
import { GroupStep } from './GroupStep';
import { PartStep } from './PartStep';
import { PeriodStep } from './PeriodStep';
import { RotationStep } from './RotationStep';
import type { StepProps } from './step-props';

export function QuestionStep({ question, ...props }: StepProps<Question['kind']>): ReactElement {
  switch (question.kind) {
    case 'columns':
      return <ColumnStep question={question} {...props} />;
    case 'group':
      return <GroupStep question={question} {...props} />;
    case 'parts':
      return <PartStep question={question} {...props} />;
    case 'emptyCells':
      return <EmptyCellStep question={question} {...props} />;
    case 'dateOrder':
      return <DateOrderStep question={question} {...props} />;
    case 'firstWeek':
      return <FirstWeekStep question={question} {...props} />;
    case 'rotationIndex':
      return <RotationStep question={question} {...props} />;
    case 'periods':
      return <PeriodStep question={question} {...props} />;
    case 'duration':
      return <DurationStep question={question} {...props} />;
  }
}
