import { pressControl, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

// Testing Library also accepts `aria-label`, which a native switch ignores.
test('names the switch by the prop that the native component reads', async () => {
  await renderApp();
  await pressControl('Settings');

  expect(screen.getByRole('switch', { name: /Tomorrow/ }).props.accessibilityLabel).toMatch(/Tomorrow/);
});
