import { spawn, type SpawnOptionsWithoutStdio } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

/** Node's arguments that run the command from source, in one process. */
export const CLI_FROM_SOURCE = ['--import', 'tsx', fileURLToPath(new URL('../cli.ts', import.meta.url))];

/** Runs a server in a process of its own, and resolves once it listens. */
export async function startProcess(command: string, args: string[], options: SpawnOptionsWithoutStdio = {}) {
  const child = spawn(command, args, options);
  const exited = once(child, 'close');
  let log = '';
  child.stderr.on('data', (text) => (log = (log + text).slice(-10_000)));
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.once('data', (text) => resolve(String(/http\S+/.exec(String(text)))));
    exited.then(() => reject(new Error(`The server did not start: ${log}`)), reject);
  });
  return {
    url,
    pid: child.pid,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
