import {execFile, spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';

import which from 'which';

import {SERVER_DIRECTORY} from './environment.js';
import {SetupError} from './runScript.js';

// server/poetry.toml puts the virtual environment here. Calling its programs directly saves
// the second that each `poetry run` takes.
const BIN_DIRECTORY = path.join(SERVER_DIRECTORY, '.venv/bin');

export function getServerProgram(name) {
  return path.join(BIN_DIRECTORY, name);
}

export function checkServerPackages() {
  if (existsSync(getServerProgram('huelark'))) {
    return;
  }
  throw new SetupError(
    which.sync('poetry', {nothrow: true})
      ? 'The server packages are missing. Run `poetry -C server install`.'
      : 'Poetry is missing. Install Poetry 2 (`pipx install poetry`), then run `poetry -C server install`.',
  );
}

/** Runs a program of the server's environment and resolves to its standard output. */
export async function readServerProgram([name, ...args], env = {}) {
  try {
    const {stdout} = await promisify(execFile)(getServerProgram(name), args, {
      cwd: SERVER_DIRECTORY,
      env: {...process.env, ...env},
    });
    return stdout;
  } catch (error) {
    throw new SetupError(error.stderr?.trim() || error.message);
  }
}

/** Runs a program of the server's environment in this terminal and returns its exit code. */
export function runServerProgram([name, ...args], env = {}) {
  const {status} = spawnSync(getServerProgram(name), args, {
    cwd: SERVER_DIRECTORY,
    env: {...process.env, ...env},
    stdio: 'inherit',
  });
  return status ?? 1;
}
