import type { Weekday } from '@/domain/time/date';
import { getEndMin } from '@/domain/time/minutes';
import type { RotationWeek, SessionDraft } from '@/domain/timetable/schemas';
import { pickNextColor } from '@/domain/timetable/subjects';
import { createEmptyDraft, type TimetableDraft } from '@/domain/timetable/timetable-draft';

import { KOREAN_SUBJECTS } from './korean-subjects';

type SampleSession = Pick<SessionDraft, 'subject' | 'weekday' | 'startMin' | 'durationMin' | 'rotationWeek'>;

const PERIODS = [540, 600, 660, 720, 820, 880, 940].map((startMin) => ({ startMin, durationMin: 50 }));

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

/** One row per period and one column per weekday. `^` continues the class above as a double period. */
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

const LECTURES: [subject: string, weekdays: Weekday[], startMin: number, durationMin: number][] = [
  ['Linear Algebra', [1, 3, 5], 540, 50],
  ['Academic Writing', [1, 3], 660, 75],
  ['Data Structures', [2, 4], 570, 75],
  ['Statistics', [1, 3], 840, 90],
  ['Modern Physics', [2, 4], 780, 75],
  ['Physics Lab', [5], 780, 170],
  ['Film Studies', [4], 960, 110],
];

function listSchoolSessions(rows: string[][], rotationWeek: RotationWeek | null = null): SampleSession[] {
  return rows.flatMap((row, rowIndex) =>
    row.flatMap((subject, columnIndex) => {
      if (subject === '' || subject === '^') return [];
      const { startMin } = PERIODS[rowIndex]!;
      const lastPeriod = PERIODS[rows[rowIndex + 1]?.[columnIndex] === '^' ? rowIndex + 1 : rowIndex]!;
      return [
        {
          subject,
          weekday: (columnIndex + 1) as Weekday,
          startMin,
          durationMin: getEndMin(lastPeriod) - startMin,
          rotationWeek,
        },
      ];
    }),
  );
}

function createDraft(
  name: string,
  sampleSessions: SampleSession[],
  fields: Partial<TimetableDraft> = {},
): TimetableDraft {
  const sessions: SessionDraft[] = [];
  for (const session of sampleSessions) {
    const color = sessions.find(({ subject }) => subject === session.subject)?.color ?? pickNextColor(sessions);
    sessions.push({
      ...session,
      color,
      location: LOCATIONS[session.subject] ?? '',
      teacher: '',
      note: '',
      excludedDates: [],
    });
  }
  return { ...createEmptyDraft(name), ...fields, sessions };
}

const school = createDraft('Spring 2027', listSchoolSessions(SCHOOL_WEEK), { periods: PERIODS });
const otherSchool = createDraft('Spring 2027', listSchoolSessions(OTHER_SCHOOL_WEEK), { periods: PERIODS });
const twoWeek = createDraft(
  'Year 10',
  [...listSchoolSessions(SCHOOL_WEEK, 'A'), ...listSchoolSessions(OTHER_SCHOOL_WEEK, 'B')],
  {
    periods: PERIODS,
    weekRotation: { anchorDate: '2027-03-08', pausesOverBreaks: true },
  },
);
const university = createDraft(
  'Fall 2027',
  LECTURES.flatMap(([subject, weekdays, startMin, durationMin]) =>
    weekdays.map((weekday) => ({ subject, weekday, startMin, durationMin, rotationWeek: null })),
  ),
);

const koreanSchool = {
  ...school,
  name: '2027 1학기',
  sessions: school.sessions.map((session) => ({ ...session, ...KOREAN_SUBJECTS[session.subject] })),
};

/** A timetable with a label is an imported one. */
export const SAMPLES: Record<string, { draft: TimetableDraft; label: string | null }[]> = {
  school: [{ draft: school, label: null }],
  'korean-school': [{ draft: koreanSchool, label: null }],
  university: [{ draft: university, label: null }],
  'two-week': [{ draft: twoWeek, label: null }],
  parent: [
    { draft: school, label: 'Older child' },
    { draft: otherSchool, label: 'Younger child' },
  ],
};
