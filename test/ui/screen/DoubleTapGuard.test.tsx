import { act, render, screen } from '@testing-library/react-native';

import { DoubleTapGuard } from '@/ui/screen/DoubleTapGuard';

function renderGuard(elapsedMs) {
  jest.useFakeTimers();
  render(<DoubleTapGuard after="open" />);
  act(() => jest.advanceTimersByTime(elapsedMs));
}

test('covers its parent during the double tap interval', () => {
  renderGuard(300);

  expect(screen.root).toHaveStyle({ position: 'absolute' });
});

test('renders nothing after the double tap interval', () => {
  renderGuard(350);

  expect(screen.toJSON()).toBeNull();
});
