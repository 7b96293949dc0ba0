import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdtemp, rename, rm } from 'node:fs/promises';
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

async function using<Result>(db: Database, work: (db: Database) => Promise<Result>) {
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

/** Safe while the server runs: it copies one consistent moment, and the file appears only once it is whole. */
export async function backUp(location: DatabaseLocation, file: string) {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose a new name.`);
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`);
  await inTemporaryFolder(dirname(file), async (partial) => {
    await using(await openExistingDatabase(location), async (live) => {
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

async function isWholeBackup(file: string) {
  try {
    return await using(connectSqlite(file), async (backup) => {
      await backup.selectFrom('accounts').select('id').limit(1).execute();
      const { rows } = await sql<{ integrity_check: string }>`pragma integrity_check`.execute(backup);
      return rows[0]?.integrity_check === 'ok';
    });
  } catch {
    return false;
  }
}

/** All or nothing. The backup itself is never written to: an older one is upgraded in a copy. */
export async function restore(location: DatabaseLocation, file: string, { replace = false } = {}) {
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  await inTemporaryFolder(tmpdir(), async (copy) => {
    await copyFile(file, copy);
    // A backup is often kept read-only, and its copy would be too.
    await chmod(copy, 0o600);
    if (!(await isWholeBackup(copy))) throw new Error(`${file} is not a whole Household Care backup.`);
    await using(connectSqlite(copy), async (backup) => {
      await migrate(backup);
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
