import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { LIGHT_COLORS, RADII } from '@/ui/theme/tokens';
import { useLayoutSize } from '@/ui/use-layout-size';

/** The capacity of QR version 30 at level L. Its 137 modules a side are under 2 pt each on the smallest phone. */
export const MAX_QR_TEXT_LENGTH = 1732;

/** The rest of the card's width is the white quiet zone that scanners need. */
const CODE_WIDTH_RATIO = 0.86;

/** A link is compressed, so its bytes are close to random, and a search for the best mask or segments gains nothing. */
const MASK_PATTERN = 2;

/** A QR code that is dark on white in both colour schemes. */
export function QrCodeCard({ text, accessibleName }: { text: string; accessibleName: string }): ReactElement {
  const [cardSize, handleLayout] = useLayoutSize();
  return (
    <View accessible role="img" aria-label={accessibleName} onLayout={handleLayout} style={styles.card}>
      <View style={styles.square}>
        {/* A screen has no print damage, so the lowest error correction level, with the largest modules, is enough. */}
        {cardSize && (
          <QRCode
            value={[{ data: text, mode: 'byte' }]}
            ecl="L"
            maskPattern={MASK_PATTERN}
            size={Math.floor(cardSize.width * CODE_WIDTH_RATIO)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 520,
    marginVertical: 6,
    borderRadius: RADII.sheet,
    backgroundColor: LIGHT_COLORS.background,
  },
  square: { width: '100%', aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
});
