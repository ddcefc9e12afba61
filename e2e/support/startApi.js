import {API_URL, PORTS, STORES_URL} from './urls.js';
import {
  prepareDatabase,
  runDatabaseCommand,
  seedCatalog,
} from '../../dev/scripts/database.js';
import {getDatabaseUrl} from '../../dev/scripts/environment.js';
import {runScript} from '../../dev/scripts/runScript.js';
import {runServerProgram} from '../../dev/scripts/serverEnvironment.js';

await runScript(async () => {
  const databaseUrl = getDatabaseUrl('huelark_e2e');
  await runDatabaseCommand('drop-if-present', databaseUrl);
  await prepareDatabase(databaseUrl);
  await seedCatalog({databaseUrl, storesUrl: STORES_URL});

  process.exitCode = runServerProgram(
    [
      'uvicorn',
      'huelark.main:app',
      `--port=${PORTS.api}`,
      '--log-level=warning',
    ],
    {
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: API_URL,
      ALLOW_PRIVATE_FEED_HOSTS: 'true',
      // Every test sends its requests from one address.
      RATE_LIMIT_ENABLED: 'false',
    },
  );
});
