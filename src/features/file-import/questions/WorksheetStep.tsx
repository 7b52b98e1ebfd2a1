import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Result } from '@/domain/common/result';
import { describeSpreadsheetError, type SpreadsheetError } from '@/domain/import/spreadsheet/spreadsheet-error';
import { listColumnIndexes, type Table } from '@/domain/import/spreadsheet/table/table';
import { Banner } from '@/ui/Banner';
import { useLocalizer } from '@/ui/use-localizer';

import { OptionCard } from './OptionCard';
import { QuestionScreen } from './QuestionScreen';
import { TablePreview } from './TablePreview';

const PREVIEW_ROW_COUNT = 5;
const PREVIEW_COLUMN_COUNT = 10;

type WorksheetStepProps = {
  names: readonly string[];
  selectedIndex: number;
  /** The content of the selected sheet. */
  table: Result<Table, SpreadsheetError>;
  onSelect: (index: number) => void;
  onContinue: () => void;
};

function WorksheetPreview({ table }: Pick<WorksheetStepProps, 'table'>): ReactElement {
  const { t } = useTranslation();
  const localizer = useLocalizer();
  if (!table.ok) return <Banner message={describeSpreadsheetError(table.error, localizer)} />;
  if (table.value.rows.length === 0) return <Banner message={t('spreadsheetImport.worksheet.empty')} />;

  const rows = table.value.rows.slice(0, PREVIEW_ROW_COUNT);
  const columns = listColumnIndexes(rows)
    .slice(0, PREVIEW_COLUMN_COUNT)
    .map((index) => rows.map(({ cells }) => cells[index] ?? ''));
  return <TablePreview accessibleName={t('spreadsheetImport.firstRows')} columns={columns} />;
}

export function WorksheetStep({ names, selectedIndex, table, onSelect, onContinue }: WorksheetStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <QuestionScreen
      title={t('spreadsheetImport.worksheet.title')}
      message={t('spreadsheetImport.worksheet.message')}
      isAnswered={table.ok && table.value.rows.length > 0}
      onContinue={onContinue}
    >
      {names.map((name, index) => (
        <Fragment key={index}>
          <OptionCard title={name} isSelected={index === selectedIndex} onPress={() => onSelect(index)} />
          {index === selectedIndex && <WorksheetPreview table={table} />}
        </Fragment>
      ))}
    </QuestionScreen>
  );
}
