import {fileURLToPath} from 'node:url';

import express from 'express';

import {ITEMS} from './catalog/items.js';
import {formatFeed} from './feed.js';
import {renderJpeg} from './images/render.js';
import {renderNotFoundPage} from './pages/notFoundPage.js';
import {renderProductPage} from './pages/productPage.js';
import {renderStorePage} from './pages/storePage.js';
import {findStore} from './stores.js';

const STYLESHEET_PATH = fileURLToPath(
  new URL('./pages/store.css', import.meta.url),
);

/** The origin by which the client reached this server, so that URLs also work from a phone. */
export function getOrigin(request) {
  return `${request.protocol}://${request.host}`;
}

/** Serves the feeds, images and pages of `products`. Other paths fall through. */
export function createStoresRouter(products) {
  const router = express.Router();

  router.get('/store.css', (request, response) => {
    response.sendFile(STYLESHEET_PATH, {dotfiles: 'allow'});
  });

  router.get('/images/:image/:hex.jpg', async (request, response, next) => {
    const {image, hex} = request.params;
    const isKnownImage = ITEMS.some(item => item.image === image);
    if (!isKnownImage || !/^[0-9A-F]{6}$/i.test(hex)) {
      return next();
    }
    const jpeg = await renderJpeg(image, `#${hex}`);
    response.set('Cache-Control', 'public, max-age=86400');
    response.type('jpeg').send(jpeg);
  });

  router.param('store', (request, response, next, slug) => {
    const store = findStore(slug);
    if (!store) {
      return next('route');
    }
    response.locals.store = store;
    response.locals.products = products.filter(
      product => product.store === store,
    );
    next();
  });

  router.get('/:store', (request, response) => {
    response.send(
      renderStorePage(response.locals.store, response.locals.products),
    );
  });

  router.get('/:store/feed.tsv', (request, response) => {
    const feed = formatFeed(response.locals.products, getOrigin(request));
    response.type('text/tab-separated-values').send(feed);
  });

  router.get('/:store/products/:id', (request, response) => {
    const {store, products: storeProducts} = response.locals;
    const product = storeProducts.find(({id}) => id === request.params.id);
    if (!product) {
      return response.status(404).send(renderNotFoundPage(store));
    }
    response.send(renderProductPage(product, storeProducts));
  });

  return router;
}
