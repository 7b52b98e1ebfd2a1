import { type ReactElement, useState } from 'react';

import type { Result } from '@/domain/common/result';
import type { ImportedTimetable } from '@/domain/import/imported-timetable';
import type { TableContent } from '@/domain/import/spreadsheet/entry';
import type { Answers, Resolution } from '@/domain/import/spreadsheet/questions';
import { resolveTable } from '@/domain/import/spreadsheet/resolve-table';
import type { SpreadsheetError } from '@/domain/import/spreadsheet/spreadsheet-error';
import type { Table } from '@/domain/import/spreadsheet/table/table';
import { useAppNavigation } from '@/navigation/routes';
import { useToday } from '@/store/hooks';

import { QuestionStep } from './questions/QuestionStep';
import { SpreadsheetFailure } from './SpreadsheetFailure';
import { SpreadsheetResult } from './SpreadsheetResult';

type TableImportProps = {
  fileName: string | null;
  table: Result<Table, SpreadsheetError>;
  /** Returns to the choice of a sheet, if there was one. */
  onBack?: () => void;
};

/** `previousAnswer` is what the user said at this step before coming back to it. */
type Step = { answers: Answers; resolution: Resolution<TableContent>; previousAnswer: Answers };

/** Asks the questions about `table` one at a time, then opens the preview. Back returns to the previous question. */
export function TableImport({ fileName, table, onBack }: TableImportProps): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();

  function createStep(answers: Answers): Step {
    const resolution: Step['resolution'] = table.ok
      ? resolveTable(table.value, answers, today)
      : { status: 'failed', error: table.error };
    return { answers, resolution, previousAnswer: {} };
  }

  const [steps, setSteps] = useState(() => [createStep({})]);
  const step = steps.at(-1)!;
  const goBack = steps.length > 1 ? () => setSteps(steps.slice(0, -1)) : onBack;

  function submitAnswer(answer: Answers): void {
    setSteps([...steps.slice(0, -1), { ...step, previousAnswer: answer }, createStep({ ...step.answers, ...answer })]);
  }

  function openPreview(timetable: ImportedTimetable): void {
    if (!goBack) return navigation.replace('ImportPreview', timetable);
    // The last question stays below the preview, so that a wrong answer can be corrected.
    navigation.navigate('ImportPreview', timetable);
    goBack();
  }

  const { resolution, previousAnswer } = step;
  switch (resolution.status) {
    case 'asking':
      return (
        <QuestionStep
          question={resolution.question}
          previousAnswer={previousAnswer}
          onAnswer={submitAnswer}
          onBack={goBack}
        />
      );
    case 'resolved':
      return (
        <SpreadsheetResult content={resolution.value} fileName={fileName} onComplete={openPreview} onBack={goBack} />
      );
    case 'failed':
      return <SpreadsheetFailure error={resolution.error} onBack={goBack} />;
  }
}
