import { spawnSync } from 'node:child_process';
import { onTestFinished } from 'vitest';
import type { DatabaseLocation } from '../database/open-database';
import { CLI_FROM_SOURCE, startProcess } from './server-process';

const environmentFor = ({ databaseUrl = '' }: DatabaseLocation) => ({
  ...process.env,
  DATABASE_URL: databaseUrl,
});

/** Runs `household-care …` to its end. */
export const runCommand = (location: DatabaseLocation, ...args: string[]) =>
  spawnSync(process.execPath, [...CLI_FROM_SOURCE, ...args, '--data', location.dataDir], {
    env: environmentFor(location),
    encoding: 'utf8',
    timeout: 60_000,
  });

export async function serveByCommand(location: DatabaseLocation, nodeOptions: string[] = []) {
  const args = [...nodeOptions, ...CLI_FROM_SOURCE, '--port', '0', '--data', location.dataDir];
  const server = await startProcess(process.execPath, args, { env: environmentFor(location) });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}
