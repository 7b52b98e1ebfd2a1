import * as z from 'zod';

import { createListSchema } from '@/domain/formats/list-schema';

test.each([
  ['no element of a list that is too long', 11, 0],
  ['one element of an invalid list', 10, 1],
])('checks %s', (_, length, expectedCallCount) => {
  const isValid = jest.fn(() => false);

  expect(createListSchema(z.custom(isValid), 10).safeParse(Array(length).fill(0)).success).toBe(false);
  expect(isValid).toHaveBeenCalledTimes(expectedCallCount);
});
