import {test} from '../../support/fixtures.js';
import {WEB_STATES} from '../../web/support/states.js';

for (const [name, visitState] of Object.entries(WEB_STATES)) {
  test(name, async ({page, stub, saveScreenshot}) => {
    await visitState({page, stub});
    await saveScreenshot(name, 'web');
  });
}
