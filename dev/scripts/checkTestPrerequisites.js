import {findChromium} from './chromium.js';
import {runDatabaseCommand} from './database.js';
import {getDatabaseUrl} from './environment.js';
import {checkRedis} from './ports.js';
import {runScript} from './runScript.js';
import {checkServerPackages} from './serverEnvironment.js';

await runScript(async () => {
  checkServerPackages();
  findChromium();
  await checkRedis(process.env.REDIS_URL || 'redis://localhost:6379');
  await runDatabaseCommand('check-connection', getDatabaseUrl('postgres'));
});
