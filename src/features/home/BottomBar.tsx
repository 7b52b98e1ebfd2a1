import type { LucideIcon } from 'lucide-react-native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { IsoDate } from '@/domain/time/date';
import { useAppNavigation } from '@/navigation/routes';
import { Icon } from '@/ui/Icon';
import { CompactText } from '@/ui/Text';
import { type ColorToken, MAX_CONTENT_WIDTH, RADII } from '@/ui/theme/tokens';
import { Touchable } from '@/ui/Touchable';
import { useScaledWidth } from '@/ui/use-scaled-width';

/** Below this width the longest label would wrap in a third of the bar. */
const MIN_WIDTH_FOR_EQUAL_ACTIONS = 320;

type BarActionProps = { icon: LucideIcon; label: string; color?: ColorToken; onPress: () => void };

function BarAction({ icon, label, color, onPress }: BarActionProps): ReactElement {
  const isNarrow = useScaledWidth() < MIN_WIDTH_FOR_EQUAL_ACTIONS;
  return (
    <Touchable onPress={onPress} style={[styles.action, !isNarrow && styles.equalWidth]}>
      <Icon icon={icon} color={color} size={24} />
      <CompactText variant="smallBold" color={color} align="center">
        {label}
      </CompactText>
    </Touchable>
  );
}

/** `date` is a date of the shown week. */
export function BottomBar({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <Divider />
      <View role="toolbar" style={styles.bar}>
        <BarAction
          icon={CirclePlus}
          label={t('common.addClass')}
          color="accent"
          onPress={() => navigation.navigate('ClassEditor', { date })}
        />
        <BarAction
          icon={Smartphone}
          label={t('home.makeLockScreen')}
          onPress={() => navigation.navigate('Wallpaper')}
        />
        <BarAction icon={Send} label={t('home.send')} onPress={() => navigation.navigate('Send')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', flexDirection: 'row', paddingHorizontal: 4 },
  action: { flexGrow: 1, alignItems: 'center', gap: 3, paddingTop: 9, paddingBottom: 5, borderRadius: RADII.button },
  equalWidth: { flexBasis: 0 },
});
