import fc from 'fast-check';

import { measureText } from '@/domain/layout/measure-text';
import { layOutBigText } from '@/domain/wallpaper/big-text';

const FRAME = { x: 16, y: 280, width: 360, height: 320 };

test('sets each word of a short name on its own line', () => {
  expect(layOutBigText('Spring 2027', FRAME, 72).lines.map(({ text }) => text)).toEqual(['SPRING', '2027']);
});

test('repeats a name of one line behind the card', () => {
  expect(layOutBigText('Fall', FRAME, 72).lines.map(({ text }) => text)).toEqual(['FALL', 'FALL']);
});

test('shows any name of 1 to 30 characters whole, large and inside the frame', () => {
  const names = fc.string({ unit: fc.constantFrom(...'WMiaßÉ1. 학기가'), minLength: 1, maxLength: 30, size: 'max' });

  const property = fc.property(
    names.filter((name) => name.trim() !== ''),
    (name) => {
      const { lines } = layOutBigText(name, FRAME, 72);

      expect(lines.map(({ text }) => text.replaceAll(' ', '')).join('')).toContain(
        name.toUpperCase().replaceAll(' ', ''),
      );
      for (const { text, fontSize, y } of lines) {
        expect(fontSize).toBeGreaterThanOrEqual(24);
        expect(measureText(text, 'black') * fontSize).toBeLessThan(FRAME.width + 0.01);
        expect(y).toBeLessThanOrEqual(FRAME.y + FRAME.height);
      }
    },
  );

  fc.assert(property, { seed: 1, numRuns: 200 });
});
