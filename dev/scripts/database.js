import path from 'node:path';

import {readServerProgram} from './serverEnvironment.js';
import {STORES} from '../demo-stores/stores.js';

const DATABASE_SCRIPT_PATH = path.join(import.meta.dirname, 'database.py');
const SEED_SCRIPT_PATH = path.join(import.meta.dirname, 'seed_catalog.py');

/** Runs a command of database.py and resolves to its output. */
export function runDatabaseCommand(command, databaseUrl) {
  return readServerProgram(['python', DATABASE_SCRIPT_PATH, command], {
    DATABASE_URL: databaseUrl,
  });
}

export async function prepareDatabase(databaseUrl) {
  await runDatabaseCommand('create-if-missing', databaseUrl);
  await readServerProgram(['alembic', 'upgrade', 'head'], {
    DATABASE_URL: databaseUrl,
  });
}

export async function seedCatalog({databaseUrl, storesUrl}) {
  const stores = STORES.map(({slug, name, format, feedPath}) => ({
    slug,
    name,
    format,
    feedUrl: storesUrl + feedPath,
  }));
  console.log('Preparing the demo catalog…');
  await readServerProgram(
    ['python', SEED_SCRIPT_PATH, JSON.stringify(stores)],
    {DATABASE_URL: databaseUrl, ALLOW_PRIVATE_FEED_HOSTS: 'true'},
  );
}
