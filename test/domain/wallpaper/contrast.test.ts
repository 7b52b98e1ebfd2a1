import { CLASS_COLORS, getContrastRatio, mixColors } from '@/domain/layout/color';
import { GLASS_TYPES, THEME_NAMES } from '@/domain/wallpaper/config';
import { COVERED_TEXT_OPACITY, getDisplayColor, getGlass, getHeadlineTint } from '@/domain/wallpaper/glass';
import { getGrainOpacity } from '@/domain/wallpaper/grain';
import { getBlockColors, THEMES } from '@/domain/wallpaper/themes';

const PHOTO_COLORS = ['#FFFFFF', '#000000', '#808080', '#FFFF00', '#0000FF'];
/** A link can bring any class colour. */
const ANY_CLASS_COLORS = [...CLASS_COLORS, '#000000', '#777777'];

function listBackgroundColors({ backgroundColor, glows = [], discs = [], pattern }) {
  return [backgroundColor, ...[...glows, ...discs, ...(pattern ? [pattern] : [])].map(({ color }) => color)];
}

/** Returns the least contrast of a label on `labelBase`, and of any class's text in a block on `blockBase`. */
function getMinContrast(palette, labelBase, blockBase) {
  const blockContrasts = ANY_CLASS_COLORS.map((classColor) => {
    const { fill, textColor } = getBlockColors(palette, classColor);
    return getContrastRatio(mixColors(blockBase, fill, palette.blocks.fillOpacity), textColor);
  });
  return Math.min(getContrastRatio(labelBase, palette.textColor), ...blockContrasts);
}

test.each(THEME_NAMES)('%s has six palettes, with light and dark cards among them', (theme) => {
  const isLight = THEMES[theme].palettes.map(({ cardColor }) => getContrastRatio(cardColor, '#000000') > 10);

  expect([isLight.length, new Set(isLight).size]).toEqual([6, 2]);
});

describe.each(
  THEME_NAMES.flatMap((theme) => THEMES[theme].palettes.map((palette, index) => [palette.name, theme, palette, index])),
)('%s', (_, theme, palette, paletteIndex) => {
  function addLetterColors(colors, hasPhoto, opacity) {
    return theme === 'bigText'
      ? colors.flatMap((color) => [color, mixColors(color, getDisplayColor(palette, hasPhoto), opacity)])
      : colors;
  }

  function getGlassContrast({ hasPhoto, ...settings }) {
    const { tintColor, tintOpacity, reflectionOpacity, panelScrimOpacity, blockScrimOpacity } = getGlass(
      theme,
      { paletteIndex, ...settings },
      hasPhoto,
    );
    const backdropColors = hasPhoto
      ? PHOTO_COLORS
      : addLetterColors(listBackgroundColors(palette), false, COVERED_TEXT_OPACITY.glass);
    const contrasts = backdropColors
      .map((color) => mixColors(color, tintColor, tintOpacity))
      .flatMap((color) => [
        mixColors(mixColors(color, '#FFFFFF', reflectionOpacity), '#FFFFFF', getGrainOpacity(settings.detail)),
        mixColors(color, '#000000', getGrainOpacity(settings.detail)),
      ])
      .map((color) =>
        getMinContrast(
          palette,
          mixColors(color, tintColor, panelScrimOpacity),
          mixColors(color, tintColor, blockScrimOpacity),
        ),
      );
    return Math.min(...contrasts);
  }

  test('has text of 4.5:1 on a flat card', () => {
    const cardColors = [true, false].flatMap((hasPhoto) =>
      addLetterColors([palette.cardColor], hasPhoto, COVERED_TEXT_OPACITY.flat),
    );

    expect(Math.min(...cardColors.map((color) => getMinContrast(palette, color, color)))).toBeGreaterThanOrEqual(4.5);
  });

  test('has text of 4.5:1 on any glass, over its background and over any photo', () => {
    const cases = GLASS_TYPES.flatMap((glassType) =>
      [0, 30, 60, 100].flatMap((strength) =>
        [0, 100].flatMap((detail) => [true, false].map((hasPhoto) => ({ glassType, strength, detail, hasPhoto }))),
      ),
    );

    expect(cases.filter((settings) => getGlassContrast(settings) < 4.5)).toEqual([]);
  });
});

describe.each(THEMES.bigText.palettes)('the headline of $name', (palette) => {
  test('has 3:1 on its background', () => {
    expect(
      listBackgroundColors(palette).filter((color) => getContrastRatio(color, getDisplayColor(palette, false)) < 3),
    ).toEqual([]);
  });

  test('has 3:1 over any photo', () => {
    const tint = getHeadlineTint(palette);
    const tintedColors = PHOTO_COLORS.map((color) => mixColors(color, tint.color, tint.opacity));

    expect(tintedColors.filter((color) => getContrastRatio(color, getDisplayColor(palette, true)) < 3)).toEqual([]);
  });
});
