import { createFakeAdapters } from '@test/fakes/adapters';
import { allowLoggedErrors } from '@test/fakes/error-log';
import { buildData, buildSession, NOW } from '@test/support/builders';
import { pressControl, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

import { encodeBackup } from '@/domain/formats/backup/backup-file';
import { decodeStorage, encodeStorage } from '@/domain/formats/storage/storage-format';

const CURRENT_DATA = buildData({ sessions: [buildSession()] });
const OTHER_DATA = buildData({
  name: 'Autumn',
  sessions: [buildSession({ subject: 'Art' }), buildSession({ subject: 'Music', weekday: 2 })],
});
const BACKUP_FILE = {
  status: 'picked',
  fileName: 'backup.json',
  bytes: Buffer.from(encodeBackup(OTHER_DATA, NOW).value),
};
const DAMAGED_ENTRIES = { ...encodeStorage(OTHER_DATA), sessions: encodeStorage(OTHER_DATA).sessions.slice(0, -20) };
const RECOVERY_KEY = 'recovery.2027-03-01T08:00:00.000Z';

async function openBackup(entries = encodeStorage(CURRENT_DATA)) {
  const adapters = createFakeAdapters();
  Object.assign(adapters.storage.entries, entries);
  await renderApp({ adapters });
  await pressControl('Settings');
  await pressControl('Back up and restore');
  return adapters;
}

async function chooseFile(result) {
  const adapters = await openBackup();
  adapters.filePicker.result = result;
  await pressControl('Choose backup file');
  return adapters;
}

async function openRecoveryCopy(text = JSON.stringify(DAMAGED_ENTRIES)) {
  const adapters = await openBackup({ ...encodeStorage(CURRENT_DATA), [RECOVERY_KEY]: text });
  await pressControl('1 March 2027 · 09:00');
  return adapters;
}

function getStoredData({ storage }) {
  return decodeStorage(storage.entries).data;
}

function listStoredSessions(adapters) {
  return getStoredData(adapters).timetables.flatMap(({ schedule }) => schedule.sessions);
}

test('shows a failure of the share sheet', async () => {
  const { shareSheet } = await openBackup();
  shareSheet.shareTextFile.mockRejectedValue(new Error('ENOSPC'));

  await pressControl('Create backup file');

  expect(screen.getByText(/Couldn't share the file/)).toBeOnTheScreen();
});

test('does not back up the placeholder of unreadable storage', async () => {
  await openBackup(DAMAGED_ENTRIES);

  expect(screen.getByRole('button', { name: 'Create backup file' })).toBeDisabled();
});

describe('restore', () => {
  test('shows what the file holds and what it would replace', async () => {
    await chooseFile(BACKUP_FILE);

    expect(screen.getByText('Autumn')).toBeOnTheScreen();
    expect(screen.getByText(/replaces what you have now.*1 timetable · 1 class/)).toBeOnTheScreen();
  });

  test('changes nothing when cancelled', async () => {
    const adapters = await chooseFile(BACKUP_FILE);

    await pressControl('Cancel');

    expect(getStoredData(adapters)).toEqual(CURRENT_DATA);
  });

  test('replaces the stored data when confirmed', async () => {
    const adapters = await chooseFile(BACKUP_FILE);

    await pressControl('Replace everything');

    expect(getStoredData(adapters)).toEqual(OTHER_DATA);
  });

  test('claims no success when the write fails', async () => {
    allowLoggedErrors();
    (await chooseFile(BACKUP_FILE)).storage.isWriteFailing = true;

    await pressControl('Replace everything');

    expect(screen.queryByText('Backup restored')).toBeNull();
  });

  test.each([
    ['truncated', { ...BACKUP_FILE, bytes: BACKUP_FILE.bytes.subarray(0, 200) }, /cut off or damaged/],
    ['a PDF', { ...BACKUP_FILE, bytes: Buffer.from('%PDF-1.7') }, /not a Weekglass backup/],
    ['oversized', { status: 'tooLarge' }, /too large to be a Weekglass backup/],
  ])('names the cause and changes nothing when the file is %s', async (_name, result, expectedMessage) => {
    const adapters = await chooseFile(result);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getStoredData(adapters)).toEqual(CURRENT_DATA);
  });
});

describe('recovery copy', () => {
  test('says what could not be read', async () => {
    await openRecoveryCopy();

    expect(screen.getByText(/The list of classes is damaged/)).toBeOnTheScreen();
  });

  test('adds its readable classes beside the current ones', async () => {
    const adapters = await openRecoveryCopy();

    await pressControl('Restore');

    expect(listStoredSessions(adapters)).toMatchObject([{ subject: 'Art' }, { subject: 'Math' }]);
  });

  test('is exported exactly as stored, even when nothing in it is readable', async () => {
    const { shareSheet } = await openRecoveryCopy('{"sess');

    await pressControl('Export as a file');

    expect(shareSheet.shareTextFile).toHaveBeenCalledWith(expect.objectContaining({ text: '{"sess' }));
  });

  test('is deleted only after confirmation', async () => {
    const { storage } = await openRecoveryCopy();
    await pressControl('Delete');
    expect(storage.entries[RECOVERY_KEY]).toBeDefined();

    await pressControl('Delete');

    expect(storage.entries[RECOVERY_KEY]).toBeUndefined();
  });

  test('is offered for storage that is unreadable now, whose raw values are kept', async () => {
    const adapters = await openBackup(DAMAGED_ENTRIES);

    await pressControl("Data that can't be read now");
    await pressControl('Restore');

    expect(listStoredSessions(adapters)).toMatchObject([{ subject: 'Art' }]);
    expect(JSON.parse(adapters.storage.entries[`recovery.${NOW.toISOString()}`])).toEqual(DAMAGED_ENTRIES);
  });
});
