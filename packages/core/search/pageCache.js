// The first page of recent sections, each under its own storage key. It is disposable: a
// failed read is a miss and a failed write is skipped.

export const MAX_CACHED_PAGE_COUNT = 120;

const INDEX_KEY = 'huelark/cache/v1/index';

function getPageKey(sectionKey) {
  return `huelark/cache/v1/pages/${sectionKey}`;
}

async function readJson(storage, key) {
  try {
    return JSON.parse(await storage.getItem(key));
  } catch {
    return null;
  }
}

async function readIndex(storage) {
  const sectionKeys = await readJson(storage, INDEX_KEY);
  return Array.isArray(sectionKeys) ? sectionKeys : [];
}

function removePages(storage, sectionKeys) {
  return Promise.all(
    sectionKeys.map(sectionKey => storage.removeItem(getPageKey(sectionKey))),
  );
}

function isProduct(product) {
  return (
    ['id', 'title', 'imageUrl', 'productUrl'].every(
      field => typeof product?.[field] === 'string',
    ) &&
    /^[A-Z]{3}$/.test(product.currency) &&
    /^#[0-9A-F]{6}$/.test(product.colorHex) &&
    Number.isFinite(product.deltaE)
  );
}

/** Returns `{sectionKey, products, nextPage}` for each of `sectionKeys` that is cached. */
export async function readCachedPages(storage, sectionKeys) {
  const pages = await Promise.all(
    sectionKeys.map(sectionKey => readJson(storage, getPageKey(sectionKey))),
  );
  return pages.filter(
    page => Array.isArray(page?.products) && page.products.every(isProduct),
  );
}

/** Stores `pages` and evicts the oldest. Calls must not overlap, since each rewrites the index. */
export async function writeCachedPages(storage, pages) {
  const sectionKeys = [
    ...new Set([
      ...pages.map(page => page.sectionKey),
      ...(await readIndex(storage)),
    ]),
  ];
  try {
    await removePages(storage, sectionKeys.splice(MAX_CACHED_PAGE_COUNT));
    // The index goes first, so that an interrupted write leaves no page that it does not list.
    await storage.setItem(INDEX_KEY, JSON.stringify(sectionKeys));
    await Promise.all(
      pages.map(page =>
        storage.setItem(getPageKey(page.sectionKey), JSON.stringify(page)),
      ),
    );
  } catch {
    // The pages stay in memory, and the next successful search writes them again.
  }
}

export async function clearPageCache(storage) {
  await removePages(storage, await readIndex(storage));
  await storage.removeItem(INDEX_KEY);
}
