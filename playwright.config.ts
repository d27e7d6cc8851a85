import { resolve } from 'node:path';
import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const serverAddress = `127.0.0.1:${process.env.E2E_PORT ?? 8181}`;

function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const commands = configuredPath ? [configuredPath] : CHROMIUM_COMMANDS;
  const path = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (path) return path;
  throw new Error(
    `Chromium was not found (tried ${commands.join(', ')}). ` +
      'Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.',
  );
}

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  // A whole workout plays within one assertion, which takes much longer on a busy machine.
  timeout: 240_000,
  expect: { timeout: 90_000 },
  use: {
    baseURL: `http://${serverAddress}`,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 1440, height: 900 },
    timezoneId: 'America/New_York',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: [
      'npx expo export --platform web --no-minify',
      // `expo serve` would listen on every network interface.
      `npx esbuild --servedir=dist --serve=${serverAddress} --log-level=error`,
    ].join(' && '),
    cwd: resolve(__dirname, 'dev'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    url: `http://${serverAddress}`,
    timeout: 600_000,
  },
});
