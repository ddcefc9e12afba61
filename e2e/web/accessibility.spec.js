import AxeBuilder from '@axe-core/playwright';

import {WEB_STATES} from './support/states.js';
import {expect, test} from '../support/fixtures.js';

test.use({contextOptions: {reducedMotion: 'reduce'}});

for (const [name, visitState] of Object.entries(WEB_STATES)) {
  test(`${name} has no axe violation`, async ({page, stub}) => {
    await visitState({page, stub});

    const {violations} = await new AxeBuilder({page}).analyze();

    expect(violations.map(({id, nodes}) => [id, nodes[0].html])).toEqual([]);
  });
}
