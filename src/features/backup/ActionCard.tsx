import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/ui/Banner';
import { IconBadge } from '@/ui/IconBadge';
import { Text } from '@/ui/Text';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { useIsLargeText } from '@/ui/use-font-scale';

type ActionCardProps = PropsWithChildren<{
  icon: LucideIcon;
  title: string;
  detail: string | null;
  message: string;
  errorMessage?: string | null;
}>;

export function ActionCard({ icon, title, detail, message, errorMessage, children }: ActionCardProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.card, { borderColor: colors.line }]}>
      <View style={styles.header}>
        {!isLargeText && <IconBadge icon={icon} size={48} />}
        <View style={styles.title}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {detail !== null && (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          )}
        </View>
      </View>
      <Text variant="label" color="textSecondary">
        {message}
      </Text>
      {errorMessage ? <Banner message={errorMessage} /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: 16, borderWidth: 1, borderRadius: RADII.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
