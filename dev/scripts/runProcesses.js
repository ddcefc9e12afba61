import concurrently from 'concurrently';

import {ROOT_DIRECTORY} from './environment.js';
import {checkPortIsFree, waitForPort} from './ports.js';
import {getDevUrl} from './processes.js';
import {SetupError} from './runScript.js';

function printUrls(servers) {
  const lines = servers.map(
    ({name, port}) => `  ${name.padEnd(16)}${getDevUrl(port)}`,
  );
  console.log(
    `\nHuelark is running. Ctrl-C stops it.\n\n${lines.join('\n')}\n`,
  );
}

/**
 * Runs `processes` until one exits or Ctrl-C is pressed, then stops the rest.
 * Once every port is open, it awaits `prepare` and prints the URLs.
 */
export async function runProcesses(processes, prepare = async () => {}) {
  const servers = processes.filter(({port}) => port);
  await Promise.all(servers.map(checkPortIsFree));

  const {commands, result} = concurrently(processes, {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['success', 'failure'],
    padPrefix: true,
    prefixColors: ['auto'],
  });
  const controller = new AbortController();
  const exitedCleanly = result
    .then(
      () => true,
      () => false,
    )
    .finally(() => controller.abort());

  try {
    await Promise.all(
      servers.map(server => waitForPort(server, controller.signal)),
    );
    await prepare();
    printUrls(servers);
  } catch (error) {
    if (!controller.signal.aborted) {
      commands.forEach(command => command.kill());
      await exitedCleanly;
      throw error;
    }
  }
  if (!(await exitedCleanly)) {
    throw new SetupError('A process exited with an error. See its log above.');
  }
}
