import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getVacationRange } from '@/domain/schedule/closures';
import type { DaysOff } from '@/domain/schedule/types';
import { countRangeDays } from '@/domain/time/date';
import { compareStartDates } from '@/domain/time/date-ranges';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveSchedule, useToday } from '@/store/hooks';
import { ListRow } from '@/ui/ListRow';
import { useLocalizer } from '@/ui/use-localizer';

import { CollapsedList, Section } from './Section';

/** `onEdit` receives null for a new entry. */
type DaysOffSectionProps = { showsAll: boolean; onEdit: (entry: DaysOff | null) => void };

export function DaysOffSection({ showsAll, onEdit }: DaysOffSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useLocalizer();
  const navigation = useAppNavigation();
  const today = useToday();
  const { daysOff, vacation } = useActiveSchedule();

  function renderEntry(entry: DaysOff, index: number): ReactElement {
    const dates = formatDateRange(entry, today);
    return (
      <ListRow
        key={index}
        icon={TreePalm}
        title={entry.name || dates}
        description={entry.name ? dates : t('schoolYear.daysOff.duration', { count: countRangeDays(entry) })}
        onPress={() => onEdit(entry)}
      />
    );
  }

  return (
    <Section
      title={t('schoolYear.daysOff.title')}
      hint={daysOff.length === 0 && !vacation && t('schoolYear.daysOff.hint')}
      addAction={{ label: t('schoolYear.daysOff.add'), onPress: () => onEdit(null) }}
    >
      {vacation && (
        <ListRow
          icon={TreePalm}
          title={t('vacation.mode')}
          description={formatDateRange(getVacationRange(vacation), today)}
          onPress={() => navigation.navigate('Vacation', undefined, { pop: true })}
        />
      )}
      <CollapsedList
        items={[...daysOff].sort(compareStartDates)}
        isUpcoming={({ endDate }) => endDate >= today}
        showsAll={showsAll}
        renderItem={renderEntry}
      />
    </Section>
  );
}
