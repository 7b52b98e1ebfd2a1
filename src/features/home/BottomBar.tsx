import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useAppNavigation } from '@/navigation/routes';
import { Icon } from '@/ui/Icon';
import { CompactText } from '@/ui/Text';
import { MAX_CONTENT_WIDTH, RADII } from '@/ui/theme/tokens';
import { Touchable } from '@/ui/Touchable';
import { useScaledWidth } from '@/ui/use-scaled-width';

/** Below this width the longest label would wrap in a third of the bar. */
const MIN_WIDTH_FOR_EQUAL_ACTIONS = 320;

const ACTIONS = [
  { route: 'ClassEditor', icon: CirclePlus, labelKey: 'common.addClass', color: 'accent' },
  { route: 'Wallpaper', icon: Smartphone, labelKey: 'home.makeLockScreen', color: 'text' },
  { route: 'Send', icon: Send, labelKey: 'home.send', color: 'text' },
] as const;

export function BottomBar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useScaledWidth() < MIN_WIDTH_FOR_EQUAL_ACTIONS;
  return (
    <>
      <Divider />
      <View role="toolbar" style={styles.bar}>
        {ACTIONS.map(({ route, icon, labelKey, color }) => (
          <Touchable
            key={route}
            onPress={() => navigation.navigate(route)}
            style={[styles.action, !isNarrow && styles.equalWidth]}
          >
            <Icon icon={icon} color={color} size={24} />
            <CompactText variant="smallBold" color={color} align="center">
              {t(labelKey)}
            </CompactText>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', flexDirection: 'row', paddingHorizontal: 4 },
  action: { flexGrow: 1, alignItems: 'center', gap: 3, paddingTop: 9, paddingBottom: 5, borderRadius: RADII.button },
  equalWidth: { flexBasis: 0 },
});
