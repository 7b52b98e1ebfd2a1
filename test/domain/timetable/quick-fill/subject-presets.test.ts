import {
  applyPresetEdit,
  createPreset,
  getPresetLabel,
  listPresets,
} from '@/domain/timetable/quick-fill/subject-presets';

const SCIENCE = { subject: 'Science', location: 'Lab 1', teacher: '', color: '#86CBFA' };
const SCIENCE_IN_LAB_2 = { ...SCIENCE, location: 'Lab 2' };

test('listPresets returns one preset per subject and room', () => {
  expect(listPresets([SCIENCE, SCIENCE_IN_LAB_2, { ...SCIENCE, subject: 'science' }])).toEqual([
    SCIENCE,
    SCIENCE_IN_LAB_2,
  ]);
});

test('createPreset gives a new subject the next colour', () => {
  expect(createPreset([SCIENCE], ' Art ', '')).toMatchObject({ subject: 'Art', color: '#FF9A90' });
});

test('createPreset keeps the colour of a known subject in another room', () => {
  expect(createPreset([SCIENCE], 'science', 'Lab 2')).toEqual(SCIENCE_IN_LAB_2);
});

test.each([
  ['Science', [SCIENCE]],
  ['Science · Lab 1', [SCIENCE, SCIENCE_IN_LAB_2]],
])('getPresetLabel returns %s', (expected, presets) => {
  expect(getPresetLabel(SCIENCE, presets)).toBe(expected);
});

describe('applyPresetEdit', () => {
  const edit = { original: SCIENCE, edited: { ...SCIENCE, subject: 'Physics', location: 'Lab 9', color: '#FFDA66' } };

  test('changes every field of a class in the same room', () => {
    expect(applyPresetEdit(SCIENCE, edit)).toEqual(edit.edited);
  });

  test('keeps the location of a class in another room', () => {
    expect(applyPresetEdit(SCIENCE_IN_LAB_2, edit)).toEqual({ ...edit.edited, location: 'Lab 2' });
  });

  test('ignores another subject', () => {
    const art = { ...SCIENCE, subject: 'Art' };

    expect(applyPresetEdit(art, edit)).toBe(art);
  });
});
