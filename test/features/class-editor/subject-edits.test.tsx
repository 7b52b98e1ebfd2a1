import { buildSession, buildTimetable } from '@test/support/builders';
import { enterText, pressControl } from '@test/support/render-app';

import { FRIDAY_MATH, MATH, openEditor } from './open-editor';

const PINK = '#FFA8D0';
const ART = buildSession({ subject: 'Art', weekday: 2, location: 'Studio', teacher: 'Head of art', color: '#FFDA66' });

const pressSubjectSwitch = () => pressControl(/^Use for every Math class/, 'switch');

async function choosePink() {
  await pressControl('Colour');
  await pressControl('Pink', 'radio');
}

test('a new location applies to one class by default', async () => {
  const { getSessions } = await openEditor(/^Math, Monday/);

  enterText('Location', 'Lab');
  await pressControl('Save');

  expect(getSessions()).toMatchObject([{ location: 'Lab' }, { location: 'Room 3' }]);
});

test('a subject-wide edit stays in its timetable', async () => {
  const timetables = ['own', 'other'].map((id) => buildTimetable({ id, sessions: [MATH, FRIDAY_MATH] }));
  const { getData, getSessions } = await openEditor(/^Math, Monday/, { timetables });

  enterText('Location', 'Lab');
  await pressSubjectSwitch();
  await pressControl('Save');

  expect(getSessions()).toMatchObject([{ location: 'Lab' }, { location: 'Lab' }]);
  expect(getData().timetables[1]).toEqual(timetables[1]);
});

test('a location that one class already has can apply to all', async () => {
  const { getSessions } = await openEditor(/^Math, Monday/, { sessions: [{ ...MATH, location: 'Lab' }, FRIDAY_MATH] });

  await pressSubjectSwitch();
  await pressControl('Save');

  expect(getSessions()[1].location).toBe('Lab');
});

test('a teacher for every class leaves their different rooms', async () => {
  const { getSessions } = await openEditor(/^Math, Monday/, { sessions: [{ ...MATH, location: 'Lab' }, FRIDAY_MATH] });

  enterText('Teacher', 'Deputy head');
  await pressSubjectSwitch();
  await pressControl('Save');

  expect(getSessions()[1]).toMatchObject({ teacher: 'Deputy head', location: 'Room 3' });
});

test.each([MATH.color, PINK])('choosing pink for a class in %s colours the whole subject', async (color) => {
  const { getSessions } = await openEditor(/^Math, Monday/, { sessions: [{ ...MATH, color }, FRIDAY_MATH] });

  await choosePink();
  await pressControl('Save');

  expect(getSessions()).toMatchObject([{ color: PINK }, { color: PINK }]);
});

test('a colour can apply to one class', async () => {
  const { getSessions } = await openEditor(/^Math, Monday/);

  await pressControl('Colour');
  await pressSubjectSwitch();
  await pressControl('Pink', 'radio');
  await pressControl('Save');

  expect(getSessions()).toEqual([{ ...MATH, color: PINK }, FRIDAY_MATH]);
});

test('a new room for one class keeps the colour subject-wide', async () => {
  const { getSessions } = await openEditor(/^Math, Monday/);

  await choosePink();
  enterText('Location', 'Lab');
  await pressControl('Save');

  expect(getSessions()[1]).toMatchObject({ color: PINK, location: 'Room 3' });
});

test('another known subject brings its room, teacher and colour', async () => {
  const { getSessions } = await openEditor(/^Math, Monday/, { sessions: [MATH, FRIDAY_MATH, ART] });

  enterText('Subject', 'Art');
  await pressControl('Save');

  expect(getSessions()).toMatchObject([
    { location: 'Studio', teacher: 'Head of art', color: ART.color },
    FRIDAY_MATH,
    ART,
  ]);
});

test('a class that leaves its subject does not recolour it', async () => {
  const { getSessions } = await openEditor(/^Math, Monday/);

  await choosePink();
  enterText('Subject', 'Drama');
  await pressControl('Save');

  expect(getSessions()[1]).toEqual(FRIDAY_MATH);
});
