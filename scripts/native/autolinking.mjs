import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';

import {
  readJson,
  readText,
  resolveFromRoot,
  runCommand,
} from './repository.mjs';
import {readXml} from './xml.mjs';

/** Checks that every dependency with native code, and every local module, is linked. */
export async function checkAutolinking(platform) {
  const {dependencies} = runAutolinking('react-native-config', platform);
  const {modules} = runAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  const linkedNames = new Set([
    ...Object.keys(dependencies),
    ...modules.map(module => module.packageName),
  ]);

  const expectedNames = [
    ...listNativeDependencies(),
    ...readdirSync(resolveFromRoot('modules')).filter(
      name => !name.startsWith('.'),
    ),
  ];
  const unlinkedNames = expectedNames.filter(name => !linkedNames.has(name));
  assert.deepEqual(
    unlinkedNames,
    [],
    `Not linked: ${unlinkedNames.join(', ')}`,
  );

  if (platform === 'android') {
    await checkLibraryPermissions(linkedNames);
  }
  return `${linkedNames.size} native packages`;
}

function runAutolinking(subcommand, platform) {
  return JSON.parse(
    runCommand(process.execPath, [
      'node_modules/expo/bin/autolinking',
      subcommand,
      '--json',
      '--platform',
      platform,
    ]),
  );
}

function listNativeDependencies() {
  return Object.keys(readJson('package.json').dependencies).filter(name =>
    existsSync(resolveFromRoot('node_modules', name, 'android')),
  );
}

// A library's Gradle file can select a variant such as AndroidManifestNew.xml.
function listManifestPaths(packageName) {
  const directory = path.join('node_modules', packageName, 'android/src/main');
  if (!existsSync(resolveFromRoot(directory))) {
    return [];
  }
  return readdirSync(resolveFromRoot(directory))
    .filter(fileName => fileName.startsWith('AndroidManifest'))
    .map(fileName => path.join(directory, fileName));
}

// The manifest merger adds a library's permissions to the app without a warning.
async function checkLibraryPermissions(packageNames) {
  const appManifest = readText('android/app/src/main/AndroidManifest.xml');
  for (const manifestPath of [...packageNames].flatMap(listManifestPaths)) {
    const {manifest} = await readXml(manifestPath);
    for (const element of manifest['uses-permission'] ?? []) {
      const permission = element.$['android:name'];
      assert.ok(
        appManifest.includes(`"${permission}"`),
        `${manifestPath} adds ${permission}: declare or remove it in AndroidManifest.xml`,
      );
    }
  }
}
