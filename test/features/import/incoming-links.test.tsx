import {
  buildData,
  buildRotation,
  buildSession,
  buildSessionDraft,
  buildTimetable,
  TIMETABLE_ID,
} from '@test/support/builders';
import { buildLink } from '@test/support/links';
import { advanceTime, enterText, pressControl, renderApp } from '@test/support/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { setTimetableReminded } from '@/domain/timetable/settings-edits';
import { setVacation } from '@/domain/timetable/vacation';

const LABEL_FIELD = 'Whose timetable is this?';
const SAVE_SEPARATE = 'Save as separate timetable';
const ART_LINK = buildLink({ sessions: [buildSessionDraft({ subject: 'Art' })] });
const STUDENT_DATA = buildData({ sessions: [buildSession()] });
const PARENT_DATA = buildData({
  timetables: [
    buildTimetable(),
    buildTimetable({ id: 'child', kind: 'imported', label: 'Child', sessions: [buildSession()] }),
  ],
});

const listSubjects = (data) => data.timetables.map(({ schedule }) => schedule.sessions.map(({ subject }) => subject));

async function emitLink({ adapters }, url) {
  act(() => adapters.deepLinkListener.emitLink(url));
  await advanceTime();
}

async function openLink(url, data = STUDENT_DATA) {
  const app = await renderApp({ data });
  await emitLink(app, url);
  return app;
}

async function openEditorWithText(data) {
  const app = await renderApp({ data });
  await pressControl('Add class');
  enterText('Subject', 'Biology');
  await pressControl('Friday', 'checkbox');
  return app;
}

describe('a shared link', () => {
  test('is saved as the active imported timetable with a trimmed label', async () => {
    const { getData } = await openLink(ART_LINK);

    enterText(LABEL_FIELD, ' Child ');
    await pressControl(SAVE_SEPARATE);

    expect(getData().timetables[1]).toMatchObject({ kind: 'imported', label: 'Child' });
    expect(screen.getByRole('button', { name: /^Child, Spring, switch/ })).toBeOnTheScreen();
  });

  test('is saved once after a double tap', async () => {
    const { getData } = await openLink(ART_LINK, buildData());
    const button = screen.getByRole('button', { name: 'Use as my own' });

    await act(async () => [button, button].forEach((element) => fireEvent.press(element)));

    expect(getData().timetables).toHaveLength(2);
  });

  test('takes over from the own timetable at the end of its vacation', async () => {
    const { getData } = await openLink(ART_LINK, setVacation(STUDENT_DATA, TIMETABLE_ID, '2027-03-10', '2027-03-22'));

    for (const name of ['Use as my own', 'Save']) await pressControl(name);

    expect(getData().timetables.map(({ schedule }) => schedule.term)).toEqual([
      { startDate: null, endDate: '2027-03-21' },
      { startDate: '2027-03-22', endDate: null },
    ]);
  });

  test('leaves the own timetable as it is when the user declines the handover', async () => {
    const { getData } = await openLink(ART_LINK);

    await pressControl('Use as my own');
    await pressControl(/^Takes over/, 'switch');
    await pressControl('Save');

    expect(getData().timetables[0]).toEqual(STUDENT_DATA.timetables[0]);
  });

  test('replaces the untouched timetable of a fresh install', async () => {
    const { getData } = await openLink(ART_LINK, buildData({ name: 'My timetable' }));

    await pressControl(SAVE_SEPARATE);

    expect(listSubjects(getData())).toEqual([['Art']]);
  });

  test('adds nothing when it is scanned again', async () => {
    const app = await openLink(ART_LINK, buildData({ name: 'My timetable' }));
    await pressControl('Use as my own');

    await emitLink(app, ART_LINK);
    await pressControl('Open “Spring”');

    expect(listSubjects(app.getData())).toEqual([['Art']]);
  });

  test('offers no Undo when it has changed nothing', async () => {
    await openLink(buildLink(), PARENT_DATA);

    await pressControl('Open “Child”');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('fills a new term without classes, which keeps its name and first day', async () => {
    const term = { startDate: '2027-03-22', endDate: null };
    const timetables = [...STUDENT_DATA.timetables, buildTimetable({ id: 'fall', name: 'Fall', term })];
    const { getData } = await openLink(ART_LINK, buildData({ timetables, settings: { activeTimetableId: 'fall' } }));

    await pressControl('Add to “Fall”');

    expect(getData().timetables).toMatchObject([
      { name: 'Spring' },
      { name: 'Fall', schedule: { term, sessions: [{ subject: 'Art' }] } },
    ]);
  });

  test('is saved beside a timetable of the same name after "Keep both"', async () => {
    const { getData } = await openLink(ART_LINK, PARENT_DATA);

    for (const name of ['Keep both', SAVE_SEPARATE]) await pressControl(name);

    expect(listSubjects(getData())).toEqual([[], ['Math'], ['Art']]);
  });

  test('can update a timetable that it does not resemble', async () => {
    const { getData } = await openLink(
      buildLink({ name: 'Fall', sessions: [buildSession({ subject: 'Art' })] }),
      PARENT_DATA,
    );

    for (const name of ['Update existing', 'Replace “Child”']) await pressControl(name);

    expect(getData().timetables[1]).toMatchObject({ label: 'Child', name: 'Fall' });
  });

  test('reminds without a question when there is no own class', async () => {
    const { getData } = await openLink(ART_LINK, buildData());

    await pressControl('Use as my own');

    expect(getData().settings.remindTimetableIds).toContain(getData().timetables[1].id);
  });

  test('replaces a timetable of the same name until Undo is pressed', async () => {
    const { getData } = await openLink(ART_LINK, PARENT_DATA);
    await pressControl('Replace “Child”');
    expect(listSubjects(getData())).toEqual([[], ['Art']]);

    await pressControl('Undo');

    expect(getData().timetables).toEqual(PARENT_DATA.timetables);
  });

  test('is refused at the limit of 20 timetables', async () => {
    const timetables = Array.from({ length: 20 }, (_, index) => buildTimetable({ id: `timetable-${index}` }));
    const { getData } = await openLink(ART_LINK, buildData({ timetables }));

    await pressControl(SAVE_SEPARATE);

    expect(screen.getByText(/up to 20 timetables/)).toBeOnTheScreen();
    expect(getData().timetables).toEqual(timetables);
  });

  test('opens one preview when it arrives twice', async () => {
    await emitLink(await openLink(ART_LINK), ART_LINK);

    await pressControl('Back');

    expect(screen.queryByText(SAVE_SEPARATE)).toBeNull();
  });

  test('previews either week of a rotation', async () => {
    await openLink(
      buildLink({
        rotation: buildRotation(),
        sessions: [buildSession({ weekday: 5 }), buildSession({ subject: 'Art', rotationIndexes: [1] })],
      }),
    );
    expect(screen.queryByLabelText(/^Art/)).toBeNull();

    await pressControl('Next week');

    expect(screen.getByLabelText(/^Art/)).toBeOnTheScreen();
  });

  test('asks before a typed label is discarded', async () => {
    await openLink(ART_LINK);

    enterText(LABEL_FIELD, 'Child');
    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('returns to an interrupted editor, which saves into its original timetable', async () => {
    const app = await openEditorWithText(STUDENT_DATA);

    await emitLink(app, ART_LINK);
    await pressControl(SAVE_SEPARATE);
    await pressControl('Save');

    expect(listSubjects(app.getData())).toEqual([['Math', 'Biology'], ['Art']]);
  });
});

describe("a child's next term, saved under the same label during a vacation", () => {
  async function saveNextTerm() {
    const data = setVacation(setTimetableReminded(PARENT_DATA, 'child', true), 'child', '2027-03-10', '2027-03-22');
    const { getData } = await openLink(buildLink({ name: 'Fall', sessions: [buildSession({ subject: 'Art' })] }), data);
    enterText(LABEL_FIELD, 'Child');
    for (const name of [SAVE_SEPARATE, 'Save']) await pressControl(name);
    return getData();
  }

  test("takes over from that child's term when the vacation ends", async () => {
    const { timetables } = await saveNextTerm();

    expect(timetables.slice(1).map(({ schedule }) => schedule.term)).toEqual([
      { startDate: null, endDate: '2027-03-21' },
      { startDate: '2027-03-22', endDate: null },
    ]);
  });

  test('reminds as the term before it did', async () => {
    const { timetables, settings } = await saveNextTerm();

    expect(settings.remindTimetableIds).toContain(timetables[2].id);
  });
});

describe("a widget's link", () => {
  test.each([
    ['weekglass://timetable/child', 'child'],
    ['weekglass://timetable/deleted', TIMETABLE_ID],
    ['weekglass://', TIMETABLE_ID],
  ])('%s goes home with %s active', async (url, expectedId) => {
    const app = await renderApp({ data: PARENT_DATA });
    await pressControl('Send');

    await emitLink(app, url);

    expect(screen.getByRole('button', { name: /switch or edit/ })).toBeOnTheScreen();
    expect(app.getData().settings.activeTimetableId).toBe(expectedId);
  });

  test('lets an open editor keep its text and its timetable', async () => {
    const app = await openEditorWithText(PARENT_DATA);

    await emitLink(app, 'weekglass://timetable/child');
    await pressControl('Keep editing');
    await pressControl('Save');

    expect(listSubjects(app.getData())).toEqual([['Biology'], ['Math']]);
  });
});
