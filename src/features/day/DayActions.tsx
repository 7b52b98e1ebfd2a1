import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ResolvedDay } from '@/domain/schedule/types';
import { useAppNavigation } from '@/navigation/routes';
import { Icon } from '@/ui/Icon';
import { CompactText } from '@/ui/Text';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { Touchable } from '@/ui/Touchable';

type ActionTileProps = { icon: LucideIcon; label: string; isDisabled?: boolean; onPress: () => void };

function ActionTile({ icon, label, isDisabled, onPress }: ActionTileProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={[styles.tile, { backgroundColor: colors.surface }]}>
      <Icon icon={icon} size={20} />
      <CompactText variant="smallBold" align="center">
        {label}
      </CompactText>
    </Touchable>
  );
}

type DayActionsProps = { day: ResolvedDay; onCancelSchool: () => void; onFollowDay: () => void };

export function DayActions({ day, onCancelSchool, onFollowDay }: DayActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { date } = day;
  const isClosed = day.closure !== null;
  return (
    <View style={styles.actions}>
      <ActionTile icon={CalendarOff} label={t('day.noSchool')} isDisabled={isClosed} onPress={onCancelSchool} />
      {day.bellSchedule && (
        <ActionTile
          icon={Clock}
          label={t('day.otherTimes')}
          isDisabled={isClosed}
          onPress={() => navigation.replace('DayTimes', { date })}
        />
      )}
      <ActionTile icon={ArrowLeftRight} label={t('day.follow.title')} onPress={onFollowDay} />
      <ActionTile
        icon={CalendarPlus}
        label={t('day.addOnce')}
        onPress={() => navigation.replace('ClassEditor', { date, scope: 'date' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 8 },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: 13,
    borderRadius: RADII.button,
  },
});
