import { listAttributeValues, listElements, listFiles, listMatches, readText, readXml } from './project';

/** The documented RemoteViews classes at API 24. */
const REMOTE_VIEW_CLASSES = `AdapterViewFlipper AnalogClock Button Chronometer FrameLayout GridLayout GridView
  ImageButton ImageView LinearLayout ListView ProgressBar RelativeLayout StackView TextClock TextView ViewFlipper`.split(
  /\s+/,
);

const layoutFiles = listFiles(/res\/layout\//);
const styles = listElements(readXml('main/res/values/widget_styles.xml'), 'style');
const kotlinFunctions = listFiles(/\.kt$/).flatMap((file) =>
  listMatches(readText(file), /\bfun ([^]+?)(?=\bfun |$)/g),
);
const inflations = kotlinFunctions.flatMap((source) =>
  listMatches(source, /\bR\.layout\.(\w+)/g).map((layoutName) => ({ layoutName, source })),
);

function listLayoutIds(layoutName) {
  const document = readXml(`main/res/layout/${layoutName}.xml`);
  const getName = (reference) => reference.split('/')[1];
  return [
    ...listAttributeValues(document, '*', 'android:id').map(getName),
    ...listAttributeValues(document, 'include', 'layout').map(getName).flatMap(listLayoutIds),
  ];
}

/** Returns the ids in the Kotlin function `source` and in the RemoteViews extensions that it calls. */
function listKotlinIds(source) {
  const extensions = listMatches(source, /(\w+)\(/g).flatMap((name) =>
    kotlinFunctions.filter((candidate) => candidate.startsWith(`RemoteViews.${name}(`)),
  );
  return listMatches(source + extensions.join(''), /\bR\.id\.(\w+)/g);
}

function listStyleAttributes(styleName) {
  const style = styles.find((element) => element.getAttribute('name') === styleName);
  if (!style) return [];
  const parentName = style.getAttribute('parent') ?? styleName.split('.').slice(0, -1).join('.');
  return [...listAttributeValues(style, 'item', 'name'), ...listStyleAttributes(parentName)];
}

describe.each(layoutFiles)('%s', (file) => {
  const views = listElements(readXml(file)).filter(({ tagName }) => tagName !== 'include');

  test('uses only RemoteViews classes', () => {
    expect(views.map(({ tagName }) => tagName).filter((name) => !REMOTE_VIEW_CLASSES.includes(name))).toEqual([]);
  });

  test('gives every view a width and a height', () => {
    for (const view of views) {
      const inheritedNames = listStyleAttributes(view.getAttribute('style')?.replace('@style/', ''));

      expect([...Array.from(view.attributes, ({ name }) => name), ...inheritedNames]).toEqual(
        expect.arrayContaining(['android:layout_width', 'android:layout_height']),
      );
    }
  });
});

test.each(inflations)('$layoutName has exactly one view for each id that Kotlin sets', ({ layoutName, source }) => {
  const layoutIds = listLayoutIds(layoutName);
  const countViews = (id) => layoutIds.filter((layoutId) => layoutId === id).length;

  expect(listKotlinIds(source).filter((id) => countViews(id) !== 1)).toEqual([]);
});
