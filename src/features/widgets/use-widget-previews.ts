import { useEffect, useMemo, useState } from 'react';

import { getTimetable } from '@/domain/timetable/app-data';
import { listWidgetPreviews, type WidgetPreview } from '@/domain/widgets/previews';
import { buildWidgetSnapshot } from '@/domain/widgets/snapshot';
import type { WidgetSnapshot } from '@/domain/widgets/snapshot-format';
import { useAdapters } from '@/platform/adapters-context';
import { useAppState } from '@/store/hooks';
import { useLocalizer } from '@/ui/use-localizer';

/** Returns the previews of the active timetable, or none while its snapshot is being built. */
export function useWidgetPreviews(): WidgetPreview[] {
  const { clock, widgetBridge } = useAdapters();
  const localizer = useLocalizer();
  const data = useAppState((state) => state.data);
  const now = useAppState((state) => state.now);
  const [snapshot, setSnapshot] = useState<WidgetSnapshot | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const activeData = { ...data, timetables: [getTimetable(data, data.settings.activeTimetableId)] };
    const options = { waitForIdle: widgetBridge.waitForIdle };
    void buildWidgetSnapshot(activeData, clock.getNow(), localizer, options).then((result) => {
      if (isCurrent) setSnapshot(result);
    });
    return () => {
      isCurrent = false;
    };
  }, [data, localizer, clock, widgetBridge]);

  return useMemo(() => (snapshot ? listWidgetPreviews(snapshot, now) : []), [snapshot, now]);
}
