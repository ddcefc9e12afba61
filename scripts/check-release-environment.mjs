// Fails a release build whose URLs cannot work. Xcode and Gradle both run it.
// Usage: node scripts/check-release-environment.mjs LINK_HOST
import {loadProjectEnv} from '@expo/env';

import {ROOT_DIRECTORY} from './native/repository.mjs';

const LOOPBACK_HOSTNAME_PATTERN = /^(localhost|127\.[\d.]+|\[::1\])$/;

function exitWithError(message) {
  // Xcode shows a line with this prefix as a build error.
  console.error(`error: ${message}`);
  process.exit(1);
}

function parseReleaseUrl(variableName) {
  const value = process.env[variableName];
  if (!value) {
    exitWithError(`${variableName} must be set for a release build`);
  }
  const url = URL.canParse(value) ? new URL(value) : null;
  if (
    url?.protocol !== 'https:' ||
    LOOPBACK_HOSTNAME_PATTERN.test(url.hostname)
  ) {
    exitWithError(
      `${variableName} must be an https URL of a remote host, received "${value}"`,
    );
  }
  return url;
}

// Loads the same .env files as the release bundler.
loadProjectEnv(ROOT_DIRECTORY, {mode: 'production', silent: true});

const linkHost = process.argv[2];
const apiUrl = parseReleaseUrl('EXPO_PUBLIC_API_URL');
const webUrl = process.env.EXPO_PUBLIC_WEB_URL
  ? parseReleaseUrl('EXPO_PUBLIC_WEB_URL')
  : apiUrl;

if (webUrl.hostname !== linkHost) {
  exitWithError(
    `Shared links use the host "${webUrl.hostname}", but the app claims "${linkHost}". ` +
      'Set HUELARK_LINK_HOST in ios/Huelark.xcconfig and huelark.linkHost in android/gradle.properties.',
  );
}
