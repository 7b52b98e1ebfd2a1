import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useActiveTimetable } from '@/store/hooks';
import { Screen } from '@/ui/screen/Screen';

import { BottomBar } from './BottomBar';
import { EmptyHome } from './EmptyHome';
import { HomeHeader } from './HomeHeader';
import { HomeWeek } from './HomeWeek';
import { ReminderBanner } from './ReminderBanner';
import { StatusCard } from './StatusCard';
import { StorageBanner } from './StorageBanner';
import { useFailureToast } from './use-failure-toast';
import { VacationBanner } from './VacationBanner';
import { WallpaperBanner } from './WallpaperBanner';

export function HomeScreen(): ReactElement {
  const timetable = useActiveTimetable();
  const { schedule } = timetable;
  const hasSessions = schedule.sessions.length > 0;
  // Home is always mounted, at the bottom of the stack.
  useFailureToast();

  return (
    <Screen header={<HomeHeader timetable={timetable} />} footer={<BottomBar />}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.page}>
        <View style={styles.notices}>
          <StorageBanner />
          <VacationBanner schedule={schedule} />
          {hasSessions && !schedule.vacation && <StatusCard schedule={schedule} />}
          <ReminderBanner />
          <WallpaperBanner />
        </View>
        <View style={styles.week}>
          <View style={StyleSheet.absoluteFill}>
            {hasSessions ? <HomeWeek key={timetable.id} schedule={schedule} /> : <EmptyHome schedule={schedule} />}
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  notices: { gap: 6, paddingHorizontal: 12, paddingBottom: 6 },
  // Its content is positioned absolutely and adds no height, so the page scrolls only when less than this remains.
  week: { flexGrow: 1, minHeight: 260 },
});
