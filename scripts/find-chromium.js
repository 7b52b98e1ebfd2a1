const { execSync } = require('node:child_process');

/** Returns the browser that the end-to-end tests and the image scripts drive: `CHROMIUM_PATH`, or `chromium` on PATH. */
function findChromium() {
  return process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();
}

module.exports = { findChromium };
