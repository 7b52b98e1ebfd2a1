import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WidgetText } from './WidgetText';

export function WidgetHeader({ heading, detail }: { heading: string; detail: string | null }): ReactElement {
  return (
    <View style={styles.header}>
      <WidgetText isBold size={11.5} color="accent">
        {heading}
      </WidgetText>
      <WidgetText isBold size={11.5} color="textSecondary">
        {detail}
      </WidgetText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 6 },
});
