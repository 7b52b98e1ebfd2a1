/** Returns a function that returns the number of pointer presses since its previous call. */
export async function startTapCounter(page) {
  await page.evaluate(() => {
    window.taps = [];
    window.addEventListener('pointerdown', (event) => window.taps.push(event), { capture: true });
  });
  return () => page.evaluate(() => window.taps.splice(0).length);
}
