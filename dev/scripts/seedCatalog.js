import {runDatabaseCommand} from './database.js';
import {readServerProgram} from './serverEnvironment.js';
import {STORES} from '../demo-stores/stores.js';

async function getImageUrlsBySlug(databaseUrl) {
  const output = await runDatabaseCommand('list-retailer-images', databaseUrl);
  return new Map(output.split('\n').map(line => line.split(' ')));
}

/**
 * Ingests the demo stores with the operator's own commands. It skips a store whose products
 * already point at `storesUrl`, so a store is ingested again only when DEV_HOST changes.
 */
export async function seedCatalog({databaseUrl, storesUrl}) {
  const imageUrlsBySlug = await getImageUrlsBySlug(databaseUrl);
  const env = {DATABASE_URL: databaseUrl, ALLOW_PRIVATE_FEED_HOSTS: 'true'};

  async function ingestStore({slug, name, format, feedPath}) {
    const command = imageUrlsBySlug.has(slug) ? 'update' : 'add';
    const options = [
      '--name',
      name,
      '--format',
      format,
      '--source',
      storesUrl + feedPath,
    ];
    await readServerProgram(
      ['huelark', 'retailers', command, slug, ...options],
      env,
    );
    await readServerProgram(
      ['huelark', 'catalog', 'sync', slug, '--inline'],
      env,
    );
  }

  const stores = STORES.filter(
    ({slug}) => !imageUrlsBySlug.get(slug)?.startsWith(`${storesUrl}/`),
  );
  if (stores.length > 0) {
    console.log(`Seeding ${stores.length} demo stores…`);
    await Promise.all(stores.map(ingestStore));
  }
}
