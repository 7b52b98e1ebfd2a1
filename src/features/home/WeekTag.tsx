import type { ReactElement } from 'react';

import type { Schedule } from '@/domain/schedule/types';
import { describeWeekLetter, describeWeekNumber } from '@/domain/text/week-text';
import type { IsoDate } from '@/domain/time/date';
import { useAppNavigation } from '@/navigation/routes';
import { Tag, TagButton } from '@/ui/Tag';
import { useLocalizer } from '@/ui/use-localizer';

/** The week's letter, which opens its correction, or else its number in the term. */
export function WeekTag({ schedule, monday }: { schedule: Schedule; monday: IsoDate }): ReactElement | null {
  const navigation = useAppNavigation();
  const localizer = useLocalizer();
  const letterText = describeWeekLetter(schedule, monday, localizer);
  if (letterText !== null)
    return <TagButton label={letterText} onPress={() => navigation.navigate('RotationIndex', { date: monday })} />;
  const numberText = describeWeekNumber(schedule, monday, localizer);
  return numberText === null ? null : <Tag label={numberText} />;
}
