import assert from 'node:assert/strict';
import {mkdirSync, statSync} from 'node:fs';
import path from 'node:path';

import {
  OUTPUT_DIRECTORY,
  readJson,
  readText,
  resolveFromRoot,
  ROOT_DIRECTORY,
  runCommand,
} from './repository.mjs';

const API_URL = 'https://api.huelark.example';
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|e2e|acceptance|web|src\/testing|node_modules\/(react-dom|react-native-web))\/|\.test\.jsx?$/;

/** Builds the release bundle and its Hermes bytecode as Xcode and Gradle do. */
export function checkReleaseBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  const sourceMapPath = `${bundlePath}.map`;
  buildBundle({platform, bundlePath, sourceMapPath});
  compileBytecode({bundlePath, bytecodePath});

  const sourcePaths = readJson(sourceMapPath).sources.map(
    convertToRepositoryPath,
  );
  assert.ok(
    sourcePaths.includes('src/App.jsx'),
    `The sources in ${sourceMapPath} must include src/App.jsx`,
  );
  const forbiddenPaths = sourcePaths.filter(sourcePath =>
    FORBIDDEN_SOURCE_PATTERN.test(sourcePath),
  );
  assert.deepEqual(
    forbiddenPaths,
    [],
    `The bundle contains ${forbiddenPaths.join(', ')}`,
  );
  assert.ok(
    readText(bundlePath).includes(API_URL),
    `The bundle does not inline EXPO_PUBLIC_API_URL=${API_URL}`,
  );

  return `${sourcePaths.length} modules, JavaScript ${formatFileSize(bundlePath)}, bytecode ${formatFileSize(bytecodePath)}`;
}

function buildBundle({platform, bundlePath, sourceMapPath}) {
  // Metro caches transforms in TMPDIR with their inlined variables. A separate
  // directory keeps API_URL out of real builds, and other URLs out of this one.
  const cacheDirectory = resolveFromRoot('node_modules/.cache/native-check');
  mkdirSync(cacheDirectory, {recursive: true});
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

  runCommand(
    process.execPath,
    [
      ...['node_modules/expo/bin/cli', 'export:embed'],
      ...['--platform', platform, '--entry-file', 'index.js'],
      // Hermes builds skip minification, because hermesc optimizes instead.
      ...['--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
    ],
    {
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: API_URL,
      TMPDIR: cacheDirectory,
    },
  );
}

function compileBytecode({bundlePath, bytecodePath}) {
  runCommand(
    resolveFromRoot(
      'node_modules/hermes-compiler/hermesc',
      HERMESC_PATHS[process.platform],
    ),
    [
      ...['-emit-binary', '-O', '-w', '-output-source-map'],
      ...['-out', bytecodePath, bundlePath],
    ],
  );
}

// Expo writes a source either as an absolute path or as "/" plus its path from the root.
function convertToRepositoryPath(source) {
  return source.replace(ROOT_DIRECTORY, '').replace(/^\//, '');
}

function formatFileSize(filePath) {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}
