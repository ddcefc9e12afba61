// Renders the launcher icons and launch screen logos from assets/brand/icon.svg.
import {mkdir} from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import {resolveFromRoot} from './native/repository.mjs';

const SOURCE_PATH = resolveFromRoot('assets/brand/icon.svg');
const IOS_ASSET_DIRECTORY = 'ios/Huelark/Images.xcassets';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';

const IOS_SCALES = [2, 3];
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

// Sizes in points. Android masks an adaptive icon to as little as the central
// 66 of 108, and a launch logo to the central 192 of 288.
const ADAPTIVE_ICON = {canvasSize: 108, iconSize: 68};
const LAUNCH_LOGO = {canvasSize: 288, iconSize: 180};

const TRANSPARENT = {r: 0, g: 0, b: 0, alpha: 0};
const NO_BACKGROUND_STYLESHEET = '#background {display: none}';
// Black outlines keep the swatches distinct once luminance becomes opacity.
const MASK_STYLESHEET = `
  #background {fill: #000}
  #mark rect, #mark path {fill: #fff; stroke: #000; stroke-width: 16}
`;

function renderIcon(sizePx, stylesheet) {
  return sharp(SOURCE_PATH, {svg: {stylesheet}}).resize(sizePx);
}

async function renderMonochromeIcon(sizePx) {
  const mask = await renderIcon(sizePx, MASK_STYLESHEET)
    .extractChannel('red')
    .toBuffer();
  const size = {width: sizePx, height: sizePx};
  return sharp({create: {...size, channels: 3, background: 'black'}})
    .joinChannel(mask)
    .png()
    .toBuffer();
}

function renderColorIcon(sizePx) {
  return renderIcon(sizePx, NO_BACKGROUND_STYLESHEET).toBuffer();
}

async function renderCenteredIcon(renderImage, {canvasSize, iconSize}, scale) {
  const marginPx = ((canvasSize - iconSize) / 2) * scale;
  return sharp(await renderImage(iconSize * scale)).extend({
    top: marginPx,
    bottom: marginPx,
    left: marginPx,
    right: marginPx,
    background: TRANSPARENT,
  });
}

async function writeImage(relativePath, image) {
  const outputPath = resolveFromRoot(relativePath);
  await mkdir(path.dirname(outputPath), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(outputPath);
}

// App Store Connect rejects an icon with an alpha channel.
await writeImage(
  `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/icon.png`,
  renderIcon(1024).removeAlpha(),
);

for (const scale of IOS_SCALES) {
  await writeImage(
    `${IOS_ASSET_DIRECTORY}/SplashScreenLogo.imageset/logo@${scale}x.png`,
    renderIcon(LAUNCH_LOGO.iconSize * scale, NO_BACKGROUND_STYLESHEET),
  );
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  await writeImage(
    `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher_foreground.png`,
    await renderCenteredIcon(renderColorIcon, ADAPTIVE_ICON, scale),
  );
  await writeImage(
    `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher_monochrome.png`,
    await renderCenteredIcon(renderMonochromeIcon, ADAPTIVE_ICON, scale),
  );
  await writeImage(
    `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}/splashscreen_logo.png`,
    await renderCenteredIcon(renderColorIcon, LAUNCH_LOGO, scale),
  );
}
