import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { groupByKey } from '@/domain/common/group-by-key';
import { joinParts } from '@/domain/import/spreadsheet/entry';
import { applyDuration, suggestDuration } from '@/domain/import/spreadsheet/resolve/durations';
import { createTimeRange } from '@/domain/time/minutes';
import { MAX_DURATION_MIN, MIN_DURATION_MIN } from '@/domain/timetable/limits';
import { MINUTE_STEP } from '@/domain/timetable/periods/period-pattern';
import { ListRow } from '@/ui/ListRow';
import { Stepper } from '@/ui/Stepper';
import { useLocalizer } from '@/ui/use-localizer';

import { QuestionScreen } from './QuestionScreen';
import type { StepProps } from './step-props';
import { summarizeTexts } from './summarize-texts';

const MAX_ROW_COUNT = 12;

/** Asks for the class length of a table that has start times only. */
export function DurationStep({
  question: { content },
  previousAnswer,
  onAnswer,
  onBack,
}: StepProps<'duration'>): ReactElement {
  const { t } = useTranslation();
  const { formatTimeRange } = useLocalizer();
  const [durationMin, setDurationMin] = useState(() => previousAnswer.durationMin ?? suggestDuration(content));
  const entriesByStart = groupByKey(applyDuration(content, durationMin).entries, ({ slot }) => slot.startMin!);
  const rows = [...entriesByStart].sort(([first], [second]) => first - second).slice(0, MAX_ROW_COUNT);

  return (
    <QuestionScreen
      title={t('spreadsheetImport.duration.title')}
      message={t('spreadsheetImport.duration.message')}
      onContinue={() => onAnswer({ durationMin })}
      onBack={onBack}
    >
      <Stepper
        label={t('spreadsheetImport.duration.label')}
        value={durationMin}
        valueText={t('calendar.minutes', { minutes: durationMin })}
        step={MINUTE_STEP}
        isAllowed={(value) => value >= MIN_DURATION_MIN && value <= MAX_DURATION_MIN}
        onChange={setDurationMin}
      />
      <Divider />
      <View>
        {rows.map(([startMin, entries]) => (
          <ListRow
            key={startMin}
            title={formatTimeRange(createTimeRange(startMin, entries[0].slot.endMin!))}
            description={summarizeTexts(entries.map(({ parts }) => joinParts(parts, 'subject')))}
          />
        ))}
      </View>
    </QuestionScreen>
  );
}
