import type { ReactElement } from 'react';

import type { Schedule } from '@/domain/schedule/types';
import { describeVacation } from '@/domain/text/vacation-text';
import { useAppNavigation } from '@/navigation/routes';
import { useToday } from '@/store/hooks';
import { useLocalizer } from '@/ui/use-localizer';
import { VacationCard } from '@/ui/VacationCard';

export function VacationBanner({ schedule }: { schedule: Schedule }): ReactElement | null {
  const navigation = useAppNavigation();
  const summary = describeVacation(schedule, useToday(), useLocalizer());
  return summary && <VacationCard {...summary} onPress={() => navigation.navigate('Vacation')} />;
}
