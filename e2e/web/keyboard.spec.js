import {
  createSplitImage,
  getButton,
  getLink,
  getProducts,
  getSection,
} from './support/site.js';
import {readAstronautPhoto} from '../phone/support/photos.js';
import {expect, test} from '../support/fixtures.js';

const MAX_TAB_COUNT = 25;

/** Presses Tab until `control` has the focus, then presses `key`. */
async function pressAfterTabbing(control, key = 'Enter') {
  const {keyboard} = control.page();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await control.evaluate(element => element.matches(':focus'))) {
      await keyboard.press(key);
      return;
    }
    await keyboard.press('Tab');
  }
  throw new Error(`${control} has no focus after ${MAX_TAB_COUNT} Tab presses`);
}

async function choosePhotoByKeyboard(page, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressAfterTabbing(getButton(page, 'Choose photo')),
  ]);
  await chooser.setFiles({name: 'photo', mimeType: 'image/*', buffer});
}

test.skip(({isMobile}) => isMobile, 'A phone has no Tab key.');

test.beforeEach(async ({page}) => {
  await page.goto('/');
});

test('shops for a friend', async ({page}) => {
  await pressAfterTabbing(getLink(page, 'Find my colors'));
  await pressAfterTabbing(page.getByRole('radio', {name: 'Me'}), 'ArrowRight');
  await choosePhotoByKeyboard(page, readAstronautPhoto());
  await pressAfterTabbing(getButton(page, 'Save'));

  await pressAfterTabbing(getButton(page, 'Shop these colors'));

  await expect(
    page.getByRole('heading', {name: 'Friend’s colors'}),
  ).toBeVisible();
});

test('matches a color in a photo', async ({page}) => {
  await pressAfterTabbing(getLink(page, 'Pick a color'));
  await pressAfterTabbing(
    page.getByRole('radio', {name: 'Wheel'}),
    'ArrowRight',
  );
  await choosePhotoByKeyboard(
    page,
    await createSplitImage(800, 600).png().toBuffer(),
  );
  await pressAfterTabbing(page.getByRole('application'), 'Shift+ArrowLeft');

  await pressAfterTabbing(getButton(page, 'Shop this color'));

  await expect(getSection(page, '#CC3333')).toBeVisible();
});

test('keeps the focus on Random color for the next one', async ({page}) => {
  const randomButton = getButton(page.getByRole('banner'), 'Random color');

  await pressAfterTabbing(randomButton);

  await expect(getProducts(page).first()).toBeVisible();
  await expect(randomButton).toBeFocused();
});
