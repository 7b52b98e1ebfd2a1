import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow, type ListRowProps } from './ListRow';
import { LIGHT_COLORS, RADII } from './theme/tokens';
import { useColors } from './theme/use-colors';

const THUMB_OFFSET = 20;

type SwitchRowProps = Pick<ListRowProps, 'title' | 'description' | 'icon'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: 150 }) }],
  }));
  const track = (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.control }]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
  return <ListRow {...rowProps} role="switch" isChecked={isOn} onPress={() => onChange(!isOn)} trailing={track} />;
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 2, borderRadius: RADII.pill },
  thumb: { width: 26, height: 26, borderRadius: RADII.pill, backgroundColor: LIGHT_COLORS.background },
});
