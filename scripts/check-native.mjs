// Checks everything about the phone builds that needs neither Xcode nor the Android SDK.
// Usage: node scripts/check-native.mjs [CHECK_NAME...]
import {checkAndroidProject} from './native/androidProject.mjs';
import {checkAutolinking} from './native/autolinking.mjs';
import {checkReleaseBundle} from './native/bundle.mjs';
import {checkCodegen} from './native/codegen.mjs';
import {checkIosProject} from './native/iosProject.mjs';
import {checkWorklets} from './native/worklets.mjs';

// Each check throws on a failure and otherwise returns a summary line.
const CHECKS = {
  'ios-project': checkIosProject,
  'android-project': checkAndroidProject,
  'ios-autolinking': () => checkAutolinking('ios'),
  'android-autolinking': () => checkAutolinking('android'),
  codegen: checkCodegen,
  worklets: checkWorklets,
  'ios-bundle': () => checkReleaseBundle('ios'),
  'android-bundle': () => checkReleaseBundle('android'),
};

const requestedNames = process.argv.slice(2);
const unknownName = requestedNames.find(name => !Object.hasOwn(CHECKS, name));
if (unknownName) {
  console.error(
    `CHECK_NAME must be one of ${Object.keys(CHECKS).join(', ')}, received "${unknownName}"`,
  );
  process.exit(2);
}

for (const name of requestedNames.length > 0
  ? requestedNames
  : Object.keys(CHECKS)) {
  try {
    console.log(`PASS ${name}: ${await CHECKS[name]()}`);
  } catch (error) {
    console.error(`FAIL ${name}: ${error.message}`);
    process.exitCode = 1;
  }
}
