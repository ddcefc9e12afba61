import {spawn} from 'node:child_process';
import {once} from 'node:events';

/** Runs the server at `scriptPath`, relative to the repository, on a free port. */
export async function spawnServer(scriptPath) {
  const child = spawn(process.execPath, [scriptPath], {
    env: {...process.env, HOST: '127.0.0.1', PORT: '0'},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const url = await new Promise((resolve, reject) => {
    child.stdout.once('data', line => resolve(/http\S+/.exec(line)[0]));
    child.once('exit', code =>
      reject(new Error(`${scriptPath} exited with code ${code}`)),
    );
  });
  return {
    url,
    async stop() {
      child.kill();
      await once(child, 'exit');
    },
  };
}
