import { buildData, buildSession } from '@test/support/builders';
import { pressControl, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

jest.mock('@/features/share/SendScreen', () => ({
  SendScreen() {
    throw new Error('SendScreen failed to render');
  },
}));

test('a screen that throws shows a message with a button that returns to the timetable', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ data: buildData({ sessions: [buildSession()] }) });
  await pressControl('Send');

  await pressControl('Back to my timetable');

  expect(screen.getByRole('button', { name: /^Math/ })).toBeOnTheScreen();
});
