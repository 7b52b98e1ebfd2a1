// Writes the README's pictures from the browser preview.
import { runWithPreview } from './preview-session.mjs';

const OUTPUT_DIRECTORY = 'docs/screenshots';
const ANIMATION_TIMEOUT_MS = 1500;

const SCREENS = [
  { name: 'home', sample: 'school', controlNames: [] },
  { name: 'day', sample: 'late-start', colorScheme: 'dark', controlNames: [/^Thursday 11 March/] },
  { name: 'builder', sample: 'school', controlNames: ['Make lock screen'] },
  { name: 'widgets', sample: 'school', colorScheme: 'dark', controlNames: ['Settings', /^Widgets/] },
  { name: 'send', sample: 'university', controlNames: ['Send'] },
];

const WALLPAPERS = [
  { name: 'glass', sample: 'school', controlNames: [] },
  { name: 'pastel', sample: 'school', controlNames: ['Pastel', 'Matcha'] },
  { name: 'big-text', sample: 'school', controlNames: ['Big text'] },
  { name: 'list', sample: 'university', controlNames: ['Mono', 'Paper', 'Layout', 'List'] },
  { name: 'two-weeks', sample: 'two-week', controlNames: ['Flat'] },
].map(({ name, sample, controlNames }) => ({
  name: `wallpaper-${name}`,
  sample,
  controlNames: ['Make lock screen', ...controlNames],
  getSubject: (page) =>
    page
      .getByRole('img', { name: /preview/i })
      .locator('svg')
      .first(),
}));

await runWithPreview(async ({ openSample }) => {
  for (const { name, sample, colorScheme, controlNames, getSubject = (page) => page } of [...SCREENS, ...WALLPAPERS]) {
    const page = await openSample(sample, { platform: 'ios', locale: 'en-GB', colorScheme });
    for (const controlName of controlNames) {
      const getControl = (role) => page.getByRole(role, { name: controlName, exact: true });
      await getControl('button').or(getControl('radio')).first().tap();
    }
    await page.getByRole('button').first().waitFor();
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await getSubject(page).screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
    await page.close();
  }
});
