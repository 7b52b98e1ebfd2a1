import Camera from 'lucide-react-native/icons/camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';

import { getLocalDate } from '@/domain/time/date';
import { getMinuteOfDay } from '@/domain/time/minutes';
import { positionText } from '@/domain/wallpaper/geometry';
import type { WallpaperTarget } from '@/domain/wallpaper/target';
import { useAdapters } from '@/platform/adapters-context';
import { useAppState } from '@/store/hooks';
import { SceneLayer } from '@/ui/scene/SceneLayer';
import { TextLines } from '@/ui/scene/TextLines';
import { RADII } from '@/ui/theme/tokens';
import { useLocalizer } from '@/ui/use-localizer';

const WHITE = '#FFFFFF';
const CUTOUT_SIZES = { ios: { width: 120, height: 34 }, android: { width: 24, height: 24 } };
const HOME_BAR_WIDTH = 136;

type LockScreenOverlayProps = { target: WallpaperTarget; viewWidth: number; color?: string };

/** What the system draws over a wallpaper. It belongs to the preview and is never exported. */
export function LockScreenOverlay({
  target: { device, size },
  viewWidth,
  color = WHITE,
}: LockScreenOverlayProps): ReactElement {
  const { formatDate, formatShortTime } = useLocalizer();
  const cutout = CUTOUT_SIZES[useAdapters().deviceInfo.platform];
  const now = useAppState((state) => state.now);
  const centerX = size.width / 2;
  const date = formatDate(getLocalDate(now), 'full');
  const time = formatShortTime(getMinuteOfDay(now));
  const lines = [
    positionText({ text: date, fontSize: size.height * 0.024, weight: 'bold' }, centerX, size.height * 0.11),
    positionText({ text: time, fontSize: size.height * 0.115, weight: 'bold' }, centerX, size.height * 0.19),
  ];

  return (
    <>
      <SceneLayer size={size}>
        {device === 'phone' && (
          <Rect x={centerX - cutout.width / 2} y={12} {...cutout} rx={cutout.height / 2} fill="#000000" />
        )}
        <TextLines lines={lines} color={color} />
        <Rect
          x={centerX - HOME_BAR_WIDTH / 2}
          y={size.height - 13}
          width={HOME_BAR_WIDTH}
          height={5}
          rx={2.5}
          fill={color}
        />
      </SceneLayer>
      {device === 'phone' && (
        <View style={styles.buttons}>
          {[Flashlight, Camera].map((Glyph, index) => (
            <View key={index} style={styles.button}>
              <Glyph color={WHITE} size={viewWidth * 0.056} />
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    top: '88.5%',
    left: '12%',
    right: '12%',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  button: {
    width: '16.5%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: 'rgba(0, 0, 0, 0.36)',
  },
});
