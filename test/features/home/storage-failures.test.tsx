import { createFakeAdapters } from '@test/fakes/adapters';
import { allowLoggedErrors } from '@test/fakes/error-log';
import { buildData, buildSession } from '@test/support/builders';
import { advanceTime, enterText, pressControl, renderApp } from '@test/support/render-app';
import { act, screen } from '@testing-library/react-native';

import { encodeStorage } from '@/domain/formats/storage/storage-format';
import { updateSettings } from '@/domain/timetable/settings-edits';
import { setVacation } from '@/domain/timetable/vacation';

const DATA = buildData({ sessions: [buildSession()] });

beforeEach(allowLoggedErrors);

describe('after a failed read', () => {
  function launchUnreadable() {
    const adapters = createFakeAdapters();
    adapters.storage.isReadFailing = true;
    return renderApp({ data: DATA, adapters });
  }

  test('"Try again" loads the timetable', async () => {
    const { adapters } = await launchUnreadable();

    adapters.storage.isReadFailing = false;
    await pressControl('Try again');

    expect(screen.getByRole('button', { name: /^Math, Monday/ })).toBeOnTheScreen();
  });

  test('"Try again" says that it failed', async () => {
    await launchUnreadable();

    await pressControl('Try again');

    expect(screen.getByText("Your timetables still can't be read.")).toBeOnTheScreen();
  });
});

describe('after a failed write', () => {
  async function failWrite() {
    const app = await renderApp({ data: DATA });
    app.adapters.storage.isWriteFailing = true;
    await pressControl(/^Math, Monday/);
    enterText('Location', 'Library');
    await pressControl('Save');
    return app;
  }

  test('a toast appears', async () => {
    await failWrite();

    expect(screen.getByText(/^Couldn't save your changes/)).toBeOnTheScreen();
  });

  test('a banner outlasts the toast', async () => {
    await failWrite();

    await advanceTime(6000);

    expect(screen.getByText(/aren't saved yet/)).toBeOnTheScreen();
  });

  test('the banner goes when a write succeeds', async () => {
    const { adapters } = await failWrite();
    await advanceTime(6000);

    adapters.storage.isWriteFailing = false;
    await pressControl('Try again');

    expect(screen.queryByText(/aren't saved yet/)).toBeNull();
  });
});

describe('with damaged classes', () => {
  async function launchDamaged(edit) {
    const adapters = createFakeAdapters();
    const entries = encodeStorage(DATA);
    adapters.storage.entries = { ...entries, sessions: `${entries.sessions}x` };
    const app = await renderApp({ adapters });
    act(() => app.store.applyEdit(edit));
    await advanceTime();
    return app;
  }

  const editSettings = (data) => updateSettings(data, { leadMin: 5 });

  test('home recovers them after a settings edit, and ends its offer', async () => {
    await launchDamaged(editSettings);

    for (const name of ['Recover', 'Restore']) await pressControl(name);

    expect(screen.getByRole('button', { name: /^Math, Monday/ })).toBeOnTheScreen();
    expect(screen.queryByText('Recover')).toBeNull();
  });

  test('a restore that is not stored claims no success', async () => {
    const { adapters } = await launchDamaged(editSettings);
    adapters.storage.isWriteFailing = true;

    for (const name of ['Recover', 'Restore']) await pressControl(name);

    expect(screen.queryByText('Recovery copy restored')).toBeNull();
  });

  test('a vacation that was set meanwhile goes to the recovered timetable', async () => {
    const { getData } = await launchDamaged((data) =>
      setVacation(data, data.settings.activeTimetableId, '2027-03-10', '2027-03-22'),
    );

    for (const name of ['Recover', 'Restore']) await pressControl(name);

    expect(getData().timetables).toMatchObject([
      { schedule: { vacation: { resumeDate: '2027-03-22' }, sessions: [{ subject: 'Math' }] } },
    ]);
  });
});
