import Grid2x2X from 'lucide-react-native/icons/grid-2x2-x';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeGridError, type GridError } from '@/domain/import/spreadsheet/grid-error';
import { createGridTimetable } from '@/domain/import/spreadsheet/grid-timetable';
import { type ParsedGrid, parseGrid } from '@/domain/import/spreadsheet/parse-grid';
import { findMissingInput } from '@/domain/import/spreadsheet/row-times';
import { useAppNavigation } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/screen/Screen';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';
import { useLocalizer } from '@/ui/use-localizer';

import { GridDurationStep } from './GridDurationStep';
import { GridExample } from './GridExample';
import { GridPeriodStep } from './GridPeriodStep';

type GridImportProps = { fileName: string | null; text: string };

function GridFailure({ error }: { error: GridError }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const message = describeGridError(error, useLocalizer());
  return (
    <Screen header={<ScreenHeader title={t('timetables.import')} />}>
      <EmptyState tone="danger" icon={Grid2x2X} title={t('gridImport.errorTitle')} message={message}>
        <GridExample />
        <Button label={t('common.tryAgain')} onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}

/** Passes a grid whose rows all have times to the import preview. */
function GridResult({ grid, fileName }: { grid: ParsedGrid; fileName: string | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const defaultName = t('fileImport.defaultName');
  const result = useMemo(() => createGridTimetable(grid, { fileName, defaultName }), [grid, fileName, defaultName]);

  useEffect(() => {
    if (result.ok) navigation.replace('ImportPreview', result.value);
  }, [result, navigation]);

  return result.ok ? <Screen header={<ScreenHeader />} /> : <GridFailure error={result.error} />;
}

export function GridImport({ fileName, text }: GridImportProps): ReactElement {
  const [result, setResult] = useState(() => parseGrid(text));
  if (!result.ok) return <GridFailure error={result.error} />;

  const stepProps = { grid: result.value, onComplete: (value: ParsedGrid) => setResult({ ok: true, value }) };
  switch (findMissingInput(result.value)) {
    case 'periods':
      return <GridPeriodStep {...stepProps} />;
    case 'duration':
      return <GridDurationStep {...stepProps} />;
    case null:
      return <GridResult grid={result.value} fileName={fileName} />;
  }
}
