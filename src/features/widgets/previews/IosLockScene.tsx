import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorsContext } from '@/ui/theme/use-colors';

import { LOCK_SCREEN_COLORS } from './appearance';
import { Backdrop } from './Backdrop';
import { isNotice } from './catalog';
import { ClockTime } from './LiveText';
import { ClassClockAccessory, ClassCountAccessory, NextClassAccessory } from './LockAccessories';
import type { PreviewProps } from './preview-props';
import { WidgetText } from './WidgetText';

/** The inline, rectangular and circular lock-screen families around the system clock. */
export function IosLockScene({ preview }: PreviewProps): ReactElement {
  return (
    <ColorsContext value={LOCK_SCREEN_COLORS}>
      <Backdrop>
        <View style={styles.content}>
          <WidgetText isBold size={14}>
            {preview.inlineText}
          </WidgetText>
          <WidgetText isBold size={66}>
            <ClockTime preview={preview} />
          </WidgetText>
          <View style={styles.accessories}>
            <NextClassAccessory preview={preview} />
            {!isNotice(preview) && <ClassCountAccessory preview={preview} />}
            <ClassClockAccessory preview={preview} />
          </View>
        </View>
      </Backdrop>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', paddingHorizontal: 22 },
  accessories: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 12 },
});
