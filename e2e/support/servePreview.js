import path from 'node:path';

import express from 'express';

import {PORTS} from './urls.js';
import {ROOT_DIRECTORY} from '../../dev/scripts/environment.js';

const root = path.join(ROOT_DIRECTORY, 'dev/preview/dist');

express()
  .use(express.static(root))
  .use((_request, response) => response.sendFile('index.html', {root}))
  .listen(PORTS.preview, 'localhost');
