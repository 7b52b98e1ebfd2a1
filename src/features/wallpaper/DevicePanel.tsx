import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CONFIG_RANGES, DEVICES } from '@/domain/wallpaper/config';
import { findEdgeLimits, type WallpaperPlan } from '@/domain/wallpaper/wallpaper-plan';
import { useAdapters } from '@/platform/adapters-context';
import { Slider } from '@/ui/Slider';

import { OptionTile } from './OptionTile';
import type { ConfigEditor } from './use-wallpaper-config';

const DEVICE_ICONS = { phone: Smartphone, tabletPortrait: RectangleVertical, tabletLandscape: RectangleHorizontal };

export function DevicePanel({ editor, plan }: { editor: ConfigEditor; plan: WallpaperPlan }): ReactElement {
  const { t } = useTranslation();
  const isTablet = useAdapters().deviceInfo.isTablet();
  const devices = DEVICES.filter((device) => !isTablet || device !== 'phone');
  // The plan's edges may be further apart than the stored ones, so a drag stores both.
  const { cardTopPercent, cardBottomPercent, target } = plan.input;
  const edges = { cardTopPercent, cardBottomPercent };
  const limits = findEdgeLimits(plan);
  return (
    <>
      <View role="radiogroup" aria-label={t('wallpaper.tabs.device')} style={styles.devices}>
        {devices.map((device) => (
          <OptionTile
            key={device}
            icon={DEVICE_ICONS[device]}
            label={t(`wallpaper.device.${device}`)}
            isSelected={device === target.device}
            onPress={() => editor.commitChanges({ device })}
          />
        ))}
      </View>
      {(['cardTopPercent', 'cardBottomPercent'] as const).map((field) => (
        <Slider
          key={field}
          {...CONFIG_RANGES[field]}
          limits={limits[field]}
          unit="%"
          label={t(`wallpaper.device.${field}.label`)}
          accessibleName={t(`wallpaper.device.${field}.accessibleName`)}
          value={edges[field]}
          onPreview={(value) => editor.previewChanges({ ...edges, [field]: value })}
          onCommit={(value) => editor.commitChanges({ ...edges, [field]: value })}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  devices: { flexDirection: 'row', gap: 6 },
});
