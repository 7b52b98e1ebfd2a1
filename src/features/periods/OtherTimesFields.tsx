import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { type Weekday, WEEKDAYS } from '@/domain/time/date';
import type { BellDraft } from '@/domain/timetable/periods/periods-draft';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { ListRow } from '@/ui/ListRow';
import { PeriodList } from '@/ui/periods/PeriodList';
import type { PeriodFormState } from '@/ui/periods/use-period-form';
import { useLocalizer } from '@/ui/use-localizer';

export type BellSheetName = 'dates' | 'fill' | 'name';

type OtherTimesFieldsProps = {
  bellDraft: BellDraft;
  form: PeriodFormState;
  onChange: (changes: Partial<BellDraft>) => void;
  onOpen: (sheetName: BellSheetName) => void;
};

export function OtherTimesFields({ bellDraft, form, onChange, onOpen }: OtherTimesFieldsProps): ReactElement {
  const { translate, formatWeekday, formatTime, formatDuration } = useLocalizer();
  const { weekdays, dates } = bellDraft;
  const { startMin, durationMin } = form.setup.pattern;

  function toggleWeekday(weekday: Weekday): void {
    onChange({ weekdays: WEEKDAYS.filter((other) => weekdays.includes(other) !== (other === weekday)) });
  }

  return (
    <>
      <ChipGroup label={translate('periods.other.weekdays')}>
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            columnCount={WEEKDAYS.length}
            label={formatWeekday(weekday, 'short')}
            accessibleName={formatWeekday(weekday, 'long')}
            isSelected={weekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </ChipGroup>
      <View>
        <ListRow
          icon={CalendarDays}
          title={translate(weekdays.length > 0 ? 'periods.other.alsoOn' : 'periods.other.onDates')}
          value={
            dates.length > 0
              ? translate('periods.other.dateCount', { count: dates.length })
              : translate('periods.other.noDates')
          }
          onPress={() => onOpen('dates')}
        />
        <ListRow
          icon={SlidersHorizontal}
          title={translate('periods.fill.title')}
          value={`${formatTime(startMin)}, ${formatDuration(durationMin)}`}
          onPress={() => onOpen('fill')}
        />
        <ListRow icon={Pencil} title={translate('periods.other.rename')} onPress={() => onOpen('name')} />
      </View>
      <Divider />
      <PeriodList form={form} />
    </>
  );
}
