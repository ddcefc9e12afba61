import path from 'node:path';

import {readServerProgram} from './serverEnvironment.js';

const SCRIPT_PATH = path.join(import.meta.dirname, 'database.py');

/** Runs a command of database.py and resolves to its output. */
export function runDatabaseCommand(command, databaseUrl) {
  return readServerProgram(['python', SCRIPT_PATH, command], {
    DATABASE_URL: databaseUrl,
  });
}

export async function prepareDatabase(databaseUrl) {
  await runDatabaseCommand('create-if-missing', databaseUrl);
  await readServerProgram(['alembic', 'upgrade', 'head'], {
    DATABASE_URL: databaseUrl,
  });
}
