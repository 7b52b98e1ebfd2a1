// The library's own handle, background and backdrop expose fixed English labels to screen readers.
import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';

/** The handler for a backdrop press. The library renders the backdrop itself and passes it no custom props. */
export const BackdropPressContext = createContext<(() => void) | null>(null);

export function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  const handlePress = useContext(BackdropPressContext);
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <Pressable role="button" aria-label={t('common.close')} onPress={handlePress} style={StyleSheet.absoluteFill} />
    </BottomSheetBackdrop>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const colors = useColors();
  return <View style={[style, styles.background, { backgroundColor: colors.sheet }]} />;
}

export function SheetHandle(): ReactElement {
  const colors = useColors();
  return <View style={[styles.handle, { backgroundColor: colors.control }]} />;
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: { width: 36, height: 5, alignSelf: 'center', marginTop: 8, marginBottom: 3, borderRadius: RADII.pill },
});
