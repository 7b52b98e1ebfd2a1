import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { RADII } from './theme/tokens';
import { useColors } from './theme/use-colors';

type IconBadgeProps = { icon: LucideIcon; size: number; tone?: 'accent' | 'danger' };

export function IconBadge({ icon, size, tone = 'accent' }: IconBadgeProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: colors[`${tone}Surface`] }]}>
      <Icon icon={icon} color={tone} size={Math.round(size * 0.45)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
