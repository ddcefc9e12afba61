import Ajv from 'ajv/dist/2020';

import openApi from '../../server/openapi.json';
import {spawnServer} from '../demo-stores/testing/serverProcess.js';

const FEATURE_COLORS = {
  skinHex: '#C68E6A',
  hairHex: '#3B2A20',
  eyeHex: '#5C4A28',
};
const ajv = new Ajv({strict: false});

let server;

beforeAll(async () => {
  server = await spawnServer('dev/stub-api/server.js');
});

beforeEach(() => setMode('normal'));

afterAll(() => server.stop());

async function sendRequest(method, path, body) {
  const isJson = body && !(body instanceof FormData);
  const response = await fetch(server.url + path, {
    method,
    headers: isJson ? {'Content-Type': 'application/json'} : {},
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  return {
    status: response.status,
    headers: response.headers,
    body: text && JSON.parse(text),
  };
}

function setMode(mode, options) {
  return sendRequest('PUT', '/stub/mode', {mode, ...options});
}

function createPhotoForm() {
  const form = new FormData();
  form.append('photo', new Blob(['photo'], {type: 'image/jpeg'}), 'photo.jpg');
  return form;
}

async function fetchSection(query) {
  const {body} = await sendRequest('GET', `/products?colors=3366CC&${query}`);
  return body.sections[0];
}

function listSchemaErrors(method, path, {status, body}) {
  const {responses} = openApi.paths[path.split('?')[0]][method.toLowerCase()];
  if (!responses[status]) {
    return [`Status ${status} is not documented`];
  }
  const schema = responses[status].content?.['application/json'].schema ?? {
    const: '',
  };
  ajv.validate({...schema, components: openApi.components}, body);
  return ajv.errors ?? [];
}

describe('replies conform to openapi.json', () => {
  test.each(
    [
      ['normal', 'GET', '/health', 200],
      ['normal', 'GET', '/retailers', 200],
      ['normal', 'GET', '/categories', 200],
      ['normal', 'GET', '/products?colors=3366CC,%23cc9933', 200],
      ['normal', 'GET', '/products?colors=12345', 422],
      ['normal', 'POST', '/analysis', 200, createPhotoForm()],
      ['normal', 'POST', '/analysis', 422, {}],
      ...['spring', 'summer', 'autumn', 'winter'].map(season => [
        'normal',
        'POST',
        '/palettes',
        200,
        {...FEATURE_COLORS, season},
      ]),
      ['normal', 'POST', '/palettes', 422, {}],
      ['normal', 'POST', '/feedback', 204, {id: 'a-1', text: 'More teal'}],
      ['normal', 'POST', '/feedback', 422, {id: 'a-1', text: ' '}],
      ['empty', 'GET', '/products?colors=3366CC', 200],
      ['error', 'GET', '/products?colors=3366CC', 500],
      ['error', 'GET', '/categories', 500],
      ['no_face', 'POST', '/analysis', 422, createPhotoForm()],
      ['rate_limited', 'GET', '/products?colors=3366CC', 429],
      ['rate_limited', 'GET', '/retailers', 200],
    ].map(([mode, method, path, status, body]) => ({
      mode,
      method,
      path,
      status,
      body,
    })),
  )(
    '$method $path is $status in mode $mode',
    async ({mode, method, path, status, body}) => {
      await setMode(mode);

      const reply = await sendRequest(method, path, body);

      expect(reply.status).toBe(status);
      expect(listSchemaErrors(method, path, reply)).toEqual([]);
    },
  );
});

describe('GET /products', () => {
  test('returns a section per color in request order', async () => {
    const {body} = await sendRequest('GET', '/products?colors=cc9933,3366CC');

    expect(body.sections.map(section => section.colorHex)).toEqual([
      '#CC9933',
      '#3366CC',
    ]);
  });

  test('orders products by deltaE', async () => {
    const {products} = await fetchSection('limit=100');

    const deltas = products.map(product => product.deltaE);
    expect(deltas).toEqual([...deltas].sort((first, second) => first - second));
  });

  test('continues on the next page without a gap', async () => {
    const firstPage = await fetchSection('limit=10');
    const secondPage = await fetchSection(
      `limit=10&page=${firstPage.nextPage}`,
    );

    const {products} = await fetchSection('limit=20');
    expect([...firstPage.products, ...secondPage.products]).toEqual(products);
  });

  test('has no next page after the last match', async () => {
    const {nextPage} = await fetchSection('limit=100&categories=yarn');

    expect(nextPage).toBeNull();
  });

  test.each([
    ['retailers=northgate,hearthwell', 'retailer', ['Northgate', 'Hearthwell']],
    ['categories=yarn', 'category', ['yarn']],
    [
      'department=men&retailers=northgate,little-tern,hearthwell',
      'retailer',
      ['Northgate', 'Hearthwell'],
    ],
  ])('filters by %s', async (query, field, expectedValues) => {
    const {products} = await fetchSection(query);

    expect(new Set(products.map(product => product[field]))).toEqual(
      new Set(expectedValues),
    );
  });

  test.each([
    ['limit', '101'],
    ['page', '0'],
    ['department', 'pets'],
    ['categories', 'toys'],
  ])('names %s and its invalid value', async (parameter, value) => {
    const {body} = await sendRequest(
      'GET',
      `/products?colors=3366CC&${parameter}=${value}`,
    );

    expect(body.message).toMatch(new RegExp(`^${parameter}: .*"${value}"`));
  });

  test('links to images that the stub serves', async () => {
    const {products} = await fetchSection('limit=1');

    const response = await fetch(products[0].imageUrl);

    expect(response.headers.get('Content-Type')).toBe('image/jpeg');
  });
});

describe('modes', () => {
  test.each([
    ['timeout', {}],
    ['delay', {delayMs: 60_000}],
  ])('%s withholds the reply', async (mode, options) => {
    await setMode(mode, options);

    const request = fetch(`${server.url}/retailers`, {
      signal: AbortSignal.timeout(200),
    });

    await expect(request).rejects.toMatchObject({name: 'TimeoutError'});
  });

  test('delay replies after delayMs', async () => {
    await setMode('delay', {delayMs: 1});

    expect((await sendRequest('GET', '/retailers')).status).toBe(200);
  });

  test('empty returns no products', async () => {
    await setMode('empty');

    expect(await fetchSection('')).toMatchObject({
      products: [],
      nextPage: null,
    });
  });

  test.each(['no_face', 'multi_face'])('%s fails the analysis', async mode => {
    await setMode(mode);

    const {body} = await sendRequest('POST', '/analysis', createPhotoForm());

    expect(body.code).toBe(mode);
  });

  test('rate_limited exposes Retry-After to browsers', async () => {
    await setMode('rate_limited');

    const {headers} = await sendRequest('GET', '/products?colors=3366CC');

    expect(headers.get('Retry-After')).toBe('30');
    expect(headers.get('Access-Control-Expose-Headers')).toBe('Retry-After');
  });

  test('warnings are added to the analysis', async () => {
    await setMode('normal', {warnings: ['dim_light']});

    const {body} = await sendRequest('POST', '/analysis', createPhotoForm());

    expect(body.warnings).toEqual(['dim_light']);
  });

  test('an unknown mode is refused', async () => {
    expect((await setMode('slow')).status).toBe(422);
  });
});
