import notifee, { type Notification } from '@notifee/react-native';

import type { Scheduler } from '@/platform/scheduler';

type TapChannel = Pick<Scheduler, 'subscribeToTaps'> & { reportTap: (notification: Notification | undefined) => void };

/** A tap can arrive before the first screen is mounted, so the last one is kept until there is a listener. */
export function createTapChannel(): TapChannel {
  let currentListener: ((timetableId: string) => void) | null = null;
  let pendingTimetableId: string | null = null;
  let hasReadLaunchTap = false;

  function deliverPendingTap(): void {
    if (currentListener === null || pendingTimetableId === null) return;
    currentListener(pendingTimetableId);
    pendingTimetableId = null;
  }

  function reportTap(notification: Notification | undefined): void {
    const timetableId = notification?.data?.timetableId;
    if (typeof timetableId === 'string') pendingTimetableId = timetableId;
    deliverPendingTap();
  }

  function readLaunchTap(): void {
    hasReadLaunchTap = true;
    // Android can emit the event of this tap before JavaScript runs. After a failure, the active timetable stays.
    notifee.getInitialNotification().then(
      (launch) => reportTap(launch?.notification),
      () => {},
    );
  }

  return {
    reportTap,
    subscribeToTaps(listener) {
      currentListener = listener;
      deliverPendingTap();
      if (!hasReadLaunchTap) readLaunchTap();
      return () => void (currentListener = null);
    },
  };
}
