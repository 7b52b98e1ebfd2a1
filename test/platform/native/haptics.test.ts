import { trigger } from 'react-native-haptic-feedback';

import { createHaptics } from '@/platform/native/haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test('plays a light impact without overriding the system setting', () => {
  createHaptics().playLightImpact();
  expect(trigger).toHaveBeenCalledWith('impactLight');
});
