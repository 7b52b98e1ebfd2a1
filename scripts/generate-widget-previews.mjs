// Writes the images of the Android widget picker, in each language and theme, from the app's widget help page.
import { runWithPreview } from './preview-session.mjs';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const SAMPLE_NAMES = { en: 'school', ko: 'korean-school' };

/** The resource name of each key of `widgetHelp.catalog`. */
const RESOURCE_NAMES = {
  nextClass: 'next_class',
  classCount: 'class_count',
  classClock: 'class_clock',
  timeline: 'today_timeline',
  board: 'departure_board',
  daySchedule: 'day_schedule',
  week: 'this_week',
};

const VARIANTS = [
  { directoryName: 'drawable-nodpi', language: 'en', colorScheme: 'light' },
  { directoryName: 'drawable-night-nodpi', language: 'en', colorScheme: 'dark' },
  { directoryName: 'drawable-ko-nodpi', language: 'ko', colorScheme: 'light' },
  { directoryName: 'drawable-ko-night-nodpi', language: 'ko', colorScheme: 'dark' },
];

/** Shows only the element with `data-capture`, unscaled and on a transparent page. */
const CAPTURE_STYLE = `
  :root, body { background: none !important; color-scheme: normal !important; visibility: hidden; }
  :has([data-capture]) { transform: none !important; overflow: visible !important; }
  [data-capture] { position: fixed !important; top: 0; left: 0; visibility: visible; }
`;

async function openWidgetHelp(page, translations) {
  await page.getByRole('button', { name: translations.home.settings, exact: true }).click();
  await page.getByRole('button', { name: new RegExp(`^${translations.widgetHelp.title}`) }).click();
}

async function writePreviews({ server, openSample }, { directoryName, language, colorScheme }) {
  const { [language]: translations } = await server.ssrLoadModule(`/src/i18n/${language}/index.ts`);
  const page = await openSample(SAMPLE_NAMES[language], { platform: 'android', locale: language, colorScheme });
  await openWidgetHelp(page, translations);
  for (const [kind, resourceName] of Object.entries(RESOURCE_NAMES)) {
    const previewImage = page.locator(`[aria-label^="${translations.widgetHelp.catalog[kind].name}:"]`).last();
    const widget = previewImage.locator('> * > *');
    await widget.evaluate((element) => element.toggleAttribute('data-capture'));
    const path = `${RESOURCE_DIRECTORY}/${directoryName}/widget_${resourceName}_preview.png`;
    await widget.screenshot({ path, omitBackground: true, style: CAPTURE_STYLE });
    await widget.evaluate((element) => element.toggleAttribute('data-capture'));
  }
  await page.close();
}

await runWithPreview(async (session) => {
  for (const variant of VARIANTS) await writePreviews(session, variant);
});
