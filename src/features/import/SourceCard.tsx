import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Icon } from '@/ui/Icon';
import { IconBadge } from '@/ui/IconBadge';
import { Text } from '@/ui/Text';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { Touchable } from '@/ui/Touchable';
import { useIsLargeText } from '@/ui/use-font-scale';

type SourceCardProps = { source: 'scan' | 'file' | 'paste'; icon: LucideIcon; isBusy?: boolean; onPress: () => void };

export function SourceCard({ source, icon, isBusy, onPress }: SourceCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <Touchable aria-busy={isBusy} onPress={onPress} style={[styles.card, { backgroundColor: colors.surface }]}>
      {!isLargeText && <IconBadge icon={icon} size={48} />}
      <View style={styles.text}>
        <Text variant="bodyBold">{t(`linkImport.sources.${source}.title`)}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`linkImport.sources.${source}.description`)}
        </Text>
      </View>
      {isBusy ? (
        <ActivityIndicator aria-hidden size={18} />
      ) : (
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 16,
    borderRadius: RADII.card,
  },
  text: { flex: 1, gap: 2 },
});
