import assert from 'node:assert/strict';
import {readdirSync, rmSync} from 'node:fs';
import path from 'node:path';

import {OUTPUT_DIRECTORY, readJson, runCommand} from './repository.mjs';

const PLATFORMS = ['ios', 'android'];

/** Runs React Native's codegen and checks that each library's spec produced code. */
export function checkCodegen() {
  const specNames = listSpecNames();

  for (const platform of PLATFORMS) {
    const outputDirectory = path.join(OUTPUT_DIRECTORY, 'codegen', platform);
    rmSync(outputDirectory, {recursive: true, force: true});
    runCommand(process.execPath, [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      ...['--path', '.', '--targetPlatform', platform],
      ...['--outputPath', outputDirectory],
    ]);

    const generatedPaths = readdirSync(outputDirectory, {recursive: true});
    for (const specName of specNames) {
      assert.ok(
        generatedPaths.some(generatedPath => generatedPath.includes(specName)),
        `Codegen produced no ${platform} code for ${specName}`,
      );
    }
  }
  return `${specNames.length} specs on ${PLATFORMS.length} platforms`;
}

function listSpecNames() {
  return Object.keys(readJson('package.json').dependencies)
    .map(name => readJson('node_modules', name, 'package.json').codegenConfig)
    .filter(config => config?.name && !config.includesGeneratedCode)
    .map(config => config.name);
}
