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

// The manifest merger adds a library's permissions to the app without notice.
async function checkLibraryPermissions(packageNames) {
  const appManifest = readText('android/app/src/main/AndroidManifest.xml');
  for (const packageName of packageNames) {
    const manifestPath = path.join(
      'node_modules',
      packageName,
      'android/src/main/AndroidManifest.xml',
    );
    if (!existsSync(resolveFromRoot(manifestPath))) {
      continue;
    }
    const {manifest} = await readXml(manifestPath);
    for (const element of manifest['uses-permission'] ?? []) {
      const permission = element.$['android:name'];
      assert.ok(
        appManifest.includes(`"${permission}"`),
        `${packageName} adds ${permission}: declare or remove it in AndroidManifest.xml`,
      );
    }
  }
}
