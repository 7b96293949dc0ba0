import { existsSync } from 'node:fs';
import { copyFile, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { sql, type Transaction } from 'kysely';
import { migrate } from './migrate';
import {
  connectSqlite,
  type Database,
  type DatabaseLocation,
  openDatabase,
  openExistingDatabase,
} from './open-database';
import { ROWS_PER_BATCH, TABLE_NAMES, type Tables } from './tables';

// A backup is a SQLite file whatever the server runs on, so it also moves data between the two engines.

async function copyTables(from: Transaction<Tables>, to: Transaction<Tables>) {
  for (const table of TABLE_NAMES) {
    const batchSize = ROWS_PER_BATCH[table];
    let batch: Tables[typeof table][] = [];
    const flush = async () => {
      if (batch.length > 0) await to.insertInto(table).values(batch).execute();
      batch = [];
    };
    for await (const row of from.selectFrom(table).selectAll().stream(batchSize)) {
      if (batch.push(row as Tables[typeof table]) === batchSize) await flush();
    }
    await flush();
  }
}

async function inTemporaryFolder(parent: string, work: (file: string) => Promise<void>) {
  const folder = await mkdtemp(join(parent, '.household-care-'));
  try {
    await work(join(folder, 'backup.sqlite'));
  } finally {
    await rm(folder, { recursive: true });
  }
}

async function using(db: Database, work: (db: Database) => Promise<void>) {
  try {
    await work(db);
  } finally {
    await db.destroy();
  }
}

/** Safe while the server runs: it copies one consistent moment, and the file appears only once it is whole. */
export async function backUp(location: DatabaseLocation, file: string) {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose a new name.`);
  await inTemporaryFolder(dirname(file), async (partial) => {
    await using(await openExistingDatabase(location), async (live) => {
      await writeFile(partial, '', { mode: 0o600 });
      await using(connectSqlite(partial), async (backup) => {
        await migrate(backup);
        const snapshot = live.transaction().setIsolationLevel('repeatable read');
        await snapshot.execute((from) => backup.transaction().execute((to) => copyTables(from, to)));
        await sql`pragma journal_mode = delete`.execute(backup);
      });
    });
    await rename(partial, file);
  });
}

async function checkBackup(backup: Database) {
  const { rows } = await sql<{ integrity_check: string }>`pragma integrity_check`.execute(backup);
  if (rows[0]?.integrity_check !== 'ok') throw new Error('It is damaged.');
  const tables = await backup.introspection.getTables();
  if (!tables.some(({ name }) => name === 'accounts')) throw new Error('It is not a Household Care backup.');
  await migrate(backup);
}

/** All or nothing. The backup itself is never written to: an older one is upgraded in a copy. */
export async function restore(location: DatabaseLocation, file: string, { replace = false } = {}) {
  await inTemporaryFolder(tmpdir(), async (copy) => {
    await copyFile(file, copy);
    await using(connectSqlite(copy), async (backup) => {
      await checkBackup(backup);
      await using(await openDatabase(location), (live) =>
        live.transaction().execute(async (to) => {
          if (!replace && (await to.selectFrom('accounts').select('id').limit(1).executeTakeFirst())) {
            throw new Error(
              'This server already holds accounts. Add --replace to discard them for the backup.',
            );
          }
          for (const table of TABLE_NAMES.toReversed()) await to.deleteFrom(table).execute();
          await backup.transaction().execute((from) => copyTables(from, to));
        }),
      );
    });
  });
}
