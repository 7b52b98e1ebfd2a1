import { fromBase64 } from '@exodus/bytes/base64.js';
import { type ReactElement, useEffect, useState } from 'react';

import type { Result } from '@/domain/common/result';
import type { SpreadsheetError } from '@/domain/import/spreadsheet/spreadsheet-error';
import { openWorkbook, type Worksheet } from '@/domain/import/spreadsheet/workbook/workbook';

import { WorksheetStep } from './questions/WorksheetStep';
import { SpreadsheetFailure } from './SpreadsheetFailure';
import { SpreadsheetProgress } from './SpreadsheetProgress';
import { TableImport } from './TableImport';

type WorkbookImportProps = { fileName: string; workbookBase64: string };

function WorksheetChoice({ fileName, worksheets }: { fileName: string; worksheets: Worksheet[] }): ReactElement {
  const [selection, setSelection] = useState(() => ({ index: 0, table: worksheets[0]!.readTable() }));
  const [isConfirmed, setIsConfirmed] = useState(false);

  if (worksheets.length === 1) return <TableImport fileName={fileName} table={selection.table} />;
  if (isConfirmed)
    return <TableImport fileName={fileName} table={selection.table} onBack={() => setIsConfirmed(false)} />;
  return (
    <WorksheetStep
      names={worksheets.map(({ name }) => name)}
      selectedIndex={selection.index}
      table={selection.table}
      onSelect={(index) => setSelection({ index, table: worksheets[index]!.readTable() })}
      onContinue={() => setIsConfirmed(true)}
    />
  );
}

/** Opens an .xlsx file, and imports its only sheet or the one that the user chooses. */
export function WorkbookImport({ fileName, workbookBase64 }: WorkbookImportProps): ReactElement {
  const [result, setResult] = useState<Result<Worksheet[], SpreadsheetError> | null>(null);

  useEffect(() => {
    // The timer lets the progress state appear before the workbook blocks the JavaScript thread.
    const timerId = setTimeout(() => setResult(openWorkbook(fromBase64(workbookBase64))), 0);
    return () => clearTimeout(timerId);
  }, [workbookBase64]);

  if (!result) return <SpreadsheetProgress fileName={fileName} />;
  if (!result.ok) return <SpreadsheetFailure error={result.error} />;
  return <WorksheetChoice fileName={fileName} worksheets={result.value} />;
}
