const { defineConfig } = require('@playwright/test');
const which = require('which');

const PORT = 8093;
const BROWSER_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    BROWSER_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `CHROMIUM_PATH is not set, and PATH has none of ${BROWSER_COMMANDS.join(', ')}`,
    );
  }
  return executablePath;
}

module.exports = defineConfig({
  fullyParallel: true,
  workers: '100%',
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
  },
  projects: [
    { name: 'browser', testDir: 'tests/browser' },
    { name: 'screenshots', testDir: 'tests/screenshots', outputDir: 'test-results/screenshots' },
    { name: 'benchmark', testDir: 'tests/benchmark', timeout: 600_000 },
  ],
  webServer: {
    command: `npx expo serve dev/dist --port ${PORT}`,
    port: PORT,
    env: { EXPO_OFFLINE: '1' },
  },
});
