import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { ParsedGrid } from '@/domain/import/spreadsheet/parse-grid';
import { applyDuration, listTimedRows, suggestDuration } from '@/domain/import/spreadsheet/row-times';
import { MAX_DURATION_MIN, MIN_DURATION_MIN } from '@/domain/timetable/limits';
import { MINUTE_STEP } from '@/domain/timetable/periods/period-pattern';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/screen/Screen';
import { ScreenBody, ScreenFooter } from '@/ui/screen/ScreenContent';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';
import { Stepper } from '@/ui/Stepper';
import { Text } from '@/ui/Text';
import { useLocalizer } from '@/ui/use-localizer';

type GridDurationStepProps = { grid: ParsedGrid; onComplete: (grid: ParsedGrid) => void };

/** Asks for the class length of a grid that has start times only. */
export function GridDurationStep({ grid, onComplete }: GridDurationStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeRange } = useLocalizer();
  const [durationMin, setDurationMin] = useState(() => suggestDuration(grid));
  const timedGrid = applyDuration(grid, durationMin);
  const classRows = listTimedRows(timedGrid).filter(({ classes }) => classes.length > 0);

  const footer = (
    <ScreenFooter>
      <Button label={t('periods.continue')} onPress={() => onComplete(timedGrid)} />
    </ScreenFooter>
  );
  return (
    <Screen header={<ScreenHeader title={t('gridImport.duration.title')} />} footer={footer}>
      <ScreenBody>
        <Text color="textSecondary">{t('gridImport.duration.message')}</Text>
        <Stepper
          label={t('gridImport.duration.label')}
          value={durationMin}
          valueText={t('calendar.minutes', { minutes: durationMin })}
          step={MINUTE_STEP}
          isAllowed={(value) => value >= MIN_DURATION_MIN && value <= MAX_DURATION_MIN}
          onChange={setDurationMin}
        />
        <Divider />
        <View>
          {classRows.map((row, index) => (
            <ListRow
              key={index}
              title={formatTimeRange(row)}
              description={[...new Set(row.classes.map(({ subject }) => subject.trim()))].join(', ')}
            />
          ))}
        </View>
      </ScreenBody>
    </Screen>
  );
}
