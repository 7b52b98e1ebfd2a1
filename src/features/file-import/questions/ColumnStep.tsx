import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findMissingRole } from '@/domain/import/spreadsheet/list/read-list';
import { ListRow } from '@/ui/ListRow';

import { ColumnRoleSheet } from './ColumnRoleSheet';
import { QuestionScreen } from './QuestionScreen';
import type { StepProps } from './step-props';
import { summarizeTexts } from './summarize-texts';
import { TablePreview } from './TablePreview';

const PREVIEW_ROW_COUNT = 3;

/** Shows the first rows of a list whose headings are unknown, and asks what each column holds. */
export function ColumnStep({
  question: { list, suggestedRoles },
  previousAnswer,
  onAnswer,
  onBack,
}: StepProps<'columns'>): ReactElement {
  const { t } = useTranslation();
  const [columnRoles, setColumnRoles] = useState(previousAnswer.columnRoles ?? suggestedRoles);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const missingRole = findMissingRole(list, columnRoles);
  const columns = list.columns.map(({ heading, cells }, index) => ({
    name: summarizeTexts([heading]) || t('spreadsheetImport.columns.unnamed', { number: index + 1 }),
    summary: summarizeTexts(cells),
    firstCells: cells.slice(0, PREVIEW_ROW_COUNT),
  }));

  return (
    <>
      <QuestionScreen
        title={t('spreadsheetImport.columns.title')}
        message={t('spreadsheetImport.columns.message')}
        errorMessage={missingRole && t(`spreadsheetImport.columns.missing.${missingRole}`)}
        onContinue={() => onAnswer({ columnRoles })}
        onBack={onBack}
      >
        <TablePreview
          accessibleName={t('spreadsheetImport.firstRows')}
          columns={columns.map(({ name, firstCells }) => [name, ...firstCells])}
        />
        <View>
          {columns.map(({ name, summary }, index) => (
            <ListRow
              key={index}
              title={name}
              description={summary}
              isEmphasized={columnRoles[index] !== 'unused'}
              value={t(`spreadsheetImport.roles.${columnRoles[index]!}`)}
              onPress={() => setOpenIndex(index)}
            />
          ))}
        </View>
      </QuestionScreen>
      {openIndex !== null && (
        <ColumnRoleSheet
          name={columns[openIndex]!.name}
          summary={columns[openIndex]!.summary}
          selectedRole={columnRoles[openIndex]!}
          onSelect={(role) =>
            setColumnRoles(columnRoles.map((otherRole, index) => (index === openIndex ? role : otherRole)))
          }
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}
