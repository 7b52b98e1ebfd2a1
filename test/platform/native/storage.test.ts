import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createStorage } from '@/platform/native/storage';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));

test('opens the database under the name that installed apps have stored their data in', () => {
  createStorage();
  expect(createAsyncStorage).toHaveBeenCalledWith('weekglass');
});
