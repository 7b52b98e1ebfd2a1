import { calendar } from '@/i18n/en/calendar';
import { common } from '@/i18n/en/common';
import { home } from '@/i18n/en/home';
import { viewer } from '@/i18n/en/viewer';
import { week } from '@/i18n/en/week';
import { calendar as koCalendar } from '@/i18n/ko/calendar';
import { common as koCommon } from '@/i18n/ko/common';
import { home as koHome } from '@/i18n/ko/home';
import { viewer as koViewer } from '@/i18n/ko/viewer';
import { week as koWeek } from '@/i18n/ko/week';

/** The app's other strings would add a quarter to the script. A key outside these groups type-checks but is missing. */
export const VIEWER_RESOURCES = {
  en: { translation: { calendar, common, home, viewer, week } },
  ko: { translation: { calendar: koCalendar, common: koCommon, home: koHome, viewer: koViewer, week: koWeek } },
};
