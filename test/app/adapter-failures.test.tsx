// The failures that the tests of a single feature do not cover.
import { createFakeAdapters } from '@test/fakes/adapters';
import { allowLoggedErrors } from '@test/fakes/error-log';
import { buildData, buildSession } from '@test/support/builders';
import { advanceTime, pressControl, renderApp } from '@test/support/render-app';
import { exportScene, layOutCaptureView } from '@test/support/scene';
import { act, screen } from '@testing-library/react-native';

import { RECOVERY_KEY_PREFIX } from '@/domain/formats/storage/storage-format';

let adapters;

beforeEach(() => {
  adapters = createFakeAdapters();
});

function rejectCalls(adapterName, methodName) {
  allowLoggedErrors();
  jest.spyOn(adapters[adapterName], methodName).mockRejectedValue(new Error(`${methodName} failed`));
}

async function launchAndPress(...controlNames) {
  await renderApp({ data: buildData({ sessions: [buildSession()] }), adapters });
  for (const name of controlNames) await pressControl(name);
}

test.each([
  ['scheduler', 'getPermissions', [], /^Couldn't schedule your reminders/],
  ['scheduler', 'requestPermission', [], /^Couldn't schedule your reminders/],
  ['widgetBridge', 'writeSnapshot', [], /^Couldn't update your widgets/],
  ['widgetBridge', 'waitForIdle', [], /^Couldn't update your widgets/],
  ['filePicker', 'pickFile', [/switch or edit/, /^Import/, /^Choose a file/], /^Couldn't open this file/],
  ['filePicker', 'pickFile', ['Settings', 'Back up and restore', 'Choose backup file'], /^It couldn't be opened/],
  ['qrScanner', 'requestAccess', [/switch or edit/, /^Import/, /^Scan/], /^Couldn't start the camera/],
  ['storage', 'getAllKeys', ['Settings', 'Back up and restore'], /^Couldn't look for recovery copies/],
])('a rejection of %s.%s after pressing %p shows a message', async (adapterName, methodName, controlNames, message) => {
  rejectCalls(adapterName, methodName);

  await launchAndPress(...controlNames);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('shows a message when the camera cannot be checked on return from the system settings', async () => {
  adapters.qrScanner.access = 'denied';
  rejectCalls('qrScanner', 'getAccess');
  await launchAndPress(/switch or edit/, /^Import/, /^Scan/);

  act(() => adapters.appLifecycle.emitForeground());
  await advanceTime();

  expect(screen.getByText("Couldn't start the camera")).toBeOnTheScreen();
});

test('shows a message when neither the alarm settings nor the app settings open', async () => {
  adapters.scheduler.canScheduleExactAlarms = false;
  rejectCalls('scheduler', 'openAlarmSettings');
  rejectCalls('deviceInfo', 'openAppSettings');

  await launchAndPress('Settings', 'Allow alarms');

  expect(screen.getByText(/^Couldn't open Settings/)).toBeOnTheScreen();
});

test('shows a message when a recovery copy cannot be deleted', async () => {
  adapters.storage.entries[`${RECOVERY_KEY_PREFIX}2027-03-01T10:00:00.000Z`] = '{}';
  rejectCalls('storage', 'removeMany');

  await launchAndPress('Settings', 'Back up and restore', /1 Mar/, 'Delete', 'Delete');

  expect(screen.getByText("Couldn't delete the recovery copy.")).toBeOnTheScreen();
});

test('shows a message when the launch URL cannot be read', async () => {
  jest.spyOn(adapters.deepLinkListener, 'subscribeToLinks');
  await launchAndPress();
  const [, reportError] = adapters.deepLinkListener.subscribeToLinks.mock.lastCall;

  act(() => reportError());

  expect(screen.getByText(/^Couldn't check for a link/)).toBeOnTheScreen();
});

describe('in the wallpaper builder', () => {
  test('shows a message when the capture fails at both sizes', async () => {
    rejectCalls('imageExporter', 'captureImage');
    await launchAndPress('Make lock screen');

    await exportScene();
    await layOutCaptureView();

    expect(screen.getByText(/^Couldn't save image/)).toBeOnTheScreen();
  });

  test('reports a save as successful when only its temporary file cannot be deleted', async () => {
    rejectCalls('imageExporter', 'deleteImage');
    await launchAndPress('Make lock screen');

    await exportScene();

    expect(screen.getByText(/^Saved/)).toBeOnTheScreen();
  });

  test('shows a message when a photo cannot be cropped again', async () => {
    rejectCalls('photoPicker', 'recropPhoto');
    await launchAndPress('Make lock screen');
    await pressControl('Photo', 'radio');
    await pressControl('Choose a photo');

    await pressControl('Crop');

    expect(screen.getByText(/^Couldn't open that photo/)).toBeOnTheScreen();
  });
});
