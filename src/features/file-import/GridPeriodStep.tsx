import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ParsedGrid } from '@/domain/import/spreadsheet/parse-grid';
import { applyPeriodSetup, createGridSetup, getLastPeriodNumber } from '@/domain/import/spreadsheet/row-times';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { DiscardGuard } from '@/ui/DiscardGuard';
import { PeriodForm } from '@/ui/periods/PeriodForm';
import { PeriodFormSheets } from '@/ui/periods/PeriodFormSheets';
import { usePeriodForm } from '@/ui/periods/use-period-form';
import { Screen } from '@/ui/screen/Screen';
import { ScreenBody, ScreenFooter } from '@/ui/screen/ScreenContent';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';
import { Text } from '@/ui/Text';

type GridPeriodStepProps = { grid: ParsedGrid; onComplete: (grid: ParsedGrid) => void };

/** Asks for the times of a grid whose rows are period numbers. It stores nothing. */
export function GridPeriodStep({ grid, onComplete }: GridPeriodStepProps): ReactElement {
  const { t } = useTranslation();
  const form = usePeriodForm(() => createGridSetup(grid));
  const [initialSetup] = useState(form.setup);
  const timedGrid = applyPeriodSetup(grid, form.setup);

  const footer = (
    <ScreenFooter>
      {!timedGrid && <Banner message={t('gridImport.periods.tooFew', { number: getLastPeriodNumber(grid) })} />}
      <Button
        label={t('periods.continue')}
        isDisabled={!timedGrid}
        onPress={() => timedGrid && onComplete(timedGrid)}
      />
    </ScreenFooter>
  );
  return (
    <>
      <Screen header={<ScreenHeader title={t('gridImport.periods.title')} />} footer={footer}>
        <ScreenBody>
          <Text color="textSecondary">{t('gridImport.periods.message')}</Text>
          <PeriodForm form={form} />
        </ScreenBody>
      </Screen>
      <PeriodFormSheets form={form} />
      <DiscardGuard hasUnsavedChanges={form.setup !== initialSetup} />
    </>
  );
}
