import { createFakeAdapters } from '@test/fakes/adapters';
import { FAMILY_DATA } from '@test/fixtures/widget-snapshots';
import { buildData, TIMETABLE_ID } from '@test/support/builders';
import { pressControl, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

async function openWidgetHelp({ data = FAMILY_DATA, platform = 'ios', isTablet = false } = {}) {
  const adapters = createFakeAdapters({ platform });
  adapters.deviceInfo.isTablet = () => isTablet;
  await renderApp({ data, adapters });
  await pressControl('Settings');
  await pressControl(/^Widgets/);
}

test('previews the current class', async () => {
  await openWidgetHelp();

  expect(screen.getByLabelText('Next class: Now: Chemistry, Lab 2, until 11:50.')).toBeOnTheScreen();
});

test('a chip moves the previews to another time of day', async () => {
  await openWidgetHelp();

  await pressControl('After school', 'radio');

  expect(screen.getByLabelText('Next class: Done for today. Next: Music, Friday at 10:00.')).toBeOnTheScreen();
});

test('all seven previews count down a vacation', async () => {
  const vacation = { timetableId: TIMETABLE_ID, enabled: true, startDate: '2027-03-10', resumeDate: '2027-03-13' };

  await openWidgetHelp({ data: { ...FAMILY_DATA, vacations: [vacation] } });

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
