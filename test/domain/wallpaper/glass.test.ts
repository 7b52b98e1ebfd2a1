import { getContrastRatio, mixColors } from '@/domain/layout/color';
import { applyTheme, DEFAULT_WALLPAPER_CONFIG, GLASS_TYPES, THEME_NAMES } from '@/domain/wallpaper/config';
import { getGlass } from '@/domain/wallpaper/glass';
import { buildGrainPath } from '@/domain/wallpaper/grain';
import { getBigTextColor, THEMES } from '@/domain/wallpaper/themes';

function getBlockColor(theme, glass, backdropColor) {
  const { fill, fillOpacity } = theme.getBlockStyle('#FFDA66');
  const cardColor = mixColors(backdropColor, glass.tintColor, glass.tintOpacity);
  const scrimColor = mixColors(cardColor, glass.tintColor, glass.scrimOpacity);
  return mixColors(scrimColor, fill, fillOpacity);
}

function getTextContrast(theme, glass, backdropColor) {
  return getContrastRatio(getBlockColor(theme, glass, backdropColor), theme.getBlockStyle('#FFDA66').textColor);
}

describe.each(GLASS_TYPES)('%s glass', (glassType) => {
  test.each(THEME_NAMES)('keeps the class text of %s legible over white and black at strength 0', (themeName) => {
    const glass = getGlass(THEMES[themeName], { glassType, strength: 0, detail: 0 }, true);

    expect(getTextContrast(THEMES[themeName], glass, '#FFFFFF')).toBeGreaterThanOrEqual(4.5);
    expect(getTextContrast(THEMES[themeName], glass, '#000000')).toBeGreaterThanOrEqual(4.5);
  });

  test.each([0, 25, 50, 75])('is more opaque 25 steps above strength %i', (strength) => {
    const weakerGlass = getGlass(THEMES.glass, { glassType, strength, detail: 0 }, false);
    const strongerGlass = getGlass(THEMES.glass, { glassType, strength: strength + 25, detail: 0 }, false);

    expect(strongerGlass.tintOpacity - weakerGlass.tintOpacity).toBeGreaterThan(0.08);
  });
});

describe('Big text without a photo', () => {
  const theme = THEMES.bigText;
  const glass = getGlass(theme, applyTheme(DEFAULT_WALLPAPER_CONFIG, 'bigText'), false);

  test('shows through a block with a contrast above 2.3', () => {
    const letterColor = getBlockColor(theme, glass, getBigTextColor(false));

    expect(getContrastRatio(letterColor, getBlockColor(theme, glass, theme.backgroundColor))).toBeGreaterThan(2.3);
  });

  test('keeps the class text above it legible', () => {
    expect(getTextContrast(theme, glass, getBigTextColor(false))).toBeGreaterThanOrEqual(4.5);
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
