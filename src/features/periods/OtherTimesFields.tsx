import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { toggleNumber } from '@/domain/common/number-lists';
import type { BellDraft } from '@/domain/timetable/periods/periods-draft';
import { ListRow } from '@/ui/ListRow';
import { PeriodList } from '@/ui/periods/PeriodList';
import type { PeriodFormState } from '@/ui/periods/use-period-form';
import { useLocalizer } from '@/ui/use-localizer';
import { WeekdayChips } from '@/ui/WeekdayChips';

export type BellSheetName = 'dates' | 'fill' | 'name';

type OtherTimesFieldsProps = {
  bellDraft: BellDraft;
  form: PeriodFormState;
  onChange: (changes: Partial<BellDraft>) => void;
  onOpen: (sheetName: BellSheetName) => void;
};

export function OtherTimesFields({ bellDraft, form, onChange, onOpen }: OtherTimesFieldsProps): ReactElement {
  const { translate, formatTime, formatDuration } = useLocalizer();
  const { weekdays, dates } = bellDraft;
  const { startMin, durationMin } = form.setup.pattern;

  return (
    <>
      <WeekdayChips
        label={translate('periods.other.weekdays')}
        selectedWeekdays={weekdays}
        onPress={(weekday) => onChange({ weekdays: toggleNumber(weekdays, weekday) })}
      />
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
