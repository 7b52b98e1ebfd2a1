import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Settings from 'lucide-react-native/icons/settings';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinText } from '@/domain/text/join-text';
import { getTimetableTitle } from '@/domain/text/timetable-text';
import type { Timetable } from '@/domain/timetable/app-data';
import { useAppNavigation } from '@/navigation/routes';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { CompactText } from '@/ui/Text';
import { MIN_TOUCH_SIZE, RADII } from '@/ui/theme/tokens';
import { Touchable } from '@/ui/Touchable';

export function HomeHeader({ timetable }: { timetable: Timetable }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={t('home.titleButton', { title: joinText([timetable.label, timetable.name], ', ') })}
        onPress={() => navigation.navigate('Timetables')}
        style={styles.titleButton}
      >
        <View style={styles.titleLine}>
          <CompactText variant="title" numberOfLines={1} style={styles.title}>
            {getTimetableTitle(timetable)}
          </CompactText>
          <Icon icon={ChevronDown} size={20} />
        </View>
        {timetable.label !== null && (
          <CompactText variant="caption" color="textSecondary" numberOfLines={1}>
            {timetable.name}
          </CompactText>
        )}
      </Touchable>
      <IconButton icon={TreePalm} label={t('home.vacation')} onPress={() => navigation.navigate('Vacation')} />
      <IconButton icon={Settings} label={t('home.settings')} onPress={() => navigation.navigate('Settings')} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 8, paddingRight: 5, paddingVertical: 4 },
  titleButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
    marginRight: 'auto',
    paddingHorizontal: 8,
    borderRadius: RADII.button,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  title: { flexShrink: 1 },
});
