import isEqual from 'fast-deep-equal';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listTermWeeks } from '@/domain/schedule/term-weeks';
import { describeCourseDates } from '@/domain/text/course-text';
import type { DateRange, IsoDate } from '@/domain/time/date';
import {
  getCourseBounds,
  listWeekPresets,
  setCourseEnd,
  setCourseStart,
} from '@/domain/timetable/class-form/course-dates';
import { TERM_BOUNDS } from '@/domain/timetable/term-edits';
import { useToday } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { ListRow } from '@/ui/ListRow';
import { DateSheet } from '@/ui/pickers/DateSheet';
import { TermDateSheet } from '@/ui/pickers/TermDateSheet';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { Text } from '@/ui/Text';
import { useLocalizer } from '@/ui/use-localizer';

import { type PickerProps, useFormField, useFormState } from './form-store';
import { useSaveTermBound } from './use-save-term-bound';
import { WeekTile } from './WeekTile';

export function WeeksSheet({ onClose }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const localizer = useLocalizer();
  const today = useToday();
  const sheetRef = useRef<SheetRef>(null);
  const term = useFormState((state) => state.target.schedule.term);
  const [dateRanges, setDateRanges] = useFormField('dateRanges');
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);
  const [editedTermBound, setEditedTermBound] = useState<keyof DateRange | null>(null);
  const saveTermBound = useSaveTermBound();
  const missingTermBound = TERM_BOUNDS.find((bound) => term[bound] === null);
  const bounds = getCourseBounds(dateRanges, term);
  const weeks = listTermWeeks(term);

  function applyBound(bound: keyof DateRange, date: IsoDate | null): void {
    setEditedBound(null);
    if (date === null || date === bounds[bound]) return;
    setDateRanges(
      bound === 'startDate' ? setCourseStart(dateRanges, date, term) : setCourseEnd(dateRanges, date, term, today),
    );
  }

  function applyTermBound(bound: keyof DateRange, date: IsoDate | null): void {
    setEditedTermBound(null);
    if (date !== null) saveTermBound(bound, date);
  }

  return (
    <>
      <Sheet
        ref={sheetRef}
        title={t('classEditor.weeks.title')}
        footer={<Button label={t('common.done')} onPress={() => sheetRef.current?.close()} />}
        onClose={onClose}
      >
        <Text aria-live="polite" variant="label" color="textSecondary" style={styles.summary}>
          {describeCourseDates(dateRanges, term, today, localizer)}
        </Text>
        {(weeks.length > 0 || dateRanges !== null) && (
          <ChipGroup layout="scroll">
            {listWeekPresets(term).map((preset) => (
              <Chip
                key={preset.name}
                label={t(`classEditor.weeks.presets.${preset.name}`)}
                isSelected={isEqual(preset.dateRanges, dateRanges)}
                onPress={() => setDateRanges(preset.dateRanges)}
              />
            ))}
          </ChipGroup>
        )}
        <View>
          {TERM_BOUNDS.map((bound) => (
            <ListRow
              key={bound}
              title={t(`classEditor.weeks.${bound}`)}
              value={
                bounds[bound] === null ? t('schoolYear.notSet') : localizer.formatDate(bounds[bound], 'short', today)
              }
              onPress={() => setEditedBound(bound)}
            />
          ))}
          {missingTermBound && (
            <ListRow
              title={t(`classEditor.weeks.setTerm.${missingTermBound}.title`)}
              description={t(`classEditor.weeks.setTerm.${missingTermBound}.description`)}
              onPress={() => setEditedTermBound(missingTermBound)}
            />
          )}
        </View>
        {weeks.length > 0 && (
          <ChipGroup>
            {weeks.map((week) => (
              <WeekTile key={week.number} week={week} />
            ))}
          </ChipGroup>
        )}
      </Sheet>
      {editedBound && (
        <DateSheet
          title={t(`classEditor.weeks.${editedBound}`)}
          today={today}
          value={bounds[editedBound]}
          minDate={(editedBound === 'endDate' ? bounds.startDate : term.startDate) ?? undefined}
          maxDate={term.endDate ?? undefined}
          onClose={(date) => applyBound(editedBound, date)}
        />
      )}
      {editedTermBound && (
        <TermDateSheet
          term={term}
          bound={editedTermBound}
          today={today}
          onClose={(date) => applyTermBound(editedTermBound, date)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: -14 },
});
