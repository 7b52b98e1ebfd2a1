import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/ui/IconButton';
import { CompactText } from '@/ui/Text';
import { MIN_TOUCH_SIZE } from '@/ui/theme/tokens';

type ScreenHeaderProps = { title?: string; exit?: 'back' | 'close'; action?: ReactNode };

export function ScreenHeader({ title, exit = 'back', action }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={exit === 'back' ? ChevronLeft : X}
        size={26}
        label={t(`common.${exit}`)}
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <CompactText role="heading" variant="bodyBold" align="center" numberOfLines={2}>
            {title}
          </CompactText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 50, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
});
