import { backup } from './backup';
import { calendar } from './calendar';
import { calendarExport } from './calendar-export';
import { classEditor } from './class-editor';
import { common } from './common';
import { day } from './day';
import { errors } from './errors';
import { fileImport } from './file-import';
import { home } from './home';
import { importReview } from './import-review';
import { linkImport } from './link-import';
import { periods } from './periods';
import { quickFill } from './quick-fill';
import { reminders } from './reminders';
import { schoolYear } from './school-year';
import { settings } from './settings';
import { share } from './share';
import { shareImage } from './share-image';
import { spreadsheetImport } from './spreadsheet-import';
import { storage } from './storage';
import { timetables } from './timetables';
import { update } from './update';
import { vacation } from './vacation';
import { viewer } from './viewer';
import { wallpaper } from './wallpaper';
import { week } from './week';
import { widgetHelp } from './widget-help';
import { widgets } from './widgets';

export const en = {
  backup,
  calendar,
  calendarExport,
  classEditor,
  common,
  day,
  errors,
  fileImport,
  spreadsheetImport,
  home,
  importReview,
  linkImport,
  periods,
  quickFill,
  reminders,
  schoolYear,
  settings,
  share,
  shareImage,
  storage,
  timetables,
  update,
  vacation,
  viewer,
  wallpaper,
  week,
  widgetHelp,
  widgets,
};
