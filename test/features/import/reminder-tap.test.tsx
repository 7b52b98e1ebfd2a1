import { createFakeAdapters } from '@test/fakes/adapters';
import { buildData, buildSession, buildTimetable } from '@test/support/builders';
import { pressControl, renderApp } from '@test/support/render-app';
import { act, screen } from '@testing-library/react-native';

const timetables = [
  buildTimetable({ sessions: [buildSession()] }),
  buildTimetable({ id: 'younger child', sessions: [buildSession({ subject: 'Art' })] }),
];

test.each([
  ['its timetable', 'younger child', /^Art, Monday/],
  ['the active timetable when its own was deleted', 'deleted', /^Math, Monday/],
])('a tapped reminder opens %s', async (_name, timetableId, expectedName) => {
  const adapters = createFakeAdapters();
  await renderApp({ data: buildData({ timetables }), adapters });
  await pressControl('Settings');

  await act(async () => adapters.scheduler.emitTap(timetableId));

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});
