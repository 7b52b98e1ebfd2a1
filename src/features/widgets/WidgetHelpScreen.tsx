import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listSampleTimes } from '@/domain/widgets/previews';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveSchedule, useToday } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { Screen } from '@/ui/screen/Screen';
import { ScreenBody } from '@/ui/screen/ScreenContent';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';

import { PlacementGuide } from './PlacementGuide';
import { type PreviewName, PreviewSelector } from './PreviewSelector';
import { useWidgetPreview } from './use-widget-preview';
import { WidgetGallery } from './WidgetGallery';

export function WidgetHelpScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const schedule = useActiveSchedule();
  const today = useToday();
  const [selectedName, setSelectedName] = useState<PreviewName>('now');
  const sampleTimes = listSampleTimes(schedule, today);
  const sampleTime = sampleTimes.find(({ phase }) => phase === selectedName);
  const preview = useWidgetPreview(sampleTime);
  // The gallery has most of the page's components and starts below the fold, so it renders after the rest.
  const galleryPreview = useDeferredValue(preview ?? null, null);
  const footer = sampleTimes.length > 0 && (
    <PreviewSelector
      names={['now', ...sampleTimes.map(({ phase }) => phase)]}
      value={sampleTime?.phase ?? 'now'}
      onChange={setSelectedName}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('widgetHelp.title')} />} footer={footer}>
      <ScreenBody>
        {preview?.entry.phase === 'empty' && (
          <Banner
            tone="accent"
            icon={CalendarPlus}
            message={t('widgetHelp.emptyBanner')}
            action={{ label: t('common.addClass'), onPress: () => navigation.navigate('ClassEditor') }}
          />
        )}
        <PlacementGuide preview={preview} />
        {galleryPreview && <WidgetGallery preview={galleryPreview} />}
      </ScreenBody>
    </Screen>
  );
}
