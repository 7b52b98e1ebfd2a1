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

/** Another timetable, a new day and the end of the week's last class return to the opening week. An edit never pages. */
export function useShownWeek({ id, schedule }: Timetable): ShownWeek {
  const navigation = useAppNavigation();
  const shownDate = useRoute<ScreenProps<'Home'>['route']>().params?.shownDate;
  const openingMonday = useAppState(({ now }) => getOpeningMonday(schedule, getLocalDate(now), getMinuteOfDay(now)));
  const today = useToday();
  const [monday, setMonday] = useState(openingMonday);

  const [previous, setPrevious] = useState({ id, today, schedule, openingMonday });
  const isEdited = schedule !== previous.schedule;
  const needsReset =
    id !== previous.id || today !== previous.today || (openingMonday !== previous.openingMonday && !isEdited);
  if (isEdited || needsReset) setPrevious({ id, today, schedule, openingMonday });
  if (needsReset) setMonday(openingMonday);

  useEffect(() => {
    if (shownDate === undefined) return;
    setMonday(getMonday(shownDate));
    // Clearing the parameter lets the same date be requested again.
    navigation.setParams({ shownDate: undefined });
  }, [shownDate, navigation]);

  return { monday, openingMonday, showWeek: setMonday };
}
