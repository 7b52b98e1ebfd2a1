import type { ReactElement } from 'react';

import type { Schedule } from '@/domain/schedule/types';
import { describeWeekLetter, describeWeekTag } from '@/domain/text/week-text';
import type { IsoDate } from '@/domain/time/date';
import { useAppNavigation } from '@/navigation/routes';
import { Tag, TagButton } from '@/ui/Tag';
import { useLocalizer } from '@/ui/use-localizer';

/** The week's letter, which opens its correction, or else its number in the term. */
export function WeekTag({ schedule, monday }: { schedule: Schedule; monday: IsoDate }): ReactElement | null {
  const navigation = useAppNavigation();
  const localizer = useLocalizer();
  const label = describeWeekTag(schedule, monday, localizer);
  if (label === null) return null;
  if (describeWeekLetter(schedule, monday, localizer) === null) return <Tag label={label} />;
  return <TagButton label={label} onPress={() => navigation.navigate('RotationIndex', { date: monday })} />;
}
