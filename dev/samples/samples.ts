import { EMPTY_SCHEDULE } from '@/domain/schedule/empty-schedule';
import { createUsualBellSchedules } from '@/domain/schedule/session-time';
import type { BellSchedule, ClassSession, Recurrence, Rotation, Schedule, SessionDraft } from '@/domain/schedule/types';
import { MONDAY_TO_FRIDAY, type Weekday } from '@/domain/time/date';
import type { TimetableDraft } from '@/domain/timetable/app-data';
import { createSession } from '@/domain/timetable/session-edits';
import { pickNextColor } from '@/domain/timetable/subjects';

import { KOREAN_SUBJECTS } from './korean-subjects';

type SampleSession = Pick<SessionDraft, 'subject' | 'recurrence' | 'time'>;

const USUAL_BELL_SCHEDULES = createUsualBellSchedules(
  [540, 600, 660, 720, 820, 880, 940].map((startMin) => ({ startMin, durationMin: 50 })),
);

const LATE_START: BellSchedule = {
  id: 'late-start',
  name: 'Late start',
  weekdays: [3],
  periods: [...[630, 675, 720, 800, 845, 890].map((startMin) => ({ startMin, durationMin: 40 })), null],
};

const LOCATIONS: Record<string, string> = {
  Math: 'Room 3',
  English: '204',
  Korean: '204',
  Chemistry: 'Lab 2',
  Biology: 'Lab 1',
  'World History': '112',
  Ethics: '112',
  PE: 'Gym',
  Music: 'Hall B',
  Art: 'Studio',
  Coding: '305',
  'Linear Algebra': 'Sci 210',
  'Academic Writing': 'Hum 31',
  'Data Structures': 'Eng 118',
  Statistics: 'Sci 305',
  'Modern Physics': 'Sci 104',
  'Physics Lab': 'Lab 4',
  'Film Studies': 'Arts 2',
};

/** One row per period and one column per day. `^` continues the class above as a double period. */
const SCHOOL_WEEK = [
  ['Math', 'Korean', 'English', 'Biology', 'Ethics'],
  ['English', 'Chemistry', 'World History', 'Math', 'Korean'],
  ['Korean', 'Math', 'Chemistry', 'PE', 'English'],
  ['World History', 'English', 'Math', 'Korean', 'Biology'],
  ['PE', 'Coding', 'Art', 'World History', 'Math'],
  ['Biology', '^', '^', 'English', 'Music'],
  ['Ethics', 'Music', '', 'Chemistry', ''],
];

const OTHER_SCHOOL_WEEK = SCHOOL_WEEK.slice(0, 6).map((row) => [...row.slice(3), ...row.slice(0, 3)]);

const SIXTH_DAY = ['Chemistry', 'PE', 'Music', 'Ethics', 'English', 'Math', ''];
const SIX_DAYS = SCHOOL_WEEK.map((row, rowIndex) => [...row, SIXTH_DAY[rowIndex]!]);

const LECTURES: [subject: string, weekdays: Weekday[], startMin: number, durationMin: number][] = [
  ['Linear Algebra', [1, 3, 5], 540, 50],
  ['Academic Writing', [1, 3], 660, 75],
  ['Data Structures', [2, 4], 570, 75],
  ['Statistics', [1, 3], 840, 90],
  ['Modern Physics', [2, 4], 780, 75],
  ['Physics Lab', [5], 780, 170],
  ['Film Studies', [4], 960, 110],
];

function createWeekdayRecurrence(weekday: number, rotationIndexes: number[] | null = null): Recurrence {
  return { kind: 'weekday', weekday: weekday as Weekday, rotationIndexes, dateRanges: null };
}

function createRotation(unit: Rotation['unit'], length: number): Rotation {
  const anchors = [{ date: '2027-03-08', index: 0 }];
  return { unit, length, schoolWeekdays: [...MONDAY_TO_FRIDAY], pausesOverBreaks: true, anchors };
}

function listGridSessions(rows: string[][], getRecurrence: (columnIndex: number) => Recurrence): SampleSession[] {
  return rows.flatMap((row, firstIndex) =>
    row.flatMap((subject, columnIndex): SampleSession[] => {
      if (subject === '' || subject === '^') return [];
      const lastIndex = rows[firstIndex + 1]?.[columnIndex] === '^' ? firstIndex + 1 : firstIndex;
      return [{ subject, recurrence: getRecurrence(columnIndex), time: { kind: 'periods', firstIndex, lastIndex } }];
    }),
  );
}

function listWeekSessions(rows: string[][], rotationIndexes: number[] | null = null): SampleSession[] {
  return listGridSessions(rows, (columnIndex) => createWeekdayRecurrence(columnIndex + 1, rotationIndexes));
}

function createDraft(name: string, sampleSessions: SampleSession[], fields: Partial<Schedule> = {}): TimetableDraft {
  const sessions: ClassSession[] = [];
  for (const session of sampleSessions) {
    const color = sessions.find(({ subject }) => subject === session.subject)?.color ?? pickNextColor(sessions);
    const location = LOCATIONS[session.subject] ?? '';
    sessions.push(createSession({ ...session, color, location, teacher: '', note: '', overrides: [] }));
  }
  return { name, schedule: { ...EMPTY_SCHEDULE, bellSchedules: USUAL_BELL_SCHEDULES, ...fields, sessions } };
}

const school = createDraft('Spring 2027', listWeekSessions(SCHOOL_WEEK));
const otherSchool = createDraft('Spring 2027', listWeekSessions(OTHER_SCHOOL_WEEK));

const twoWeek = createDraft(
  'Year 10',
  [...listWeekSessions(SCHOOL_WEEK, [0]), ...listWeekSessions(OTHER_SCHOOL_WEEK, [1])],
  { rotation: createRotation('week', 2) },
);

const dayRotation = createDraft(
  'Grade 9',
  listGridSessions(SIX_DAYS, (rotationIndex) => ({ kind: 'rotationDay', rotationIndex, dateRanges: null })),
  { rotation: createRotation('day', 6) },
);

const lateStart = createDraft('Spring 2027', listWeekSessions(SCHOOL_WEEK), {
  bellSchedules: [...USUAL_BELL_SCHEDULES, LATE_START],
});

const university = createDraft(
  'Fall 2027',
  LECTURES.flatMap(([subject, weekdays, startMin, durationMin]) =>
    weekdays.map((weekday): SampleSession => ({
      subject,
      recurrence: createWeekdayRecurrence(weekday),
      time: { kind: 'clock', startMin, durationMin },
    })),
  ),
  { bellSchedules: [] },
);

const koreanSchool = {
  name: '2027 1학기',
  schedule: {
    ...school.schedule,
    sessions: school.schedule.sessions.map((session) => ({ ...session, ...KOREAN_SUBJECTS[session.subject] })),
  },
};

/** A timetable with a label is an imported one. */
export const SAMPLES: Record<string, { draft: TimetableDraft; label: string | null }[]> = {
  school: [{ draft: school, label: null }],
  'korean-school': [{ draft: koreanSchool, label: null }],
  university: [{ draft: university, label: null }],
  'two-week': [{ draft: twoWeek, label: null }],
  'day-rotation': [{ draft: dayRotation, label: null }],
  'late-start': [{ draft: lateStart, label: null }],
  parent: [
    { draft: school, label: 'Older child' },
    { draft: otherSchool, label: 'Younger child' },
  ],
};
