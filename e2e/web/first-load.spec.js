import {gzipSync} from 'node:zlib';

import {openResults} from './support/site.js';
import {expect, test} from '../support/fixtures.js';

test('loads under 150 kB of gzipped JavaScript', async ({page}) => {
  const scriptResponses = [];
  page.on('response', response => {
    if (response.request().resourceType() === 'script') {
      scriptResponses.push(response);
    }
  });

  await openResults(page, '3366CC');

  const bodies = await Promise.all(
    scriptResponses.map(response => response.body()),
  );
  expect(bodies).not.toHaveLength(0);
  expect(gzipSync(Buffer.concat(bodies)).length).toBeLessThan(150_000);
});
