import { createFakeAdapters } from '@test/fakes/adapters';
import { FAMILY_DATA } from '@test/fixtures/widget-snapshots';
import { buildData, buildSession } from '@test/support/builders';
import { pressControl, renderApp } from '@test/support/render-app';
import { act, screen } from '@testing-library/react-native';

async function openWidgetHelp({ data = FAMILY_DATA, platform = 'ios', isTablet = false } = {}) {
  const adapters = createFakeAdapters({ platform });
  adapters.deviceInfo.isTablet = () => isTablet;
  const { store } = await renderApp({ data, adapters });
  await pressControl('Settings');
  await pressControl(/^Widgets/);
  return { setTime: (time) => act(() => store.state.setState({ now: new Date(`2027-03-10T${time}`) })) };
}

/** A preview is one image to a screen reader, so its texts are hidden elements. */
function listPreviewTexts(text) {
  return screen.queryAllByText(text, { includeHiddenElements: true });
}

test('previews the current class', async () => {
  await openWidgetHelp();

  expect(screen.getByLabelText('Next class: Now: Chemistry, Lab 2, until 11:50.')).toBeOnTheScreen();
});

test('the timers follow the clock', async () => {
  const { setTime } = await openWidgetHelp();

  setTime('11:33');

  expect(listPreviewTexts('17:00 left')).toHaveLength(2);
});

test('the previews advance at the end of a class', async () => {
  const { setTime } = await openWidgetHelp();

  setTime('11:50');

  expect(screen.getByLabelText('Next class: Next: Math, Room 3, at 12:00.')).toBeOnTheScreen();
});

test('the class clock says what its digits count down to', async () => {
  await openWidgetHelp();

  expect(listPreviewTexts('Ends in')).toHaveLength(1);
});

test('the board and the day schedule count the classes that do not fit', async () => {
  const sessions = Array.from({ length: 9 }, (_, index) => buildSession({ weekday: 3, startMin: 720 + 60 * index }));

  await openWidgetHelp({ data: buildData({ sessions }) });

  expect(listPreviewTexts(/^\+\d more$/).map(({ props }) => props.children)).toEqual(['+6 more', '+2 more']);
});

test('a chip moves the previews to another time of day', async () => {
  await openWidgetHelp();

  await pressControl('After school', 'radio');

  expect(screen.getByLabelText('Next class: Done for today. Next: Music, Friday at 10:00.')).toBeOnTheScreen();
});

test('all seven previews count down a vacation', async () => {
  const vacation = { startDate: '2027-03-10', resumeDate: '2027-03-13' };

  await openWidgetHelp({ data: buildData({ vacation, sessions: [buildSession()] }) });

  expect(screen.getAllByLabelText(/: 3 days until school starts on Saturday 13 March/)).toHaveLength(7);
});

test('an empty timetable asks for a class', async () => {
  await openWidgetHelp({ data: buildData() });

  expect(screen.getByText('Add a class to see it in these previews.')).toBeOnTheScreen();
});

test('an iPhone has the steps for StandBy', async () => {
  await openWidgetHelp();

  await pressControl('StandBy', 'radio');

  expect(screen.getByText(/stand it on its side/)).toBeOnTheScreen();
});

test.each([
  ['an iPad', { isTablet: true }],
  ['Android', { platform: 'android' }],
])('%s has no StandBy', async (_name, device) => {
  await openWidgetHelp(device);

  expect(screen.queryByRole('radio', { name: 'StandBy' })).toBeNull();
});

test('Android says that only some devices have lock-screen widgets', async () => {
  await openWidgetHelp({ platform: 'android' });

  await pressControl('Lock screen', 'radio');

  expect(screen.getByText(/^Only some Android phones/)).toBeOnTheScreen();
});
