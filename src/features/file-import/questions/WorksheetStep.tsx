import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { describeSpreadsheetError } from '@/domain/import/spreadsheet/spreadsheet-error';
import { listColumnIndexes } from '@/domain/import/spreadsheet/table/table';
import type { Worksheet } from '@/domain/import/spreadsheet/table/workbook';
import { Banner } from '@/ui/Banner';
import { useColors } from '@/ui/theme/use-colors';
import { useLocalizer } from '@/ui/use-localizer';

import { OptionCard } from './OptionCard';
import { QuestionScreen } from './QuestionScreen';
import { TablePreview } from './TablePreview';

const PREVIEW_ROW_COUNT = 5;
const PREVIEW_COLUMN_COUNT = 10;

type WorksheetStepProps = {
  worksheets: readonly Worksheet[];
  selection: Worksheet;
  onSelect: (worksheet: Worksheet) => void;
  onContinue: () => void;
};

function WorksheetPreview({ table }: Pick<Worksheet, 'table'>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const localizer = useLocalizer();
  if (!table) return <ActivityIndicator aria-label={t('spreadsheetImport.reading')} color={colors.accent} />;
  if (!table.ok) return <Banner message={describeSpreadsheetError(table.error, localizer)} />;
  if (table.value.rows.length === 0) return <Banner message={t('spreadsheetImport.worksheet.empty')} />;

  const rows = table.value.rows.slice(0, PREVIEW_ROW_COUNT);
  const columns = listColumnIndexes(rows)
    .slice(0, PREVIEW_COLUMN_COUNT)
    .map((index) => rows.map(({ cells }) => cells[index] ?? ''));
  return <TablePreview accessibleName={t('spreadsheetImport.firstRows')} columns={columns} />;
}

export function WorksheetStep({ worksheets, selection, onSelect, onContinue }: WorksheetStepProps): ReactElement {
  const { t } = useTranslation();
  const { table } = selection;
  return (
    <QuestionScreen
      title={t('spreadsheetImport.worksheet.title')}
      message={t('spreadsheetImport.worksheet.message')}
      isAnswered={table?.ok === true && table.value.rows.length > 0}
      onContinue={onContinue}
    >
      {worksheets.map((worksheet) => (
        <Fragment key={worksheet.index}>
          <OptionCard
            title={worksheet.name}
            isSelected={worksheet.index === selection.index}
            onPress={() => onSelect(worksheet)}
          />
          {worksheet.index === selection.index && <WorksheetPreview table={table} />}
        </Fragment>
      ))}
    </QuestionScreen>
  );
}
