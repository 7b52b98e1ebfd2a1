import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ZoneDifference } from '@/domain/import/calendar/zone-difference';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/domain/time/minutes';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useAnnouncement } from '@/ui/use-announcement';
import { useLocalizer } from '@/ui/use-localizer';

type CalendarZoneStepProps = ZoneDifference & { onChoose: (zoneId: string | null) => void };

const EXAMPLE_START_MIN = 9 * MINUTES_PER_HOUR;

/** Returns `New York` for `America/New_York`, and a Windows zone name unchanged. */
function formatZoneName(zoneId: string): string {
  return zoneId.slice(zoneId.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Asks whether the classes keep the times of the calendar's zone, or get those of the device's zone. */
export function CalendarZoneStep({ zoneId, shiftMin, onChoose }: CalendarZoneStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useLocalizer();
  const title = t('fileImport.zone.title');
  const message = t('fileImport.zone.message', {
    zone: formatZoneName(zoneId),
    zoneTime: formatTime(EXAMPLE_START_MIN),
    deviceTime: formatTime((EXAMPLE_START_MIN + shiftMin + MINUTES_PER_DAY) % MINUTES_PER_DAY),
  });
  useAnnouncement(title);

  return (
    <EmptyState icon={Globe} title={title} message={message}>
      <Button label={t('fileImport.zone.keep')} onPress={() => onChoose(zoneId)} />
      <Button variant="secondary" label={t('fileImport.zone.convert')} onPress={() => onChoose(null)} />
    </EmptyState>
  );
}
