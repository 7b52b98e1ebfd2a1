import { createFakeAdapters } from '@test/fakes/adapters';
import { buildData, buildSession } from '@test/support/builders';
import { buildIncompressibleSessions, buildLink } from '@test/support/links';
import { pressControl, renderApp } from '@test/support/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';

async function openSend({ sessions = [{}], adapters } = {}) {
  const app = await renderApp({ data: buildData({ sessions: sessions.map(buildSession) }), adapters });
  await pressControl('Send');
  return app;
}

test('passes the link to the share sheet', async () => {
  const { adapters } = await openSend();

  await pressControl(/^Share link/);

  expect(adapters.shareSheet.shareText).toHaveBeenCalledWith(buildLink());
});

test('previews the week without its dated notes', async () => {
  await openSend({ sessions: [{ weekday: 4, overrides: [{ date: '2027-03-11', note: 'Ruler' }] }] });

  expect(screen.getAllByLabelText(/^Math, Thu/).at(-1)).not.toHaveAccessibleName(/Ruler/);
});

test('opens one share sheet after a double tap', async () => {
  const { adapters } = await openSend();
  const button = screen.getByRole('button', { name: /^Share link/ });

  await act(async () => [button, button].forEach((element) => fireEvent.press(element)));

  expect(adapters.shareSheet.shareText).toHaveBeenCalledTimes(1);
});

test('copies the link and confirms it', async () => {
  const { adapters } = await openSend();

  await pressControl('Copy');

  expect(adapters.clipboard.text).toBe(buildLink());
  expect(screen.getByText('Link copied')).toBeOnTheScreen();
});

test.each([
  ['clipboard', 'writeText', 'Copy', /Couldn't copy/],
  ['shareSheet', 'shareText', /^Share link/, /Couldn't share/],
])('shows a failure of %s.%s', async (adapterName, methodName, controlName, message) => {
  const { adapters } = await openSend();
  adapters[adapterName][methodName].mockRejectedValue(new Error('unavailable'));

  await pressControl(controlName);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test.each([
  ['weekglass://import', 'Opens in Weekglass'],
  ['https://example.org/t/', 'Opens in the app or in any browser'],
])('describes a link to %s as "%s"', async (shareBaseUrl, description) => {
  await openSend({ adapters: { ...createFakeAdapters(), shareBaseUrl } });

  expect(screen.getByText(description)).toBeOnTheScreen();
});

test('shows an empty state for a timetable without classes', async () => {
  await openSend({ sessions: [] });

  expect(screen.getByText('Nothing to send yet')).toBeOnTheScreen();
});

test('explains when the link is too long for a QR code', async () => {
  await openSend({ sessions: buildIncompressibleSessions(8) });

  await pressControl(/^QR code/);

  expect(screen.getByText('Too large for a QR code')).toBeOnTheScreen();
});

test('offers no link for a timetable past the link limit', async () => {
  await openSend({ sessions: buildIncompressibleSessions(100) });

  expect(screen.getByText(/too large for a link/)).toBeOnTheScreen();
  expect(screen.queryByText('Copy')).toBeNull();
});
