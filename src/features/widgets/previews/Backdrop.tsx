import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { SCENE_SIZE, STANDBY_COLORS } from './appearance';

const WALLPAPER_GRADIENT = ['#1F2B67', '#7B4E96'];

/** A phone's wallpaper behind `children`, or with `isBlack` the unlit screen of StandBy. */
export function Backdrop({ isBlack = false, children }: PropsWithChildren<{ isBlack?: boolean }>): ReactElement {
  return (
    <View style={[styles.backdrop, SCENE_SIZE]}>
      {!isBlack && (
        <Svg {...SCENE_SIZE} style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id="widgetBackdrop" x1="0" y1="0" x2="0" y2="1">
              {WALLPAPER_GRADIENT.map((color, index) => (
                <Stop key={color} offset={index} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect {...SCENE_SIZE} fill="url(#widgetBackdrop)" />
        </Svg>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    borderRadius: 30,
    overflow: 'hidden',
    backgroundColor: STANDBY_COLORS.background,
  },
});
