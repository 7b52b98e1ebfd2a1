import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useOverlay } from './screen/OverlayHost';
import { Text } from './Text';
import { PAGE_MARGIN, RADII } from './theme/tokens';
import { useColors } from './theme/use-colors';
import { useAnnouncement } from './use-announcement';

const MAX_WIDTH = 340;

type DialogProps = PropsWithChildren<{ title: string; message: string; onDismiss: () => void }>;

/** A modal dialog that is open while it is mounted. `children` are its buttons. */
export function Dialog({ title, message, onDismiss, children }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  // On iOS Paper fills an outer view with the background and applies `maxWidth` only to an inner one.
  const width = Math.min(MAX_WIDTH, useSafeAreaFrame().width - 2 * PAGE_MARGIN);
  useOverlay();
  useAnnouncement(title);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.close')}
        style={styles.modal}
        contentContainerStyle={[styles.card, { width, backgroundColor: colors.sheet }]}
      >
        <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
          <View style={styles.actions}>{children}</View>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { padding: PAGE_MARGIN },
  card: { maxHeight: '100%', alignSelf: 'center', borderRadius: RADII.sheet },
  content: { gap: 8, padding: PAGE_MARGIN },
  actions: { gap: 8, marginTop: 12 },
});
