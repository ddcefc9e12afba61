import {prepareDatabase, seedCatalog} from './database.js';
import {DATABASE_URL} from './environment.js';
import {checkRedis} from './ports.js';
import {API, CLIENTS, DEMO_STORES, getDevUrl, WORKER} from './processes.js';
import {runProcesses} from './runProcesses.js';
import {runScript} from './runScript.js';
import {checkServerPackages} from './serverEnvironment.js';

await runScript(async () => {
  const processes = [...CLIENTS, API, DEMO_STORES];
  checkServerPackages();
  if (process.env.REDIS_URL) {
    await checkRedis(process.env.REDIS_URL);
    processes.push(WORKER);
  }
  await prepareDatabase(DATABASE_URL);

  await runProcesses(processes, () =>
    seedCatalog({
      databaseUrl: DATABASE_URL,
      storesUrl: getDevUrl(DEMO_STORES.port),
    }),
  );
});
