import {defineConfig} from '@playwright/test';

import {findChromium} from './dev/scripts/chromium.js';
import {
  API_URL,
  PORTS,
  PREVIEW_URL,
  STORES_URL,
  WEB_URL,
} from './e2e/support/urls.js';

function createPhoneOptions(width, height) {
  return {viewport: {width, height}, hasTouch: true, isMobile: true};
}

const PHONE_SIZES = [
  [320, 568],
  [390, 844],
  [430, 932],
];

const WEB_DEVICES = {
  phone: createPhoneOptions(360, 780),
  tablet: {viewport: {width: 768, height: 1024}},
  desktop: {viewport: {width: 1440, height: 900}},
};

const SERVERS = [
  {
    command: 'node dev/demo-stores/server.js',
    url: `${STORES_URL}/health`,
    env: {PORT: `${PORTS.stores}`},
  },
  {command: 'node e2e/support/startApi.js', url: `${API_URL}/health`},
  {command: 'node e2e/support/servePreview.js', url: PREVIEW_URL},
];

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  // The preview draws with a software GPU, which is slow on a small CI machine.
  timeout: 90_000,
  expect: {timeout: 20_000},
  use: {
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--enable-unsafe-swiftshader',
      ],
    },
    locale: 'en-US',
    screenshot: 'only-on-failure',
  },
  webServer: SERVERS.map(server => ({
    ...server,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  })),
  projects: [
    {
      name: 'benchmarks',
      testDir: 'e2e/benchmarks',
      use: createPhoneOptions(390, 844),
    },
    {
      name: 'e2e-phone',
      testDir: 'e2e/phone',
      use: createPhoneOptions(390, 844),
    },
    ...['phone', 'desktop'].map(device => ({
      name: `e2e-web-${device}`,
      testDir: 'e2e/web',
      use: {...WEB_DEVICES[device], baseURL: WEB_URL},
    })),
    ...PHONE_SIZES.map(([width, height]) => ({
      name: `screenshots-phone-${width}`,
      testDir: 'e2e/screenshots',
      testIgnore: 'web/**',
      use: {...createPhoneOptions(width, height), deviceScaleFactor: 2},
    })),
    ...Object.entries(WEB_DEVICES).map(([device, options]) => ({
      name: `screenshots-web-${device}`,
      testDir: 'e2e/screenshots/web',
      use: {...options, baseURL: WEB_URL},
    })),
  ],
});
