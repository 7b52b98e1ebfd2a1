import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schedule } from '@/domain/schedule/types';
import { getMonday } from '@/domain/time/date';
import { useToday } from '@/store/hooks';
import { TextButton } from '@/ui/TextButton';
import { WeekBar } from '@/ui/week-grid/WeekBar';

import type { ShownWeek } from './use-shown-week';
import { WeekPage } from './WeekPage';
import { WeekPager } from './WeekPager';
import { WeekTag } from './WeekTag';

export function HomeWeek({ schedule, week }: { schedule: Schedule; week: ShownWeek }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { monday, openingMonday, showWeek } = week;
  const isOtherWeek = monday !== openingMonday && monday !== getMonday(today);
  return (
    <>
      <WeekBar
        schedule={schedule}
        monday={monday}
        today={today}
        onChange={showWeek}
        tag={<WeekTag schedule={schedule} monday={monday} />}
        action={
          isOtherWeek && <TextButton size="small" label={t('week.today')} onPress={() => showWeek(openingMonday)} />
        }
      />
      <WeekPager
        monday={monday}
        onChange={showWeek}
        renderWeek={(pageMonday) => <WeekPage schedule={schedule} monday={pageMonday} />}
      />
    </>
  );
}
