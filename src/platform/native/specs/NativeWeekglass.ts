import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Stores the timetable at `position` in the snapshot's `timetables` where the widgets read it. */
  writeWidgetTimetable(position: number, timetableJson: string): Promise<void>;
  /** Stores the rest of the snapshot, deletes the timetables from `timetableCount` on, and reloads the widgets. */
  writeWidgetIndex(indexJson: string, timetableCount: number): Promise<void>;
  /** Stores `renewalJson` where iOS reads it to renew the reminders while the app is closed. `null` stops renewals. */
  writeReminderRenewal(renewalJson: string): Promise<void>;
  /** The physical pixels of the panel, which on iOS differ from the render size under Display Zoom. */
  getConstants(): { screenWidthPx: number; screenHeightPx: number; appVersion: string };
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWeekglass');
