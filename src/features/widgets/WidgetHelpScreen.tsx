import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PreviewName } from '@/domain/widgets/previews';
import { useAppNavigation } from '@/navigation/routes';
import { Banner } from '@/ui/Banner';
import { Screen } from '@/ui/screen/Screen';
import { ScreenBody } from '@/ui/screen/ScreenContent';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';

import { PlacementGuide } from './PlacementGuide';
import { PreviewSelector } from './PreviewSelector';
import { useWidgetPreviews } from './use-widget-previews';
import { WidgetGallery } from './WidgetGallery';

export function WidgetHelpScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const previews = useWidgetPreviews();
  const [selectedName, setSelectedName] = useState<PreviewName>('now');
  const preview = previews.find(({ name }) => name === selectedName) ?? previews[0];
  const footer = preview && previews.length > 1 && (
    <PreviewSelector names={previews.map(({ name }) => name)} value={preview.name} onChange={setSelectedName} />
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
        {preview && <WidgetGallery preview={preview} />}
      </ScreenBody>
    </Screen>
  );
}
