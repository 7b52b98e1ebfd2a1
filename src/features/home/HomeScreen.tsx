import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useActiveSchedule } from '@/store/hooks';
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
  const schedule = useActiveSchedule();
  const hasSessions = schedule.sessions.length > 0;
  // Home is always mounted, at the bottom of the stack.
  useFailureToast();

  return (
    <Screen header={<HomeHeader timetable={schedule.timetable} />} footer={<BottomBar />}>
      <ScrollView
        alwaysBounceVertical={false}
        tabIndex={0}
        style={styles.notices}
        contentContainerStyle={styles.noticeList}
      >
        <StorageBanner />
        <VacationBanner schedule={schedule} />
        {hasSessions && !schedule.vacation && <StatusCard schedule={schedule} />}
        <ReminderBanner schedule={schedule} />
        <WallpaperBanner schedule={schedule} />
      </ScrollView>
      {hasSessions ? (
        <HomeWeek key={schedule.timetable.id} schedule={schedule} />
      ) : (
        <EmptyHome timetable={schedule.timetable} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // With large text on a small phone the notices scroll, so that the grid keeps its share of the screen.
  notices: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
  noticeList: { gap: 6, paddingHorizontal: 12, paddingBottom: 6 },
});
