import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ColorsContext } from '@/ui/theme/use-colors';

import { LOCK_SCREEN_COLORS, STANDBY_COLORS } from './appearance';
import { Backdrop } from './Backdrop';
import { ClockTime } from './LiveText';
import type { PreviewProps } from './preview-props';
import { Widget } from './Widget';
import { WidgetText } from './WidgetText';

export function HomeScene({ preview }: PreviewProps): ReactElement {
  return (
    <Backdrop>
      <Widget kind="nextClass" preview={preview} />
      <Widget kind="classCount" preview={preview} />
    </Backdrop>
  );
}

export function StandByScene({ preview }: PreviewProps): ReactElement {
  return (
    <ColorsContext value={STANDBY_COLORS}>
      <Backdrop isBlack>
        <Widget kind="nextClass" preview={preview} />
        <Widget kind="classClock" preview={preview} />
      </Backdrop>
    </ColorsContext>
  );
}

/** Android has no separate lock-screen sizes. */
export function AndroidLockScene({ preview }: PreviewProps): ReactElement {
  return (
    <Backdrop>
      <ColorsContext value={LOCK_SCREEN_COLORS}>
        <View>
          <WidgetText isBold size={50}>
            <ClockTime preview={preview} />
          </WidgetText>
          <WidgetText size={13}>{preview.dateText}</WidgetText>
        </View>
      </ColorsContext>
      <Widget kind="nextClass" preview={preview} />
    </Backdrop>
  );
}
