#!/usr/bin/env node
import { randomBytes } from 'node:crypto';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Command, Option } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { replacePassword } from './accounts/accounts';
import { parseFolder, parseHost, parsePort, parsePublicUrl } from './cli-arguments';
import { backUp, restore } from './database/backup';
import { openExistingDatabase } from './database/open-database';
import { evaluateModel } from './identify/evaluate-model';
import { installModel } from './identify/install-model';
import { startServer } from './index';
import { DEFAULT_PORT } from './options';

const { version } = manifest;

// The same from server/src in a checkout and from server/dist in the installed package.
const webRoot = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

const program = new Command('household-care')
  .description('Serves the Household Care backend and web app.')
  .version(version)
  .addOption(
    new Option('--port <number>', 'port to listen on').env('PORT').default(DEFAULT_PORT).argParser(parsePort),
  )
  .option('--host <address>', 'address to listen on; 0.0.0.0 admits other devices', parseHost, '127.0.0.1')
  .option('--data <folder>', 'where the SQLite database and the plant model are kept', parseFolder, 'data')
  .option(
    '--public-url <origin>',
    'the address that other devices use, which invite links carry',
    parsePublicUrl,
  )
  .option('--trust-proxy <addresses>', 'reverse proxies whose X-Forwarded headers are believed')
  .option('--invite-only', 'after the first account, only invited people may sign up')
  .showHelpAfterError('Run household-care --help for the commands and options.')
  .configureHelp({ showGlobalOptions: true })
  .addHelpText('afterAll', '\nSet DATABASE_URL to use PostgreSQL instead of SQLite.');

const location = () => ({ dataDir: resolve(program.opts().data), databaseUrl: process.env.DATABASE_URL });

program.action(async ({ port, host, publicUrl, trustProxy, inviteOnly }) => {
  const options = { port, host, publicUrl, trustProxy, inviteOnly };
  const server = await startServer({ ...location(), ...options, webRoot, log: process.stderr });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  console.log(`Household Care is running at ${server.url}`);
  if (server.publicUrl) console.log(`Other devices reach it at ${server.publicUrl}`);
});

program
  .command('backup <file>')
  .description('write all data to a new file; safe while the server runs')
  .action(async (file: string) => {
    await backUp(location(), resolve(file));
    console.log(`Backed up to ${resolve(file)}`);
  });

program
  .command('restore <file>')
  .description('load a backup')
  .option('--replace', 'discard the data that is there')
  .action(async (file: string, options: { replace?: boolean }) => {
    await restore(location(), resolve(file), options);
    console.log('Restored. Passwords, signed-in devices and access are as they were then.');
    console.log("Ask each household's owner to open the app, which repeats later removals.");
  });

program
  .command('reset-password <username>')
  .description('give an account a new password and recovery code, and sign its devices out')
  .action(async (username: string) => {
    const db = await openExistingDatabase(location());
    const password = randomBytes(10).toString('hex');
    const reset = await replacePassword({ db, now: Date.now }, { username, password }).finally(() =>
      db.destroy(),
    );
    if (!reset) throw new Error(`No account is named ${JSON.stringify(username)}.`);
    console.log(`Password: ${password}\nRecovery code: ${reset.recoveryCode}`);
    console.log('With the code, they can choose their own password under "Forgot your password?".');
  });

program
  .command('install-model')
  .description('install plant identification into the data folder; about 2 GB')
  .option('--from <folder>', 'use the model in this folder instead of downloading it')
  .action(({ from }: { from?: string }) => installModel(location().dataDir, from, console.log));

program
  .command('evaluate-model <folder>')
  .description('measure the installed model on photos kept in a folder for each species')
  .action((folder: string) => evaluateModel(location().dataDir, folder, console.log));

await program
  .parseAsync()
  .catch((error: NodeJS.ErrnoException) =>
    program.showHelpAfterError(false).error(`error: ${error.message || error.code}`),
  );
