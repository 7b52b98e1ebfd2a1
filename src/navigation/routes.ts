import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { WeeklySlot } from '@/domain/schedule/overlap';
import type { ImportNotice, TimetableDraft } from '@/domain/timetable/timetable-draft';

/** A route without a timetable parameter works on the active timetable. */
export type RouteParams = {
  Home: undefined;
  /** Edits `sessionId`, or adds a class whose initial time is `slot`. */
  ClassEditor: { sessionId?: string; slot?: Partial<WeeklySlot> } | undefined;
  Timetables: undefined;
  /** With `continuesToQuickFill`, saving the periods opens quick fill. */
  Periods: { continuesToQuickFill: boolean } | undefined;
  QuickFill: undefined;
  Wallpaper: undefined;
  Send: undefined;
  QrCode: undefined;
  ShareImage: undefined;
  Import: undefined;
  Scanner: undefined;
  /** `text` is an incoming URL, a scanned code or pasted text that may contain a link. */
  LinkImport: { text: string };
  /** The content of a chosen file. `fileName` is null for cells pasted from a spreadsheet. */
  FileImport: { fileName: string | null; text: string };
  /** The timetable that was read from a file. */
  ImportPreview: { draft: TimetableDraft; notices: ImportNotice[] };
  Vacation: undefined;
  DaysOff: undefined;
  Settings: undefined;
  Privacy: undefined;
  WidgetHelp: undefined;
  CalendarExport: undefined;
  /** `text` is the content of a backup file that the user has already chosen. */
  Backup: { text: string } | undefined;
};

export type ScreenProps<Route extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Route>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
