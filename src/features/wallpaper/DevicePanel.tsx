import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DEVICES, type WallpaperDevice } from '@/domain/wallpaper/config';
import { useAdapters } from '@/platform/adapters-context';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';

import { ConfigSlider } from './ConfigSlider';
import type { ConfigEditor } from './use-wallpaper-config';

const DEVICE_ICONS = { phone: Smartphone, tabletPortrait: RectangleVertical, tabletLandscape: RectangleHorizontal };

type DevicePanelProps = { editor: ConfigEditor; selectedDevice: WallpaperDevice };

export function DevicePanel({ editor, selectedDevice }: DevicePanelProps): ReactElement {
  const { t } = useTranslation();
  const isTablet = useAdapters().deviceInfo.isTablet();
  const devices = DEVICES.filter((device) => !isTablet || device !== 'phone');
  return (
    <>
      <ChipGroup layout="scroll">
        {devices.map((device) => (
          <Chip
            key={device}
            icon={DEVICE_ICONS[device]}
            // Three full names do not fit a phone, where the icon shows the orientation.
            label={t(`wallpaper.device.${isTablet || device === 'phone' ? device : 'tablet'}`)}
            accessibleName={t(`wallpaper.device.${device}`)}
            isSelected={device === selectedDevice}
            onPress={() => editor.commitChanges({ device })}
          />
        ))}
      </ChipGroup>
      {(['cardTopPercent', 'cardBottomPercent'] as const).map((field) => (
        <ConfigSlider
          key={field}
          editor={editor}
          field={field}
          unit="%"
          label={t(`wallpaper.device.${field}.label`)}
          accessibleName={t(`wallpaper.device.${field}.accessibleName`)}
        />
      ))}
    </>
  );
}
