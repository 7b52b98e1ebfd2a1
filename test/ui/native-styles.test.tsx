import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { createI18n } from '@/i18n/create-i18n';
import { Stepper } from '@/ui/Stepper';
import { Touchable } from '@/ui/Touchable';

afterEach(() => jest.restoreAllMocks());

test("a stepper's value does not grow beside its label, which Yoga would leave no width", () => {
  const handlers = { isAllowed: () => true, onChange: jest.fn(), onPressValue: jest.fn() };

  render(
    <I18nextProvider i18n={createI18n('en')}>
      <Stepper label="Length" value={50} valueText="50 min" step={5} {...handlers} />
    </I18nextProvider>,
  );

  expect(screen.getByRole('button', { name: 'Length, 50 min' })).not.toHaveStyle({ flexGrow: 1 });
});

test('a ripple is a masked foreground on Android 7', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(24);
  jest.replaceProperty(TouchableRipple, 'supported', true);

  render(<Touchable onPress={jest.fn()} />);

  expect(screen.getByRole('button').props.nativeForegroundAndroid).toMatchObject({ borderless: false });
});
