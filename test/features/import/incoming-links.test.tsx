import { buildData, buildSession, buildSessionDraft, buildTimetable, TIMETABLE_ID } from '@test/support/builders';
import { buildLink } from '@test/support/links';
import { advanceTime, enterText, pressControl, renderApp } from '@test/support/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';

const LABEL_FIELD = 'Whose timetable is this?';
const SAVE_SEPARATE = 'Save as separate timetable';
const ART_LINK = buildLink({ sessions: [buildSessionDraft({ subject: 'Art' })] });
const STUDENT_DATA = buildData({ sessions: [buildSession()] });
const PARENT_DATA = buildData({
  timetables: [buildTimetable(), buildTimetable({ id: 'child', kind: 'imported', label: 'Child' })],
  sessions: [buildSession({ timetableId: 'child' })],
});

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

  test.each([
    ['Move reminders here', 1],
    ['Leave reminders as they are', 0],
  ])('becomes a second own timetable, and "%s" reminds of timetable %i', async (answer, index) => {
    const { getData } = await openLink(ART_LINK);

    await pressControl('Use as my own');
    await pressControl(answer);

    expect(getData().sessions).toMatchObject([{ subject: 'Math' }, { subject: 'Art' }]);
    expect(getData().settings.remindTimetableIds).toEqual([getData().timetables[index].id]);
  });

  test('takes the reminders without a dialog when there is no own class', async () => {
    const { getData } = await openLink(ART_LINK, buildData());

    await pressControl('Use as my own');

    expect(getData().settings.remindTimetableIds).toEqual([getData().timetables[1].id]);
  });

  test('replaces a timetable of the same name until Undo is pressed', async () => {
    const { getData } = await openLink(ART_LINK, PARENT_DATA);
    await pressControl(SAVE_SEPARATE);
    await pressControl('Replace “Child”');
    expect(getData().sessions).toMatchObject([{ subject: 'Art' }]);

    await pressControl('Undo');

    expect(getData().sessions).toEqual(PARENT_DATA.sessions);
  });

  test('is refused at the limit of 20 timetables', async () => {
    const timetables = Array.from({ length: 20 }, (_, index) => buildTimetable({ id: `timetable-${index}` }));
    const { getData } = await openLink(ART_LINK, buildData({ timetables }));

    await pressControl(SAVE_SEPARATE);

    expect(screen.getByText(/up to 20 timetables/)).toBeOnTheScreen();
    expect(getData().timetables).toEqual(timetables);
  });

  test('closes its dialog when the save is refused, so that the message is visible', async () => {
    const timetables = Array.from({ length: 20 }, (_, index) => buildTimetable({ id: `timetable-${index}` }));
    await openLink(ART_LINK, buildData({ timetables, sessions: [buildSession({ timetableId: 'timetable-0' })] }));

    await pressControl('Use as my own');
    await pressControl('Move reminders here');

    expect(screen.queryByText('Move your reminders?')).toBeNull();
  });

  test('opens one preview when it arrives twice', async () => {
    await emitLink(await openLink(ART_LINK), ART_LINK);

    await pressControl('Back');

    expect(screen.queryByText(SAVE_SEPARATE)).toBeNull();
  });

  test('previews either week of a rotation', async () => {
    const weekRotation = { anchorDate: '2027-03-08', pausesOverBreaks: false };
    await openLink(buildLink({ weekRotation, sessions: [buildSessionDraft({ subject: 'Art', rotationWeek: 'B' })] }));
    expect(screen.queryByLabelText(/^Art/)).toBeNull();

    await pressControl('Week B', 'radio');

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

    expect(app.getData().sessions.slice(1)).toMatchObject([
      { subject: 'Art' },
      { subject: 'Biology', timetableId: TIMETABLE_ID },
    ]);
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

    expect(app.getData().sessions.at(-1)).toMatchObject({ subject: 'Biology', timetableId: TIMETABLE_ID });
  });
});
