import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';

import { launchStore } from './launch-store';

/** Runs the timers that are due within `durationMs`, and the promises that they start. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on fake adapters and fake timers. It takes the options of `launchStore`. */
export async function renderApp(options = {}) {
  jest.useRealTimers();
  const app = await launchStore(options);
  jest.useFakeTimers();
  render(<App store={app.store} adapters={app.adapters} />);
  await advanceTime();
  return app;
}

/** Presses the last control with `name` and `role`, which is the topmost one. */
export async function pressControl(name, role = 'button') {
  const control = screen.getAllByRole(role, { name }).at(-1);
  if (role === 'switch') fireEvent(control, 'valueChange', !control.props.value);
  else fireEvent.press(control);
  await advanceTime();
}

export function enterText(label, text) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
}
