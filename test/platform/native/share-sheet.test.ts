import { copyFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { Share } from 'react-native';
import FileShare from 'react-native-share';

import { createShareSheet } from '@/platform/native/share-sheet';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  unlink: jest.fn(() => Promise.reject(new Error('ENOENT'))),
  mkdir: jest.fn(async () => {}),
  copyFile: jest.fn(async () => {}),
  writeFile: jest.fn(async () => {}),
}));
// The user cancels, which the library reports as a rejection by default.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
  }),
}));

const CALENDAR = { fileName: 'Spring.ics', mimeType: 'text/calendar', text: 'BEGIN:VCALENDAR' };

beforeEach(() => jest.clearAllMocks());

test('shares text as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await createShareSheet().shareText('weekglass://import#abc');

  expect(share).toHaveBeenCalledWith({ message: 'weekglass://import#abc' });
});

test('shares a copy of a file', async () => {
  await createShareSheet().shareFile({ uri: 'file:///capture.png', fileName: 'Spring.png', mimeType: 'image/png' });

  expect(copyFile).toHaveBeenCalledWith(
    'file:///capture.png',
    expect.stringMatching(/^\/cache\/shared\/\w+\/Spring.png$/),
  );
  expect(FileShare.open.mock.lastCall[0]).toMatchObject({
    url: `file://${copyFile.mock.lastCall[1]}`,
    type: 'image/png',
  });
});

test('replaces reserved characters in a file name and encodes its URL', async () => {
  await createShareSheet().shareTextFile({ ...CALENDAR, fileName: '26/27 #1 봄.ics' });

  expect(writeFile).toHaveBeenCalledWith(expect.stringMatching(/\/26_27 _1 봄.ics$/), CALENDAR.text, 'utf8');
  expect(FileShare.open.mock.lastCall[0].url).toMatch(/\/26_27%20_1%20%EB%B4%84.ics$/);
});

test('deletes shared files at launch and not after a share', async () => {
  const shareSheet = createShareSheet();
  expect(unlink).toHaveBeenCalledWith('/cache/shared');

  await shareSheet.shareTextFile(CALENDAR);

  expect(unlink).toHaveBeenCalledTimes(1);
});

test('rejects without opening the sheet when the file cannot be written', async () => {
  writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(createShareSheet().shareTextFile(CALENDAR)).rejects.toThrow('ENOSPC');
  expect(FileShare.open).not.toHaveBeenCalled();
});
