import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';

import {getServerProgram} from '../../../dev/scripts/serverEnvironment.js';

/** Returns the PNG of NASA's public-domain portrait that scikit-image ships. */
export function readAstronautPhoto() {
  const dataDirectory = execFileSync(
    getServerProgram('python'),
    ['-c', 'import skimage.data as d; print(d.data_dir)'],
    {encoding: 'utf8'},
  );
  return readFileSync(`${dataDirectory.trim()}/astronaut.png`);
}

/** Taps "Choose photo" and answers the system picker with the image in `buffer`. */
export async function choosePhoto(page, buffer) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Choose photo'}).tap();
  const fileChooser = await fileChooserPromise;
  // The browser detects the format from the bytes.
  await fileChooser.setFiles({name: 'photo', mimeType: 'image/*', buffer});
}
