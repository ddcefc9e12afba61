import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';

import {
  listTrackedFiles,
  readJson,
  readSetting,
  readText,
  resolveFromRoot,
  ROOT_DIRECTORY,
  runCommand,
} from './repository.mjs';
import {readXml} from './xml.mjs';

const XML_EXTENSIONS = [
  'plist',
  'entitlements',
  'xcprivacy',
  'storyboard',
  'xcscheme',
];
const OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g;

export async function checkIosProject() {
  const xmlPaths = listTrackedFiles(
    ...XML_EXTENSIONS.map(extension => `ios/*.${extension}`),
  );
  await Promise.all(xmlPaths.map(readXml));
  for (const scriptPath of listTrackedFiles('ios/*.sh')) {
    runCommand('bash', ['-n', scriptPath]);
  }
  checkInfoPlist();
  checkAssetCatalog();
  const objectCount = checkXcodeProject();

  assert.equal(
    readSetting('ios/Huelark.xcconfig', 'MARKETING_VERSION'),
    readJson('app.json').expo.version,
    'MARKETING_VERSION in ios/Huelark.xcconfig must equal expo.version in app.json',
  );
  assert.deepEqual(
    listTrackedFiles('ios/*GoogleService-Info.plist'),
    [],
    'GoogleService-Info.plist must not be committed',
  );
  return `${xmlPaths.length} XML files, ${objectCount} Xcode objects`;
}

function checkInfoPlist() {
  const infoPlist = plist.default.parse(readText('ios/Huelark/Info.plist'));

  assert.ok(
    !infoPlist.NSAppTransportSecurity,
    'Info.plist must not set NSAppTransportSecurity: only Debug builds allow cleartext',
  );
  assert.ok(
    infoPlist.NSCameraUsageDescription,
    'Info.plist must set NSCameraUsageDescription',
  );
  assert.deepEqual(
    infoPlist.UIAppFonts.map(fileName => `assets/fonts/${fileName}`).sort(),
    listTrackedFiles('assets/fonts/*.ttf'),
    'UIAppFonts in Info.plist must list every font in assets/fonts',
  );
}

function checkAssetCatalog() {
  for (const contentsPath of listTrackedFiles('ios/*/Contents.json')) {
    for (const {filename} of readJson(contentsPath).images ?? []) {
      assertFileExists(path.join(path.dirname(contentsPath), filename));
    }
  }
}

function checkXcodeProject() {
  const project = configPlugins.IOSConfig.XcodeUtils.getPbxproj(ROOT_DIRECTORY);
  const {objects} = project.hash.project;

  const definedIds = new Set(
    Object.values(objects)
      .flatMap(Object.keys)
      .filter(key => !key.endsWith('_comment')),
  );
  for (const id of JSON.stringify(objects).match(OBJECT_ID_PATTERN)) {
    assert.ok(
      definedIds.has(id),
      `project.pbxproj refers to undefined object ${id}`,
    );
  }

  // CocoaPods adds references to files that exist only after `pod install`.
  Object.values(objects.PBXFileReference)
    .filter(reference => reference.sourceTree === '"<group>"')
    .map(reference => reference.path.replaceAll('"', ''))
    .filter(filePath => !/(Target Support Files|^Pods)\//.test(filePath))
    .forEach(filePath => assertFileExists(path.join('ios', filePath)));

  return definedIds.size;
}

function assertFileExists(relativePath) {
  assert.ok(
    existsSync(resolveFromRoot(relativePath)),
    `The Xcode project refers to the missing file ${relativePath}`,
  );
}
