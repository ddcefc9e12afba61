import cors from 'cors';
import express from 'express';

import {createProducts} from './catalog/products.js';
import {startServer} from './listen.js';
import {createStoresRouter} from './router.js';

const app = express();
app.use(cors());
app.get('/health', (request, response) => response.json({status: 'ok'}));
app.use(createStoresRouter(createProducts()));

startServer(app, {name: 'Demo stores', defaultPort: 8100});
