import {emulateSafeArea, scaleText} from '../phone/support/device.js';
import {
  getButton,
  getHeading,
  getProducts,
  launchSearch,
  openProductSheet,
  openResults,
  sendLink,
  setScrollTop,
  waitUntilStable,
} from '../phone/support/shop.js';
import {startTouch} from '../phone/support/touch.js';
import {expect, getPreviewUrl, test} from '../support/fixtures.js';

const PALETTE =
  'B04E22-C4882A-75762E-1F5F56-9A3A2C-BC8F58-5E4438-CC6C4C-27522D-1D5A6E-F3E7C9-6A2F55';

/** Passes each section of every products reply through `editSection`. */
function editSections(page, editSection) {
  return page.route(/\/products\?/, async route => {
    const response = await route.fetch();
    const {sections} = await response.json();
    await route.fulfill({
      response,
      json: {sections: sections.map(editSection)},
    });
  });
}

function scrollUntilVisible(page, locator) {
  return expect(async () => {
    await setScrollTop(page, 100_000);
    await expect(locator).toBeInViewport({timeout: 500});
  }).toPass();
}

test.beforeEach(({page}) => emulateSafeArea(page));

test('start', async ({context, page, saveScreenshot}) => {
  await page.goto(getPreviewUrl());
  await expect(getButton(page, 'Surprise me')).toBeVisible();
  await saveScreenshot('results-start');

  await context.setOffline(true);
  await scaleText(page, 1.3);
  await saveScreenshot('results-start-offline-large-text');
});

test('single color and its sheets', async ({page, saveScreenshot}) => {
  await openResults(page, '3366CC');
  await saveScreenshot('results-single');

  for (const [name, buttonName] of [
    ['results-harmonies', 'Harmonies'],
    ['results-department', 'Shopping for: Everyone'],
  ]) {
    await getButton(page, buttonName).tap();
    await waitUntilStable(getButton(page, 'Close'));
    await saveScreenshot(name);
    await getButton(page, 'Close').tap();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await openProductSheet(page);
  await saveScreenshot('results-product-sheet');
});

test('palette and sharing', async ({page, saveScreenshot}) => {
  await openResults(page, PALETTE);
  await saveScreenshot('results-palette');

  await page
    .getByRole('tab', {name: /^Jump to/})
    .nth(3)
    .tap();
  await waitUntilStable(getHeading(page, '#1F5F56'));
  await getButton(page, 'Share this search').tap();
  await waitUntilStable(getButton(page, 'Copy link'));
  await saveScreenshot('results-share');

  await getButton(page, 'Copy link').tap();
  await waitUntilStable(page.getByText('Link copied'));
  await saveScreenshot('results-toast');
});

test('extreme colors', async ({page, saveScreenshot}) => {
  await openResults(page, 'FFFFFF');
  await saveScreenshot('results-white');

  await openResults(page, '39FF14');
  await saveScreenshot('results-neon');

  await openResults(page, '000000');
  await getButton(page, 'Harmonies').tap();
  await waitUntilStable(getButton(page, 'Close'));
  await saveScreenshot('results-black-harmonies');
});

test('long text and a broken image', async ({page, saveScreenshot}) => {
  await editSections(page, section => {
    Object.assign(section.products[0], {
      title:
        'Women’s relaxed fit organic cotton poplin button-down shirt with mother-of-pearl buttons',
      retailer: 'The International Haberdashery Company',
      priceAmount: 12499.99,
      imageUrl: new URL('/missing.jpg', section.products[0].imageUrl).href,
    });
    return section;
  });
  await openResults(page, 'C2408A');
  await saveScreenshot('results-long-text');

  await scaleText(page, 1.3);
  await saveScreenshot('results-large-text');
});

test('end of the list', async ({page, saveScreenshot}) => {
  await editSections(page, section => ({...section, nextPage: null}));
  await openResults(page, '3366CC');
  await scrollUntilVisible(page, page.getByText('Opposite colors'));
  await saveScreenshot('results-scheme-panel');
});

test('short and empty palette sections', async ({page, saveScreenshot}) => {
  await editSections(page, (section, index) =>
    index === 0
      ? {...section, products: [], nextPage: null}
      : {...section, products: section.products.slice(0, 1), nextPage: 2},
  );
  await openResults(page, `39FF14-${PALETTE.slice(7)}`);
  await saveScreenshot('results-palette-sections');
});

test('failed page', async ({page, saveScreenshot}) => {
  await page.route(/page=2/, route => route.abort());
  await openResults(page, '3366CC');
  await scrollUntilVisible(page, page.getByText('Opposite colors'));
  await getButton(page, 'Retry').scrollIntoViewIfNeeded();
  await saveScreenshot('results-failed-page');
});

test('rendering error', async ({page, saveScreenshot}) => {
  // React and the preview's crash reporter both log the error.
  await page.addInitScript(() => {
    console.error = () => {};
  });
  await editSections(page, section => {
    section.products[0].currency = 'not a currency';
    return section;
  });
  await launchSearch(page, '3366CC');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await saveScreenshot('results-crash');
});

test('swipe', async ({page, saveScreenshot}) => {
  await openResults(page, '3366CC');
  await sendLink(page, 'B5532A');
  await expect(getHeading(page, '#B5532A')).toBeVisible();
  await waitUntilStable(getProducts(page).first());
  const touch = await startTouch(page, {x: 60, y: 400});
  await touch.moveBy({x: 130});
  await saveScreenshot('results-swipe');
});

test('offline', async ({context, page, saveScreenshot}) => {
  await openResults(page, '2F6B62');
  await page.waitForFunction(
    () =>
      document.images.length > 0 &&
      [...document.images].every(image => image.complete),
  );
  await context.setOffline(true);
  await expect(page.getByText('Showing saved results')).toBeVisible();
  await saveScreenshot('results-offline');

  await sendLink(page, 'CC9933');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await saveScreenshot('results-offline-uncached');
});

for (const [name, mode, getTarget] of [
  ['results-loading', 'timeout', page => page.getByLabel('Loading products')],
  ['results-error', 'error', page => getButton(page, 'Retry')],
  ['results-empty', 'empty', page => page.getByText('No products close')],
]) {
  test(`${mode} reply`, async ({page, saveScreenshot, stub}) => {
    await stub.setMode(mode);
    await launchSearch(page, '7B4FB8', stub.url);
    await expect(getTarget(page)).toHaveCSS('opacity', /^(1|0\.[89])/);
    await saveScreenshot(name);
  });
}
