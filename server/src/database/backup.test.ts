import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { newClient, uploadSampleHome } from '../testing/sample-home';
import { emptyLocation, ENGINES, serverAt, temporaryFolder, testServer } from '../testing/test-server';
import { backUp, restore } from './backup';
import { connectSqlite, openDatabase } from './open-database';
import { TABLE_NAMES } from './tables';

async function everyRow(db) {
  const tables = (await db.introspection.getTables()).map(({ name }) => name).sort();
  const rowsOf = async (table) =>
    (await db.selectFrom(table).selectAll().execute()).map((row) => JSON.stringify(row)).sort();
  return Object.fromEntries(await Promise.all(tables.map(async (table) => [table, await rowsOf(table)])));
}

async function backedUpServer(engine = 'SQLite') {
  const server = await testServer(engine);
  const owner = await newClient(server);
  await owner.invite(await uploadSampleHome(owner));
  const file = join(await temporaryFolder(), 'backup.sqlite');
  await backUp(server.location, file);
  return { server, file, rows: await everyRow(server.services.db) };
}

test.each(ENGINES.flatMap((from) => ENGINES.map((to) => [from, to])))(
  'a backup of %s restores whole into %s',
  async (from, to) => {
    const { file, rows } = await backedUpServer(from);
    expect(Object.keys(rows)).toEqual(TABLE_NAMES.toSorted());
    const target = await emptyLocation(to);
    await restore(target, file);
    expect(await everyRow((await serverAt(target)).services.db)).toEqual(rows);
  },
);

test('a backup is one private file, and never overwrites another or stands for a missing server', async () => {
  const { server, file } = await backedUpServer();
  expect((await stat(file)).mode & 0o077).toBe(0);
  await expect(backUp(server.location, file)).rejects.toThrow('already exists');
  await expect(backUp(await emptyLocation(), `${file}.2`)).rejects.toThrow('no Household Care data');
  expect(await readdir(join(file, '..'))).toEqual(['backup.sqlite']);
});

test('a restore that is unasked for, damaged, foreign or newer changes nothing', async () => {
  const { server, file, rows } = await backedUpServer();
  const bytes = await readFile(file);
  await expect(restore(server.location, file)).rejects.toThrow('--replace');

  const newer = connectSqlite(file);
  await sql`insert into kysely_migration values ('999-later', '2099-01-01T00:00:00.000Z')`.execute(newer);
  await newer.destroy();
  await expect(restore(server.location, file, { replace: true })).rejects.toThrow('newer release');

  for (const content of [bytes.subarray(0, bytes.length / 2), 'not a database', '']) {
    await writeFile(file, content);
    await expect(restore(server.location, file, { replace: true })).rejects.toThrow(
      'not a whole Household Care backup',
    );
  }
  expect(await everyRow(server.services.db)).toEqual(rows);
});

test('SQLite flushes every commit to disk, in a file that only its owner reads', async () => {
  const location = await emptyLocation();
  await (await openDatabase(location)).destroy();
  const { db } = (await serverAt(location)).services;
  expect((await sql`pragma synchronous`.execute(db)).rows).toEqual([{ synchronous: 2 }]);
  for (const name of await readdir(location.dataDir)) {
    expect((await stat(join(location.dataDir, name))).mode & 0o077, name).toBe(0);
  }
});
