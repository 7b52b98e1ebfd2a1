import { buildLocalizer, buildSchedule, buildSession } from '@test/support/builders';

import { measureText } from '@/domain/layout/measure-text';
import { WEEKDAYS } from '@/domain/time/date';
import { getWallpaperTarget } from '@/domain/wallpaper/target';
import { layOutWallpaper } from '@/domain/wallpaper/wallpaper-layout';

const localizer = buildLocalizer();
const PERIODS = Array.from({ length: 12 }, (_, index) => ({ startMin: 480 + index * 60, durationMin: 50 }));
const LONG_SUBJECT = 'Introduction to Quantum Electrodynamics!';
const SCHEDULES = {
  'one class': buildSchedule({ sessions: [buildSession()] }),
  '7 days of 12 periods': buildSchedule({
    periods: PERIODS,
    sessions: WEEKDAYS.flatMap((weekday) =>
      PERIODS.map((period) => buildSession({ ...period, weekday, subject: LONG_SUBJECT })),
    ),
  }),
  'classes at 08:00 and 21:00': buildSchedule({
    sessions: [buildSession({ startMin: 480 }), buildSession({ startMin: 1260 })],
  }),
};

function buildTarget(device, width, height, pixelRatio) {
  return getWallpaperTarget(device, { pixelSize: { width, height }, pixelRatio, isTablet: device !== 'phone' });
}

function layOutSchedule(schedule, target = buildTarget('phone', 1179, 2556, 3)) {
  return layOutWallpaper(
    { schedule, target, localizer, rotationWeek: 'A', cardTopPercent: 30, cardBottomPercent: 88 },
    true,
  );
}

describe.each([
  ['phone', 750, 1334, 2],
  ['phone', 1080, 2400, 2.625],
  ['phone', 1290, 2796, 3],
  ['tabletPortrait', 1640, 2360, 2],
  ['tabletLandscape', 1640, 2360, 2],
])('%s of %i × %i pixels', (device, width, height, pixelRatio) => {
  const target = buildTarget(device, width, height, pixelRatio);

  test('keeps big text and the week badge inside the safe area', () => {
    const { bigText, badge } = layOutSchedule(SCHEDULES['one class'], target);

    expect(bigText[0].y - 0.71 * bigText[0].fontSize).toBeGreaterThanOrEqual(0.3 * target.size.height);
    expect(badge.rect.y + badge.rect.height).toBeLessThanOrEqual(0.88 * target.size.height);
  });

  test.each(Object.keys(SCHEDULES))('fits text of 10 pt or more into each block of %s', (name) => {
    const { blocks } = layOutSchedule(SCHEDULES[name], target).grid;

    expect(blocks.filter(({ lines }) => lines.length > 0)).toHaveLength(SCHEDULES[name].sessions.length);
    for (const { rect, lines } of blocks) {
      for (const { text, weight, fontSize, y } of lines) {
        expect(fontSize).toBeGreaterThanOrEqual(10);
        expect(measureText(text, weight) * fontSize).toBeLessThan(rect.width);
        expect(y - 0.8 * fontSize).toBeGreaterThan(rect.y);
        expect(y + 0.2 * fontSize).toBeLessThan(rect.y + rect.height);
      }
    }
  });
});

test('numbers period rows', () => {
  const { labels } = layOutSchedule(buildSchedule({ periods: PERIODS.slice(0, 3), sessions: [buildSession()] })).grid;

  expect(labels.map(({ text }) => text)).toEqual(['Mon', 'Tue', 'Wed', 'Thu', 'Fri', '1', '2', '3']);
});

test('gives a five-minute class a visible block', () => {
  const { blocks } = layOutSchedule(buildSchedule({ sessions: [buildSession({ durationMin: 5 })] })).grid;

  expect(blocks[0].rect.height).toBeGreaterThan(2);
});
