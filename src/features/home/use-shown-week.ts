import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { getOpeningMonday } from '@/domain/layout/dated-week';
import { getLocalDate, getMonday, type IsoDate } from '@/domain/time/date';
import { getMinuteOfDay } from '@/domain/time/minutes';
import type { Timetable } from '@/domain/timetable/app-data';
import { type ScreenProps, useAppNavigation } from '@/navigation/routes';
import { useAppState, useToday } from '@/store/hooks';

/** `openingMonday` is the week that follows the clock. */
export type ShownWeek = { monday: IsoDate; openingMonday: IsoDate; showWeek: (monday: IsoDate) => void };

/** A chosen week lasts until the timetable or the date changes. */
export function useShownWeek({ id, schedule }: Timetable): ShownWeek {
  const navigation = useAppNavigation();
  const shownDate = useRoute<ScreenProps<'Home'>['route']>().params?.shownDate;
  const openingMonday = useAppState(({ now }) => getOpeningMonday(schedule, getLocalDate(now), getMinuteOfDay(now)));
  const scope = `${id} ${useToday()}`;
  const [choice, setChoice] = useState<{ monday: IsoDate; scope: string } | null>(null);
  if (choice && choice.scope !== scope) setChoice(null);

  useEffect(() => {
    if (shownDate === undefined) return;
    setChoice({ monday: getMonday(shownDate), scope });
    // Clearing the parameter lets the same date be requested again.
    navigation.setParams({ shownDate: undefined });
  }, [shownDate, scope, navigation]);

  return {
    monday: choice?.monday ?? openingMonday,
    openingMonday,
    showWeek: (monday) => setChoice(monday === openingMonday ? null : { monday, scope }),
  };
}
