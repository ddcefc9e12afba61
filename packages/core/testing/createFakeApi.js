import {createAnalysisResult, createProduct} from './factories.js';

export const RETAILERS = [
  {slug: 'northgate', name: 'Northgate'},
  {slug: 'lacquer-room', name: 'Lacquer Room'},
];

export const CATEGORIES = [
  {slug: 'clothing', name: 'Clothing'},
  {slug: 'nail_polish', name: 'Nail polish'},
];

export function createJsonResponse(body, {status = 200, headers} = {}) {
  return new Response(JSON.stringify(body), {status, headers});
}

function createSection(color, query, productCount) {
  const page = Number(query.page);
  const limit = Number(query.limit);
  const offset = (page - 1) * limit;
  const length = Math.max(0, Math.min(limit, productCount - offset));
  return {
    colorHex: `#${color}`,
    nextPage: offset + limit < productCount ? page + 1 : null,
    products: Array.from({length}, (_, index) =>
      createProduct({
        id: `${color}-${offset + index + 1}`,
        title: `Item ${offset + index + 1} in ${color}`,
        productUrl: `https://northgate.example/${color}/${offset + index + 1}`,
        colorHex: `#${color}`,
      }),
    ),
  };
}

/**
 * Returns an in-memory API. Pass its `fetch` and `uploadPhoto` to the store. A test replaces an
 * entry of `handlers` to change a reply, and reads what was sent with `getRequests`.
 */
export function createFakeApi({productCount = 60} = {}) {
  const requests = [];
  const handlers = {
    '/products': ({query}) =>
      createJsonResponse({
        sections: query.colors
          .split(',')
          .map(color => createSection(color, query, productCount)),
      }),
    '/retailers': () => createJsonResponse({retailers: RETAILERS}),
    '/categories': () => createJsonResponse({categories: CATEGORIES}),
    '/analysis': () => createJsonResponse(createAnalysisResult()),
    '/palettes': ({body}) => createJsonResponse(createAnalysisResult(body)),
    '/feedback': () => new Response(null, {status: 204}),
  };

  async function handleRequest(url, details) {
    if (!api.isReachable) {
      throw new TypeError('Network request failed');
    }
    const {pathname, searchParams} = new URL(url);
    const query = Object.fromEntries(searchParams);
    const request = {path: pathname, query, ...details};
    requests.push(request);
    return handlers[pathname](request);
  }

  const api = {
    handlers,
    isReachable: true,
    getRequests: path => requests.filter(request => request.path === path),

    async fetch(request) {
      const {url, method, headers, signal} = request;
      const body = method === 'POST' ? await request.json() : undefined;
      return handleRequest(url, {body, headers, signal});
    },

    async uploadPhoto({url, ...details}) {
      const response = await handleRequest(url, details);
      return {
        status: response.status,
        body: await response.text(),
        retryAfter: response.headers.get('Retry-After'),
      };
    },
  };
  return api;
}
