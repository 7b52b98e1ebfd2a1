import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DEVICES, type WallpaperDevice } from '@/domain/wallpaper/config';
import { useAdapters } from '@/platform/adapters-context';

import { ConfigSlider } from './ConfigSlider';
import { DeviceOption } from './DeviceOption';
import type { ConfigEditor } from './use-wallpaper-config';

type DevicePanelProps = { editor: ConfigEditor; selectedDevice: WallpaperDevice };

export function DevicePanel({ editor, selectedDevice }: DevicePanelProps): ReactElement {
  const { t } = useTranslation();
  const isTablet = useAdapters().deviceInfo.isTablet();
  const devices = DEVICES.filter((device) => !isTablet || device !== 'phone');
  return (
    <>
      <View role="radiogroup" aria-label={t('wallpaper.tabs.device')} style={styles.devices}>
        {devices.map((device) => (
          <DeviceOption
            key={device}
            device={device}
            isSelected={device === selectedDevice}
            onPress={() => editor.commitChanges({ device })}
          />
        ))}
      </View>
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

const styles = StyleSheet.create({
  devices: { flexDirection: 'row', gap: 6 },
});
