import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

import {test as baseTest, expect} from '@playwright/test';

import {API_URL, PREVIEW_URL, WEB_URL} from './urls.js';
import {ROOT_DIRECTORY} from '../../dev/scripts/environment.js';

export {expect};

/** Returns the URL of the phone preview. A `linkPath` such as `/c/3366CC` acts as a link. */
export function getPreviewUrl({linkPath = '/', apiUrl = API_URL} = {}) {
  const query = new URLSearchParams({api: apiUrl, web: WEB_URL});
  return `${PREVIEW_URL}${linkPath}?${query}`;
}

export const test = baseTest.extend({
  // One stub per worker, because its mode is global.
  stubUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
    async ({}, provide) => {
      const stub = spawn(
        process.execPath,
        [path.join(ROOT_DIRECTORY, 'dev/stub-api/server.js')],
        {
          env: {...process.env, PORT: '0'},
          stdio: ['ignore', 'pipe', 'inherit'],
        },
      );
      const [output] = await once(stub.stdout, 'data');
      await provide(/http:\S+/.exec(output)[0]);
      stub.kill();
    },
    {scope: 'worker'},
  ],

  /** The stub API in its normal mode. `setMode('delay', {delayMs})` switches it. */
  stub: async ({stubUrl, request}, provide) => {
    async function setMode(mode, options) {
      await request.put(`${stubUrl}/stub/mode`, {
        data: {mode, ...options},
        failOnStatusCode: true,
      });
    }
    await setMode('normal');
    await provide({url: stubUrl, setMode});
  },

  // Fails a test whose page throws, or logs a warning or an error.
  page: async ({page}, provide) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      const isProblem = ['warning', 'error'].includes(message.type());
      // Chromium itself logs failed requests, which tests cause on purpose, and GPU notices.
      const isFromBrowser = /^Failed to load resource|WebGL|GL Driver/.test(
        message.text(),
      );
      if (isProblem && !isFromBrowser) {
        problems.push(message.text());
      }
    });
    await provide(page);
    expect(problems).toEqual([]);
  },

  /** Writes `screenshots/<directory>/<width>/<name>.png` once fonts and visible images load. */
  saveScreenshot: async ({page}, provide) => {
    await provide(async (name, directory = 'phone') => {
      await page.waitForFunction(
        () =>
          document.fonts.status === 'loaded' &&
          [...document.images].every(
            image =>
              image.complete || image.getBoundingClientRect().top > innerHeight,
          ),
      );
      const {width} = page.viewportSize();
      await page.screenshot({
        path: path.join(
          ROOT_DIRECTORY,
          'screenshots',
          directory,
          `${width}`,
          `${name}.png`,
        ),
        animations: 'disabled',
      });
    });
  },
});
