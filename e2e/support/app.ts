import { expect, test as baseTest } from '@playwright/test';

/** Fails a test whose page logs a warning or an error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const messages = [];
    page.on('pageerror', (error) => messages.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) messages.push(message.text());
    });
    await runTest(page);
    expect(messages.filter((message) => !EXPECTED_MESSAGE_PATTERNS.some((pattern) => pattern.test(message)))).toEqual(
      [],
    );
  },
});

const EXPECTED_MESSAGE_PATTERNS = [
  // The app logs each failure that a test has switched on.
  /Simulated failure: /,
  // react-native-web logs these for props that Paper and React Navigation pass.
  /props\.pointerEvents is deprecated|"shadow\*" style props|`useNativeDriver` is not supported/,
  // Reanimated logs this in development when a test turns on Reduce Motion.
  /Reduced motion setting is enabled/,
];

/** Opens the preview. `time` is local, and `device` holds fields of dev/device-state.ts. Both survive a reload. */
export async function openApp(page, { sample, time = '2027-03-10T11:32', device = {}, fragment } = {}) {
  await page.addInitScript(
    (options) => {
      const state = { clockOffsetMs: new Date(options.time).getTime() - Date.now(), ...options.device };
      if (!localStorage.getItem('dev.device')) localStorage.setItem('dev.device', JSON.stringify(state));
    },
    { time, device },
  );
  await page.goto(`/${sample ? `?sample=${sample}` : ''}${fragment === undefined ? '' : `#${fragment}`}`);
  await page.getByRole('main').getByRole('button').first().waitFor({ timeout: 120_000 });
}

/** Returns the last control with `name` and `role`, which is the topmost one. */
export function getControl(scope, name, role = 'button') {
  return scope.getByRole(role, { name, exact: true }).last();
}

export async function pressControl(scope, name, role = 'button') {
  await getControl(scope, name, role).click();
}

/** Waits until the sheet named `title` has slid in. A sheet that stays off screen would still count as visible. */
export async function waitForSheet(page, title) {
  const sheet = getControl(page, title, 'dialog');
  await expect(sheet).toBeInViewport({ ratio: 0.99 });
  return sheet;
}

export async function dragSheetDown(page, sheet) {
  await sheet.hover({ position: { x: 100, y: 4 } });
  const { x, y, width } = await sheet.boundingBox();
  await page.mouse.move(x + width / 2, y - 6);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, page.viewportSize().height - 1, { steps: 12 });
  await page.mouse.up();
}
