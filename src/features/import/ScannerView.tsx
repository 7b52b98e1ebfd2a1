import { useIsFocused } from '@react-navigation/native';
import Scan from 'lucide-react-native/icons/scan';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { listLinkFragments } from '@/domain/formats/link/fragments';
import { useAdapters } from '@/platform/adapters-context';
import { Banner } from '@/ui/Banner';
import { ScreenFooter } from '@/ui/screen/ScreenContent';
import { Text } from '@/ui/Text';
import { DARK_COLORS, RADII } from '@/ui/theme/tokens';
import { useSubmitOnce } from '@/ui/use-submit-once';

type ScannerViewProps = {
  isStarting: boolean;
  /** Called once, for the first code that has a link fragment. */
  onScanLink: (text: string) => void;
  onError: () => void;
};

export function ScannerView({ isStarting, onScanLink, onError }: ScannerViewProps): ReactElement {
  const { t } = useTranslation();
  const { qrScanner, haptics } = useAdapters();
  const isFocused = useIsFocused();
  const submitOnce = useSubmitOnce();
  const [hasScannedOtherCode, setHasScannedOtherCode] = useState(false);

  function handleScan(text: string): void {
    if (listLinkFragments(text).length === 0) return setHasScannedOtherCode(true);
    submitOnce(() => {
      haptics.playLightImpact();
      onScanLink(text);
      return true;
    });
  }

  return (
    <>
      <View style={styles.camera}>
        {!isStarting && isFocused && <qrScanner.Viewfinder onScan={handleScan} onError={onError} />}
        <View aria-hidden={!isStarting} style={styles.overlay}>
          {isStarting ? (
            <ActivityIndicator aria-label={t('linkImport.scanner.starting')} color={DARK_COLORS.accent} />
          ) : (
            <Scan size="100%" color={DARK_COLORS.accent} strokeWidth={0.3} style={styles.target} />
          )}
        </View>
      </View>
      <ScreenFooter>
        {hasScannedOtherCode && <Banner message={t('linkImport.scanner.otherCode')} />}
        <Text variant="label" color="textSecondary" align="center" style={styles.hint}>
          {t('linkImport.scanner.hint')}
        </Text>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  camera: {
    flex: 1,
    marginHorizontal: 12,
    borderRadius: RADII.sheet,
    overflow: 'hidden',
    backgroundColor: DARK_COLORS.surface,
  },
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  target: { maxWidth: 520, maxHeight: 520 },
  hint: { paddingVertical: 8 },
});
