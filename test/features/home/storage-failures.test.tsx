import { createFakeAdapters } from '@test/fakes/adapters';
import { buildData, buildSession } from '@test/support/builders';
import { pressControl, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

const DATA = buildData({ sessions: [buildSession()] });

test('"Try again" on the banner loads the timetable that could not be read', async () => {
  const adapters = createFakeAdapters();
  adapters.storage.isReadFailing = true;
  await renderApp({ data: DATA, adapters });
  expect(screen.getByRole('alert')).toHaveTextContent("Couldn't read your saved timetables.");

  adapters.storage.isReadFailing = false;
  await pressControl('Try again');

  expect(screen.getByRole('button', { name: /^Math/ })).toBeOnTheScreen();
});

test('a failed write shows a toast', async () => {
  const { adapters } = await renderApp({ data: DATA });
  adapters.storage.isWriteFailing = true;

  await pressControl(/^Math/);
  await pressControl('Save');

  expect(screen.getByText(/^Couldn't save your changes/)).toBeOnTheScreen();
});
