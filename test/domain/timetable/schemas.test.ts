import { classDetailsSchema, nameSchema } from '@/domain/timetable/schemas';

test.each([
  ['name', nameSchema],
  ['subject', classDetailsSchema.shape.subject],
  ['location', classDetailsSchema.shape.location],
])('replaces only the unpaired surrogates of a %s', (_field, schema) => {
  expect(schema.parse('a\uDE00 😀 \uD83D')).toBe('a\uFFFD 😀 \uFFFD');
});
