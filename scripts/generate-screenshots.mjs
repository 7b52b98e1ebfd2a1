// Writes the README's screenshots from the browser preview.
import { runWithPreview } from './preview-session.mjs';

const OUTPUT_DIRECTORY = 'docs/screenshots';
const ANIMATION_TIMEOUT_MS = 1500;

const SCREENSHOTS = [
  { name: 'home', sample: 'school', colorScheme: 'light', buttonNames: [] },
  { name: 'editor', sample: 'university', colorScheme: 'dark', buttonNames: [/^Academic Writing, Monday/] },
  { name: 'wallpaper', sample: 'school', colorScheme: 'light', buttonNames: ['Make lock screen'] },
  { name: 'widgets', sample: 'school', colorScheme: 'dark', buttonNames: ['Settings', /^Widgets/] },
  { name: 'send', sample: 'university', colorScheme: 'light', buttonNames: ['Send'] },
];

await runWithPreview(async ({ openSample }) => {
  for (const { name, sample, colorScheme, buttonNames } of SCREENSHOTS) {
    const page = await openSample(sample, { platform: 'ios', locale: 'en', colorScheme });
    await page.getByRole('toolbar').waitFor();
    for (const buttonName of buttonNames) await page.getByRole('button', { name: buttonName, exact: true }).tap();
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
    await page.close();
  }
});
