import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export const OUTPUT_DIRECTORY = resolveFromRoot('build/native-check');

export function resolveFromRoot(...segments) {
  return path.resolve(ROOT_DIRECTORY, ...segments);
}

export function readText(...segments) {
  return readFileSync(resolveFromRoot(...segments), 'utf8');
}

export function readJson(...segments) {
  return JSON.parse(readText(...segments));
}

/** Returns the command's stdout. Throws with its stderr if it exits with an error. */
export function runCommand(command, args, environment = {}) {
  return execFileSync(command, args, {
    cwd: ROOT_DIRECTORY,
    env: {...process.env, ...environment},
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

/** Lists the files that Git tracks, which leaves out Pods and build output. */
export function listTrackedFiles(...pathspecs) {
  return runCommand('git', ['ls-files', '--', ...pathspecs])
    .split('\n')
    .filter(Boolean);
}

/** Reads `key = value` from an .xcconfig or .properties file. */
export function readSetting(relativePath, key) {
  const entry = readText(relativePath)
    .split('\n')
    .map(line => line.split('=').map(part => part.trim()))
    .find(([name]) => name === key);
  if (!entry) {
    throw new Error(`${relativePath} does not set ${key}`);
  }
  return entry[1];
}
