/** Gives the page the status bar and home indicator insets of a phone of its height. */
export async function emulateSafeArea(page) {
  const hasNotch = page.viewportSize().height > 700;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? {top: 47, bottom: 34} : {top: 20, bottom: 0},
  });
}

/**
 * Enlarges the text that is already styled, as the system's text size does.
 * React Native for Web has no font scale, so `fontScale` itself stays 1.
 */
export function scaleText(page, factor) {
  return page.evaluate(scale => {
    // The logo and the tab labels opt out of font scaling.
    const fixedSizes = [
      ...document.querySelectorAll('[aria-label^="Huelark"] *, [role="tab"] *'),
    ].map(element => {
      const {fontSize, lineHeight} = getComputedStyle(element);
      return {element, fontSize, lineHeight};
    });

    const {sheet} = document.getElementById('react-native-stylesheet');
    const elements = [...document.querySelectorAll('[style*="font-size"]')];
    for (const {style} of [...sheet.cssRules, ...elements]) {
      for (const property of ['fontSize', 'lineHeight']) {
        if (style?.[property].endsWith('px')) {
          style[property] = `${parseFloat(style[property]) * scale}px`;
        }
      }
    }
    for (const {element, ...sizes} of fixedSizes) {
      Object.assign(element.style, sizes);
    }
  }, factor);
}
