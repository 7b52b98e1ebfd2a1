import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { CompactText } from './Text';
import { RADII } from './theme/tokens';
import { useColors } from './theme/use-colors';
import { Touchable } from './Touchable';
import { useScaledWidth } from './use-scaled-width';

const MIN_WIDTH_FOR_ICON = 350;

const TONE_COLORS = {
  accent: { fill: 'accentSurface', primary: 'accent', secondary: 'accent' },
  neutral: { fill: 'surface', primary: 'text', secondary: 'textSecondary' },
} as const;

type VacationCardProps = { title: string; description: string; tone?: keyof typeof TONE_COLORS; onPress?: () => void };

export function VacationCard({ title, description, tone = 'accent', onPress }: VacationCardProps): ReactElement {
  const colors = useColors();
  const showsIcon = useScaledWidth() >= MIN_WIDTH_FOR_ICON;
  const { fill, primary, secondary } = TONE_COLORS[tone];
  const style = [styles.card, { backgroundColor: colors[fill] }];
  const content = (
    <>
      {showsIcon && <Icon icon={TreePalm} color={secondary} size={32} />}
      <View style={styles.text}>
        <CompactText variant="heading" color={primary}>
          {title}
        </CompactText>
        <CompactText variant="label" color={secondary}>
          {description}
        </CompactText>
      </View>
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon icon={ChevronRight} color={secondary} size={18} />
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14, borderRadius: RADII.card },
  text: { flex: 1 },
});
