import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { PAGE_MARGIN } from './theme/tokens';
import { useAnnouncement } from './use-announcement';
import { useIsLargeText } from './use-font-scale';

type EmptyStateProps = PropsWithChildren<{
  title: string;
  message: string;
  icon?: LucideIcon;
  illustration?: ReactNode;
  /** A `danger` state is announced to screen readers. */
  tone?: 'accent' | 'danger';
}>;

/** An empty or error state that fills its parent. `children` are the buttons for what to do next. */
export function EmptyState({
  title,
  message,
  icon,
  illustration,
  tone = 'accent',
  children,
}: EmptyStateProps): ReactElement {
  // With large text, `illustration` or `icon` would push the message and the buttons out of view.
  const showsImage = !useIsLargeText();
  useAnnouncement(tone === 'danger' ? title : null);
  return (
    <ScrollView nestedScrollEnabled contentContainerStyle={styles.content}>
      {showsImage && illustration}
      {showsImage && icon && <IconBadge icon={icon} tone={tone} size={72} />}
      <Text role="heading" variant="heading" align="center" style={showsImage && styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: PAGE_MARGIN },
  title: { marginTop: 24 },
  message: { maxWidth: 320, marginTop: 8 },
  actions: { width: '100%', maxWidth: 280, gap: 10, marginTop: 26 },
});
