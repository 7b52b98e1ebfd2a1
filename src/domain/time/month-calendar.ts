import {
  addDays,
  createDate,
  type DateRange,
  DAYS_PER_WEEK,
  getMonday,
  type IsoDate,
  splitDate,
  WEEKDAYS,
} from './date';

export function getMonthStart(date: IsoDate): IsoDate {
  const { year, month } = splitDate(date);
  return createDate(year, month, 1);
}

export function getPreviousMonthStart(monthStart: IsoDate): IsoDate {
  return getMonthStart(addDays(monthStart, -1));
}

export function getNextMonthStart(monthStart: IsoDate): IsoDate {
  return getMonthStart(addDays(monthStart, 31));
}

/** Returns one Monday-first row for each week of the month. A date outside the month is null. */
export function listMonthWeeks(monthStart: IsoDate): (IsoDate | null)[][] {
  const nextMonthStart = getNextMonthStart(monthStart);
  const weeks = [];
  for (let monday = getMonday(monthStart); monday < nextMonthStart; monday = addDays(monday, DAYS_PER_WEEK)) {
    const dates = WEEKDAYS.map((weekday) => addDays(monday, weekday - 1));
    weeks.push(dates.map((date) => (getMonthStart(date) === monthStart ? date : null)));
  }
  return weeks;
}

/** Returns the selection after a tap on `date`: it extends a single date to a range, and otherwise starts anew. */
export function extendSelection(selection: DateRange | null, date: IsoDate): DateRange {
  const canExtend = selection !== null && selection.startDate === selection.endDate && selection.startDate < date;
  return { startDate: canExtend ? selection.startDate : date, endDate: date };
}
