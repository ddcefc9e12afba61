import {once} from 'node:events';
import net from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';

import {SetupError} from './runScript.js';

const POLL_INTERVAL_MS = 200;
const STARTUP_TIMEOUT_MS = 120_000;

export async function isPortOpen(port, host = 'localhost') {
  const socket = net.connect({port, host});
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function checkPortIsFree({name, port}) {
  if (await isPortOpen(port)) {
    throw new SetupError(
      `Port ${port} (${name}) is in use. Stop the program that listens on it.`,
    );
  }
}

export async function waitForPort({name, port}, signal) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isPortOpen(port))) {
    if (Date.now() > deadline) {
      throw new SetupError(`${name} did not open port ${port}. See its log.`);
    }
    await sleep(POLL_INTERVAL_MS, undefined, {signal});
  }
}

export async function checkRedis(redisUrl) {
  const {hostname, port} = new URL(redisUrl);
  if (!(await isPortOpen(port || 6379, hostname))) {
    throw new SetupError(
      `Cannot reach Redis at ${hostname}:${port || 6379}. Start it, or correct REDIS_URL in .env.`,
    );
  }
}
