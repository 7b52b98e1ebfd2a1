import { fromBase64 } from '@exodus/bytes/base64.js';
import { type ReactElement, useEffect, useState } from 'react';

import type { Result } from '@/domain/common/result';
import type { SpreadsheetError } from '@/domain/import/spreadsheet/spreadsheet-error';
import { openWorkbook, readWorksheet, type Worksheet } from '@/domain/import/spreadsheet/table/workbook';

import { WorksheetStep } from './questions/WorksheetStep';
import { SpreadsheetFailure } from './SpreadsheetFailure';
import { SpreadsheetProgress } from './SpreadsheetProgress';
import { TableImport } from './TableImport';

type WorkbookImportProps = { fileName: string; workbookBase64: string };
type WorksheetChoiceProps = { fileName: string; bytes: Uint8Array; worksheets: Worksheet[] };

function WorksheetChoice({ fileName, bytes, worksheets }: WorksheetChoiceProps): ReactElement {
  const [selection, setSelection] = useState(worksheets[0]!);
  const [isConfirmed, setIsConfirmed] = useState(worksheets.length === 1);

  useEffect(() => {
    if (selection.table) return;
    void readWorksheet(bytes, selection.index).then((table) =>
      setSelection((current) => (current === selection ? { ...selection, table } : current)),
    );
  }, [bytes, selection]);

  if (!isConfirmed)
    return (
      <WorksheetStep
        worksheets={worksheets}
        selection={selection}
        onSelect={setSelection}
        onContinue={() => setIsConfirmed(true)}
      />
    );
  if (!selection.table) return <SpreadsheetProgress fileName={fileName} />;
  const goBack = worksheets.length > 1 ? () => setIsConfirmed(false) : undefined;
  return <TableImport fileName={fileName} table={selection.table} onBack={goBack} />;
}

/** Opens an .xlsx file, and imports its only sheet or the one that the user chooses. */
export function WorkbookImport({ fileName, workbookBase64 }: WorkbookImportProps): ReactElement {
  const [bytes] = useState(() => fromBase64(workbookBase64));
  const [result, setResult] = useState<Result<Worksheet[], SpreadsheetError> | null>(null);

  useEffect(() => {
    void openWorkbook(bytes).then(setResult);
  }, [bytes]);

  if (!result) return <SpreadsheetProgress fileName={fileName} />;
  if (!result.ok) return <SpreadsheetFailure error={result.error} />;
  return <WorksheetChoice fileName={fileName} bytes={bytes} worksheets={result.value} />;
}
