import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import useLatestCallback from 'use-latest-callback';

import { joinText } from '@/domain/text/join-text';

import { ListRow, type ListRowProps } from './ListRow';
import { useIsLargeText } from './use-font-scale';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'description' | 'icon'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** A tap on the text also toggles the switch. Screen readers and keyboards reach the switch alone, under that text. */
export function SwitchRow({ title, description, icon, isOn, onChange }: SwitchRowProps): ReactElement {
  // `onChange` usually depends on a whole form, whose other fields should not render this row.
  const handleChange = useLatestCallback(onChange);
  // Between an icon and the switch, large text would have one word on each line.
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => handleChange(!isOn)}
        style={({ pressed }) => [styles.text, pressed && styles.pressed]}
      >
        <ListRow title={title} description={description} icon={isLargeText ? undefined : icon} />
      </Pressable>
      <View style={styles.control}>
        <Switch
          // Only View, Text and a few other components translate `aria-label`. The native switch drops it.
          accessibilityLabel={joinText([title, description], ' ')}
          value={isOn}
          onValueChange={handleChange}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  // The text extends under the switch, which is lower than a touch target and up to 63 pt wide.
  text: { paddingRight: 68 },
  control: { position: 'absolute', right: 0 },
  pressed: { opacity: 0.6 },
});
