import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import type { DaysOff, Term } from '@/domain/schedule/types';
import type { IsoDate } from '@/domain/time/date';
import type { RotationCycle } from '@/domain/timetable/rotation-edits';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/store/hooks';
import { DateSheet } from '@/ui/pickers/DateSheet';
import { Screen } from '@/ui/screen/Screen';
import { ScreenBody } from '@/ui/screen/ScreenContent';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';

import { ChangedDaysSection } from './ChangedDaysSection';
import { DaysOffSection } from './DaysOffSection';
import { DaysOffSheet } from './DaysOffSheet';
import { RotationChangeSheet } from './RotationChangeSheet';
import { RotationDateSheet } from './RotationDateSheet';
import { RotationSection } from './RotationSection';
import { TermBoundSheet, TermSection } from './TermSection';
import { TestsSection } from './TestsSection';

type OpenSheet =
  | { name: 'termBound'; bound: keyof Term }
  | { name: 'rotationChange'; cycle: RotationCycle | null }
  | { name: 'daysOff'; entry: DaysOff | null }
  | { name: 'rotationDate' | 'changedDay' };

export function SchoolYearScreen({ navigation }: ScreenProps<'SchoolYear'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  /** A school's calendar is entered in date order, so each calendar opens where it was left. */
  const [lastDayOff, setLastDayOff] = useState<IsoDate>();
  const [lastChangedDate, setLastChangedDate] = useState<IsoDate>();
  const closeSheet = (): void => setSheet(null);

  function openPickedDay(date: IsoDate | null): void {
    closeSheet();
    if (date === null) return;
    setLastChangedDate(date);
    navigation.navigate('Day', { date });
  }

  return (
    <>
      <Screen header={<ScreenHeader title={t('schoolYear.title')} />}>
        <ScreenBody>
          <TermSection onEditBound={(bound) => setSheet({ name: 'termBound', bound })} />
          <Divider />
          <RotationSection
            onConfirmCycle={(cycle) => setSheet({ name: 'rotationChange', cycle })}
            onEditIndex={() => setSheet({ name: 'rotationDate' })}
          />
          <Divider />
          <DaysOffSection
            showsAll={lastDayOff !== undefined}
            onEdit={(entry) => setSheet({ name: 'daysOff', entry })}
          />
          <Divider />
          <ChangedDaysSection
            showsAll={lastChangedDate !== undefined}
            onPickDate={() => setSheet({ name: 'changedDay' })}
          />
          <Divider />
          <TestsSection />
        </ScreenBody>
      </Screen>
      {sheet?.name === 'termBound' && <TermBoundSheet bound={sheet.bound} onClose={closeSheet} />}
      {sheet?.name === 'rotationChange' && <RotationChangeSheet cycle={sheet.cycle} onClose={closeSheet} />}
      {sheet?.name === 'rotationDate' && <RotationDateSheet onClose={closeSheet} />}
      {sheet?.name === 'daysOff' && (
        <DaysOffSheet entry={sheet.entry} lastDate={lastDayOff} onSave={setLastDayOff} onClose={closeSheet} />
      )}
      {sheet?.name === 'changedDay' && (
        <DateSheet
          title={t('schoolYear.changedDays.add')}
          description={t('schoolYear.changedDays.hint')}
          today={today}
          value={null}
          initialDate={lastChangedDate}
          onClose={openPickedDay}
        />
      )}
    </>
  );
}
