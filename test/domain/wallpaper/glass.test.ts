import { getContrastRatio, mixColors } from '@/domain/color';
import { GLASS_TYPES, THEME_NAMES } from '@/domain/wallpaper/config';
import { getGlass } from '@/domain/wallpaper/glass';
import { buildGrainPath } from '@/domain/wallpaper/grain';
import { THEMES } from '@/domain/wallpaper/themes';

function getTextContrast(theme, glass, photoColor) {
  const { fill, fillOpacity, textColor } = theme.getBlockStyle('#FFDA66');
  const cardColor = mixColors(photoColor, glass.tintColor, glass.tintOpacity);
  const scrimColor = mixColors(cardColor, glass.tintColor, glass.scrimOpacity);
  return getContrastRatio(mixColors(scrimColor, fill, fillOpacity), textColor);
}

describe.each(GLASS_TYPES)('%s glass', (glassType) => {
  test.each(THEME_NAMES)('keeps the class text of %s legible over white and black at strength 0', (themeName) => {
    const glass = getGlass(THEMES[themeName], { glassType, strength: 0, detail: 0 }, true);

    expect(getTextContrast(THEMES[themeName], glass, '#FFFFFF')).toBeGreaterThanOrEqual(4.5);
    expect(getTextContrast(THEMES[themeName], glass, '#000000')).toBeGreaterThanOrEqual(4.5);
  });

  test.each([0, 25, 50, 75])('is more opaque 25 steps above strength %i', (strength) => {
    const weaker = getGlass(THEMES.glass, { glassType, strength, detail: 0 }, false);
    const stronger = getGlass(THEMES.glass, { glassType, strength: strength + 25, detail: 0 }, false);

    expect(stronger.tintOpacity - weaker.tintOpacity).toBeGreaterThan(0.08);
  });
});

test('clear glass has no blur at full strength', () => {
  expect(getGlass(THEMES.glass, { glassType: 'clear', strength: 100, detail: 0 }, true).blurRadius).toBe(0);
});

test('more detail adds specks without moving the others', () => {
  const sparsePath = buildGrainPath(99, 1);
  const densePath = buildGrainPath(100, 1);

  expect(densePath.length).toBeGreaterThan(sparsePath.length);
  expect(densePath.startsWith(sparsePath)).toBe(true);
});
