import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ImportFile } from '@/domain/import/decode-file';
import type { ImportedTimetable } from '@/domain/import/imported-timetable';
import type { SessionTime } from '@/domain/schedule/types';
import type { IsoDate } from '@/domain/time/date';

/** A route without a timetable parameter works on the active timetable. */
export type RouteParams = {
  /** `shownDate` pages to its week. */
  Home: { shownDate?: IsoDate } | undefined;
  /**
   * Edits `sessionId`, or adds a class whose initial time is `time`. `date` is that of the tapped cell or day. With scope
   * `date` the editor starts on that date alone, which for a new class means a one-date class.
   */
  ClassEditor: { sessionId?: string; date?: IsoDate; time?: SessionTime; scope?: 'usual' | 'date' } | undefined;
  Day: { date: IsoDate };
  /** The sheet that gives one date other bell times. */
  DayTimes: { date: IsoDate };
  /** The sheet that corrects the rotation week or day of `date`. */
  RotationIndex: { date: IsoDate };
  /** The sheet that creates the term after the active timetable's. */
  NextTerm: undefined;
  Timetables: undefined;
  /** With `continuesToQuickFill`, saving the periods opens quick fill. `newTimesDate` starts other times for that date. */
  Periods: { continuesToQuickFill?: boolean; newTimesDate?: IsoDate } | undefined;
  QuickFill: undefined;
  /** `rotationIndex` is the single week that the builder starts with. */
  Wallpaper: { rotationIndex: number } | undefined;
  Send: undefined;
  QrCode: undefined;
  ShareImage: undefined;
  Import: undefined;
  Scanner: undefined;
  /** `text` is an incoming URL, a scanned code or pasted text that may contain a link. */
  LinkImport: { text: string };
  FileImport: ImportFile;
  /** The timetable that was read from a file. */
  ImportPreview: ImportedTimetable;
  Vacation: undefined;
  SchoolYear: undefined;
  Settings: undefined;
  Privacy: undefined;
  WidgetHelp: undefined;
  CalendarExport: undefined;
  /** `text` is the content of a backup file that the user has already chosen. */
  Backup: { text?: string; opensRecovery?: boolean } | undefined;
};

const SHEET_ROUTE_NAMES = [
  'ClassEditor',
  'Day',
  'DayTimes',
  'RotationIndex',
  'NextTerm',
  'Timetables',
] satisfies (keyof RouteParams)[];

/** A sheet leaves the screen below it in view. */
export function isSheetRoute(route: { name: string }): boolean {
  return SHEET_ROUTE_NAMES.some((name) => name === route.name);
}

export type ScreenProps<Route extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Route>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
