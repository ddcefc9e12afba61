import which from 'which';

import {SetupError} from './runScript.js';

const PROGRAM_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium() {
  const names = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : PROGRAM_NAMES;
  const executablePath = names
    .map(name => which.sync(name, {nothrow: true}))
    .find(Boolean);
  if (!executablePath) {
    throw new SetupError(
      'Chromium is missing. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}
