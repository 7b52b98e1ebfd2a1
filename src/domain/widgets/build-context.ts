import { memoize } from '@/domain/common/memoize';
import type { Localizer } from '@/domain/text/localizer';
import { addDays, type IsoDate, listDates } from '@/domain/time/date';

import { COUNT_PLACEHOLDER, type WidgetLabels } from './snapshot-format';

/** What all timetables of one snapshot share. */
export type BuildContext = {
  dates: IsoDate[];
  getDateText: (date: IsoDate) => string;
  labels: WidgetLabels;
  localizer: Localizer;
};

function buildLabels({ translate }: Localizer): WidgetLabels {
  return {
    today: translate('widgets.today'),
    countCaption: translate('common.today'),
    boardTime: translate('widgets.board.time'),
    boardSubject: translate('widgets.board.subject'),
    boardLocation: translate('widgets.board.location'),
    boardStatus: translate('widgets.board.status'),
    statusCurrent: translate('widgets.status.current'),
    statusNext: translate('widgets.status.next'),
    statusLater: translate('widgets.status.later'),
    startsIn: translate('widgets.startsIn'),
    endsIn: translate('widgets.endsIn'),
    doneCount: translate('widgets.doneCount', { number: COUNT_PLACEHOLDER }),
    moreCount: translate('widgets.moreCount', { number: COUNT_PLACEHOLDER }),
  };
}

export function createBuildContext(firstDate: IsoDate, dayCount: number, localizer: Localizer): BuildContext {
  const dates = listDates({ startDate: firstDate, endDate: addDays(firstDate, dayCount - 1) });
  // Formatting every date here would block the thread at launch for longer than any step of the build.
  const getDateText = memoize((date: IsoDate) => localizer.formatDate(date, 'full'));
  return { dates, getDateText, labels: buildLabels(localizer), localizer };
}
