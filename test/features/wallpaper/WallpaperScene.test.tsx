import { createFakeAdapters } from '@test/fakes/adapters';
import { buildSession } from '@test/support/builders';
import { buildPlan } from '@test/support/wallpaper';
import { render, screen } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';
import * as svg from 'react-native-svg';

import { DEFAULT_WALLPAPER_CONFIG, THEME_NAMES } from '@/domain/wallpaper/config';
import { WallpaperScene } from '@/features/wallpaper/scene/WallpaperScene';
import { AdaptersContext } from '@/platform/adapters-context';

/** Add an element only after reading its implementation in react-native-svg's apple/ and android/ directories. */
const NATIVE_ELEMENT_PATTERN =
  /^(Svg|G|Defs|Rect|Circle|Path|Text|TSpan|Image|ClipPath|Pattern|(Linear|Radial)Gradient|Stop|Filter|FeGaussianBlur|FeMerge)$/;
const SIZE = { width: 400, height: 800 };

function renderScene(changes, adapters = createFakeAdapters()) {
  const config = { ...DEFAULT_WALLPAPER_CONFIG, ...changes };
  const { layout } = buildPlan(
    { sessions: [buildSession()] },
    { target: { device: 'phone', size: SIZE }, hasBigText: true },
  );
  render(
    <AdaptersContext value={adapters}>
      <View>
        <WallpaperScene layout={layout} config={config} photoSource={null} viewSize={SIZE} />
        <WallpaperScene layout={layout} config={config} photoSource="file:///photo.jpg" viewSize={SIZE} />
      </View>
    </AdaptersContext>,
  );
}

describe.each([{ material: 'flat' }, { glassType: 'frosted' }, { glassType: 'clear' }])('with %j', (material) => {
  test.each(THEME_NAMES)('%s uses only SVG elements that phones implement', (theme) => {
    renderScene({ theme, paletteIndex: 1, ...material });

    const usedNames = Object.keys(svg).filter(
      (name) => !/^(default|RNSVG)/.test(name) && screen.root.findAllByType(svg[name]).length > 0,
    );
    expect(usedNames).toContain('Text');
    expect(usedNames.filter((name) => !NATIVE_ELEMENT_PATTERN.test(name))).toEqual([]);
  });
});

test('gives each font family its own weight, without which iOS picks another face', () => {
  renderScene({ theme: 'bigText' });

  const fonts = screen.root.findAllByType(svg.Text).map(({ props }) => `${props.fontFamily} ${props.fontWeight}`);
  expect(new Set(fonts)).toEqual(new Set(['Pretendard-Medium 500', 'Pretendard-Bold 700', 'Pretendard-Black 900']));
});

test('draws the frost smaller and enlarges it when the renderer caps blur', () => {
  const adapters = createFakeAdapters();
  adapters.imageExporter.getBlurParameters = () => ({ stdDeviation: 12, downscale: 4 });

  renderScene({ glassType: 'frosted' }, adapters);

  const styles = screen.root.findAllByType(View).map(({ props }) => StyleSheet.flatten(props.style));
  expect(styles).toContainEqual(
    expect.objectContaining({ width: 100, height: 200, transform: [{ scaleX: 4 }, { scaleY: 4 }] }),
  );
});
