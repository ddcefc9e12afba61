import path from 'node:path';

import {
  DATABASE_URL,
  DEV_HOST,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from './environment.js';

const PORTS = {api: 8000, metro: 8081, preview: 8082, stores: 8100, web: 5173};

export const getDevUrl = port => `http://${DEV_HOST}:${port}`;

// Other devices can connect only when DEV_HOST asks for it.
const LISTEN_ADDRESS = DEV_HOST === 'localhost' ? '127.0.0.1' : '0.0.0.0';

const SERVER_ENV = {
  DATABASE_URL,
  PUBLIC_URL: getDevUrl(PORTS.web),
  ALLOW_PRIVATE_FEED_HOSTS: 'true',
};

const EXPO_ENV = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL || getDevUrl(PORTS.api),
  EXPO_PUBLIC_WEB_URL: process.env.EXPO_PUBLIC_WEB_URL || getDevUrl(PORTS.web),
  REACT_NATIVE_PACKAGER_HOSTNAME: DEV_HOST,
  BROWSER: 'none',
};

export const API = {
  name: 'API',
  port: PORTS.api,
  command: `.venv/bin/uvicorn huelark.main:app --host ${LISTEN_ADDRESS} --port ${PORTS.api} --reload --reload-dir src`,
  cwd: SERVER_DIRECTORY,
  env: SERVER_ENV,
};

export const WORKER = {
  name: 'Worker',
  command:
    '.venv/bin/celery --app huelark.worker worker --beat --concurrency 2',
  cwd: SERVER_DIRECTORY,
  env: SERVER_ENV,
};

export const DEMO_STORES = {
  name: 'Demo stores',
  port: PORTS.stores,
  command: 'node dev/demo-stores/server.js',
  env: {HOST: LISTEN_ADDRESS, PORT: PORTS.stores},
};

export const STUB_API = {
  name: 'Stub API',
  port: PORTS.api,
  command: 'node dev/stub-api/server.js',
  env: {HOST: LISTEN_ADDRESS, PORT: PORTS.api},
};

export const CLIENTS = [
  {
    name: 'Phone preview',
    port: PORTS.preview,
    command: `expo start --port ${PORTS.preview}`,
    cwd: path.join(ROOT_DIRECTORY, 'dev/preview'),
    env: EXPO_ENV,
  },
  {
    name: 'Web version',
    port: PORTS.web,
    command: `vite --host ${LISTEN_ADDRESS} --port ${PORTS.web} --strictPort`,
    cwd: path.join(ROOT_DIRECTORY, 'web'),
    env: {VITE_API_URL: getDevUrl(PORTS.api)},
  },
  {
    name: 'Metro',
    port: PORTS.metro,
    command: `expo start --port ${PORTS.metro}`,
    env: EXPO_ENV,
  },
];
