import sharp from 'sharp';

import {expect} from '../../support/fixtures.js';

const API_PATH_PATTERN =
  /^\/(products|retailers|categories|analysis|palettes|feedback)$/;

export const getButton = (page, name) =>
  page.getByRole('button', {name, exact: true});
export const getLink = (page, name) =>
  page.getByRole('link', {name, exact: true});
export const getSection = (page, colorHex) =>
  page.getByRole('region', {name: colorHex});
export const getProducts = scope => scope.locator('a[target=_blank]');

/** Opens the link to `colors`, such as `'3366CC-CC9933'`, and waits for products. */
export async function openResults(page, colors) {
  await page.goto(`/c/${colors}`);
  await expect(getProducts(page).first()).toBeVisible();
}

export async function shopHex(page, hex) {
  await page
    .getByRole('banner')
    .getByRole('link', {name: 'Pick a color'})
    .click();
  await page.getByLabel('Hex code').fill(hex);
  await getButton(page, 'Shop this color').click();
}

export async function choosePhoto(page, buffer) {
  const pendingChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose photo').click();
  const chooser = await pendingChooser;
  await chooser.setFiles({name: 'photo', mimeType: 'image/*', buffer});
}

/** Returns a sharp image of a red left half and a blue right half. */
export function createSplitImage(width, height) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="#3366CC"/><rect width="50%" height="100%" fill="#CC3333"/>
  </svg>`;
  return sharp(Buffer.from(svg));
}

/** The built client calls its own origin, so the browser sends those calls on to the stub. */
export function routeApiToStub(page, stub) {
  return page.context().route(
    ({pathname}) => API_PATH_PATTERN.test(pathname),
    route => {
      const {pathname, search} = new URL(route.request().url());
      return route.continue({url: stub.url + pathname + search});
    },
  );
}

/** Starts a reload, cancels the dialog that it opens, and returns that dialog's type. */
export async function reloadAndDismissDialog(page) {
  const pendingDialog = page.waitForEvent('dialog');
  await page.evaluate(() => setTimeout(() => location.reload()));
  const dialog = await pendingDialog;
  await dialog.dismiss();
  return dialog.type();
}
