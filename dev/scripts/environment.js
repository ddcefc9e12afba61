import {existsSync} from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

const envFilePath = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(envFilePath)) {
  process.loadEnvFile(envFilePath);
}

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgresql://localhost/huelark';

/** The address at which a phone or an emulator reaches this computer. */
export const DEV_HOST = process.env.DEV_HOST || 'localhost';

/** Returns DATABASE_URL with another database on the same server. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}
