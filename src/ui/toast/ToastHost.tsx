import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { CompactText } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { DARK_COLORS, LIGHT_COLORS, MAX_CONTENT_WIDTH, RADII } from '@/ui/theme/tokens';
import { ColorsContext, useColors } from '@/ui/theme/use-colors';
import { useAnnouncement } from '@/ui/use-announcement';

import type { Toast } from './toast-store';
import { useToastStore } from './ToastProvider';

function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const colors = useColors();
  const { closeToast } = useToastStore();
  useAnnouncement(toast.message);

  function handleActionPress(): void {
    toast.action?.onPress();
    closeToast(toast);
  }

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <CompactText role="status" style={styles.message}>
        {toast.message}
      </CompactText>
      {toast.action && <TextButton label={toast.action.label} onPress={handleActionPress} />}
    </View>
  );
}

/** Each screen and sheet has a host, because a modal hides the app's root view from sight and from screen readers. */
export function ToastHost({ edge }: { edge: 'top' | 'bottom' }): ReactElement | null {
  const { state, registerHost } = useToastStore();
  const { toasts, hostIds } = useStore(state);
  const inverseColors = useColors() === LIGHT_COLORS ? DARK_COLORS : LIGHT_COLORS;
  const { top } = useSafeAreaInsets();
  const hostId = useId();
  useFocusEffect(useCallback(() => registerHost(hostId), [registerHost, hostId]));
  if (hostIds.at(-1) !== hostId || toasts.length === 0) return null;

  return (
    <ColorsContext value={inverseColors}>
      <View style={[styles.host, edge === 'top' ? { top } : styles.bottomEdge]}>
        {toasts.map((toast) => (
          <ToastCard key={toast.id} toast={toast} />
        ))}
      </View>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    gap: 8,
    padding: 14,
    pointerEvents: 'box-none',
  },
  bottomEdge: { bottom: 0 },
  card: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 20,
    paddingHorizontal: 16,
    borderRadius: RADII.button,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.24)',
  },
  message: { flex: 1, paddingVertical: 14 },
});
