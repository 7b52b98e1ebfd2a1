import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getMonday } from '@/domain/time/date';
import { useToday } from '@/store/hooks';
import { Screen } from '@/ui/screen/Screen';

import { BottomBar } from './BottomBar';
import { EmptyHome } from './EmptyHome';
import { HomeHeader } from './HomeHeader';
import { HomeWeek } from './HomeWeek';
import { ReminderBanner } from './ReminderBanner';
import { StorageBanner } from './StorageBanner';
import { TodayCards } from './TodayCards';
import { useFailureToast } from './use-failure-toast';
import { useShownWeek } from './use-shown-week';
import { useVisibleTimetable } from './use-visible-timetable';
import { WallpaperBanner } from './WallpaperBanner';

export function HomeScreen(): ReactElement {
  const timetable = useVisibleTimetable();
  const { schedule } = timetable;
  const week = useShownWeek(timetable);
  const today = useToday();
  // Home is always mounted, at the bottom of the stack.
  useFailureToast();

  return (
    <Screen
      header={<HomeHeader timetable={timetable} />}
      footer={<BottomBar date={week.monday === getMonday(today) ? today : week.monday} />}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.page}>
        <View style={styles.notices}>
          <StorageBanner />
          <TodayCards schedule={schedule} />
          <ReminderBanner timetable={timetable} />
          <WallpaperBanner timetable={timetable} />
        </View>
        <View style={styles.week}>
          <View style={StyleSheet.absoluteFill}>
            {schedule.sessions.length > 0 ? (
              <HomeWeek schedule={schedule} week={week} />
            ) : (
              <EmptyHome schedule={schedule} />
            )}
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  notices: { gap: 6, paddingHorizontal: 12 },
  // Its content is positioned absolutely and adds no height, so the page scrolls only when less than this remains.
  week: { flexGrow: 1, minHeight: 300 },
});
