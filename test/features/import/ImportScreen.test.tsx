import { createFakeAdapters } from '@test/fakes/adapters';
import { buildLink } from '@test/support/links';
import { enterText, pressControl, renderApp } from '@test/support/render-app';
import { act, screen } from '@testing-library/react-native';

const PREVIEW_SUMMARY = '1 class · Mon';
let adapters;

beforeEach(async () => {
  adapters = createFakeAdapters();
  await renderApp({ adapters });
  await pressControl('Import a timetable');
});

describe('pasting', () => {
  test('previews the link in a copied message', async () => {
    adapters.clipboard.text = `Hello,\nmy week: ${buildLink()}`;

    await pressControl(/^Paste/);

    expect(screen.getByText(PREVIEW_SUMMARY)).toBeOnTheScreen();
  });

  test('keeps the text of the field after an unreadable link', async () => {
    enterText('Or enter a link or cells here', 'not a link');

    await pressControl('Continue');
    await pressControl('Go back');

    expect(screen.getByDisplayValue('not a link')).toBeOnTheScreen();
  });

  test('reports an empty clipboard', async () => {
    await pressControl(/^Paste/);

    expect(screen.getByText(/Nothing to paste/)).toBeOnTheScreen();
  });

  test('reports a clipboard failure', async () => {
    adapters.clipboard.readText.mockRejectedValue(new Error('denied'));

    await pressControl(/^Paste/);

    expect(screen.getByText(/Couldn't read the clipboard/)).toBeOnTheScreen();
  });
});

test('reports a file over the size limit', async () => {
  adapters.filePicker.pickFile.mockResolvedValue({ status: 'tooLarge' });

  await pressControl(/^Choose a file/);

  expect(screen.getByRole('alert')).toHaveTextContent(/10 MB/);
});

describe('scanning', () => {
  async function openScanner(access = 'granted') {
    adapters.qrScanner.access = access;
    await pressControl(/^Scan a QR code/);
  }

  test('previews a scanned link', async () => {
    await openScanner();

    await act(async () => adapters.qrScanner.viewfinder.onScan(buildLink()));

    expect(screen.getByText(PREVIEW_SUMMARY)).toBeOnTheScreen();
  });

  test('releases the camera after a scanned link', async () => {
    await openScanner();

    await act(async () => adapters.qrScanner.viewfinder.onScan(buildLink()));

    expect(adapters.qrScanner.viewfinder).toBeNull();
  });

  test('keeps scanning after a code that is not a link', async () => {
    await openScanner();

    act(() => adapters.qrScanner.viewfinder.onScan('https://example.org/menu'));

    expect(screen.getByText("This code isn't a Weekglass timetable.")).toBeOnTheScreen();
    expect(adapters.qrScanner.viewfinder).not.toBeNull();
  });

  test('links to the system settings when access is denied', async () => {
    await openScanner('denied');

    await pressControl('Open Settings');

    expect(adapters.deviceInfo.openAppSettings).toHaveBeenCalled();
  });

  test('starts when access has been granted in the system settings', async () => {
    await openScanner('denied');

    adapters.qrScanner.access = 'granted';
    await act(async () => adapters.appLifecycle.emitForeground());

    expect(adapters.qrScanner.viewfinder).not.toBeNull();
  });

  test('explains a missing camera', async () => {
    await openScanner('unavailable');

    expect(screen.getByText('No camera found')).toBeOnTheScreen();
  });

  test('restarts after a camera error', async () => {
    await openScanner();
    act(() => adapters.qrScanner.viewfinder.onError());

    await pressControl('Try again');

    expect(adapters.qrScanner.viewfinder).not.toBeNull();
  });
});
