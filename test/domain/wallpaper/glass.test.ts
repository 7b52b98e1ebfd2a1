import { DEFAULT_WALLPAPER_CONFIG, GLASS_TYPES } from '@/domain/wallpaper/config';
import { getGlass } from '@/domain/wallpaper/glass';
import { buildGrainPath } from '@/domain/wallpaper/grain';

function getPhotoGlass(changes) {
  return getGlass('glass', { ...DEFAULT_WALLPAPER_CONFIG, ...changes }, true);
}

describe.each(GLASS_TYPES)('%s glass', (glassType) => {
  test.each([0, 25, 50, 75])('is more opaque 25 steps above strength %i', (strength) => {
    const weakerGlass = getPhotoGlass({ glassType, strength });
    const strongerGlass = getPhotoGlass({ glassType, strength: strength + 25 });

    expect(strongerGlass.tintOpacity - weakerGlass.tintOpacity).toBeGreaterThan(0.08);
  });

  test('has no scrim behind its labels at the default strength', () => {
    expect(getPhotoGlass({ glassType }).panelScrimOpacity).toBe(0);
  });
});

test('clear glass has no blur at full strength', () => {
  expect(getPhotoGlass({ glassType: 'clear', strength: 100 }).blurRadius).toBe(0);
});

test('more detail adds specks without moving the others', () => {
  const sparsePath = buildGrainPath(99, 1);
  const densePath = buildGrainPath(100, 1);

  expect(densePath.length).toBeGreaterThan(sparsePath.length);
  expect(densePath.startsWith(sparsePath)).toBe(true);
});
