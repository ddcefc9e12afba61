import cors from 'cors';
import express from 'express';

import {getAnalysis, getPalette} from './analysis.js';
import {ApiError, createValidationError, sendError} from './errors.js';
import {applyBehavior, parseBehavior} from './modes.js';
import {CATEGORIES, searchProducts} from './products.js';
import {createProducts} from '../demo-stores/catalog/products.js';
import {startServer} from '../demo-stores/listen.js';
import {createStoresRouter, getOrigin} from '../demo-stores/router.js';
import {STORES} from '../demo-stores/stores.js';

const MAX_FEEDBACK_LENGTH = 2000;

const products = createProducts();
const app = express();
app.locals.behavior = parseBehavior({mode: 'normal'});
app.use(cors({exposedHeaders: ['Retry-After']}), express.json());

// Routes above `applyBehavior` answer in every mode.
app.use(createStoresRouter(products));

app.get('/health', (request, response) => response.json({status: 'ok'}));

app.put('/stub/mode', (request, response) => {
  app.locals.behavior = parseBehavior(request.body);
  response.json(app.locals.behavior);
});

app.use(applyBehavior);

app.get('/products', (request, response) => {
  const catalog = response.locals.behavior.mode === 'empty' ? [] : products;
  response.json(searchProducts(catalog, request.query, getOrigin(request)));
});

app.get('/retailers', (request, response) => {
  const retailers = STORES.map(({slug, name}) => ({slug, name}));
  retailers.sort((first, second) => first.name.localeCompare(second.name));
  response.json({retailers});
});

app.get('/categories', (request, response) => {
  response.json({categories: CATEGORIES});
});

app.post('/analysis', (request, response) => {
  if (!request.get('Content-Type')?.startsWith('multipart/form-data')) {
    throw createValidationError(
      'Content-Type',
      request.get('Content-Type'),
      'multipart/form-data',
    );
  }
  response.json(getAnalysis(response.locals.behavior));
});

app.post('/palettes', (request, response) => {
  response.json(getPalette(request.body));
});

app.post('/feedback', (request, response) => {
  const {id, text} = request.body ?? {};
  if (typeof id !== 'string' || !/^[\w-]{1,64}$/.test(id)) {
    throw createValidationError('id', id, '1 to 64 of A-Z, a-z, 0-9, _ and -');
  }
  if (
    typeof text !== 'string' ||
    !text.trim() ||
    [...text].length > MAX_FEEDBACK_LENGTH
  ) {
    throw createValidationError(
      'text',
      text,
      `1 to ${MAX_FEEDBACK_LENGTH} characters`,
    );
  }
  response.status(204).end();
});

app.use(request => {
  throw new ApiError(
    404,
    'not_found',
    `No route for ${request.method} ${request.path}`,
  );
});
app.use(sendError);

startServer(app, {name: 'Stub API', defaultPort: 8000});
