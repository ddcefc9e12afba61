import assert from 'node:assert/strict';
import path from 'node:path';

import {listTrackedFiles, readSetting, readText} from './repository.mjs';
import {readXml} from './xml.mjs';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const RESOURCE_REFERENCE_PATTERN =
  /@((?:color|drawable|mipmap|string|style)\/[\w.]+)/g;

export async function checkAndroidProject() {
  const xmlPaths = listTrackedFiles('android/*.xml');
  await Promise.all(xmlPaths.map(readXml));

  const resourceNames = await listResourceNames();
  for (const xmlPath of xmlPaths) {
    for (const [, name] of readText(xmlPath).matchAll(
      RESOURCE_REFERENCE_PATTERN,
    )) {
      assert.ok(
        resourceNames.has(name),
        `${xmlPath} refers to undefined resource @${name}`,
      );
    }
  }

  const {manifest} = await readXml('android/app/src/main/AndroidManifest.xml');
  assert.equal(
    manifest.application[0].$['android:usesCleartextTraffic'],
    'false',
    'usesCleartextTraffic must be "false" in the main manifest',
  );
  assert.equal(
    readSetting('android/gradle.properties', 'huelark.linkHost'),
    readSetting('ios/Huelark.xcconfig', 'HUELARK_LINK_HOST'),
    'huelark.linkHost must equal HUELARK_LINK_HOST in ios/Huelark.xcconfig',
  );
  assert.deepEqual(
    listTrackedFiles('android/*google-services.json', '*.keystore', '*.jks'),
    [],
    'Keystores and google-services.json must not be committed',
  );
  return `${xmlPaths.length} XML files, ${resourceNames.size} resources`;
}

async function listResourceNames() {
  const names = new Set();
  for (const filePath of listTrackedFiles(RESOURCE_DIRECTORY)) {
    const {dir, name} = path.parse(filePath);
    const [type] = path.basename(dir).split('-');
    if (type === 'values') {
      const {$: _attributes, ...elementsByType} = (await readXml(filePath))
        .resources;
      for (const [valueType, elements] of Object.entries(elementsByType)) {
        elements.forEach(element =>
          names.add(`${valueType}/${element.$.name}`),
        );
      }
    } else {
      names.add(`${type}/${name}`);
    }
  }
  return names;
}
