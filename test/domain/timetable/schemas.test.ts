import { nameSchema, sessionDraftSchema } from '@/domain/timetable/schemas';

test.each([
  ['name', nameSchema],
  ['subject', sessionDraftSchema.shape.subject],
  ['location', sessionDraftSchema.shape.location],
])('replaces only the unpaired surrogates of a %s', (_field, schema) => {
  expect(schema.parse('a\uDE00 😀 \uD83D')).toBe('a\uFFFD 😀 \uFFFD');
});
