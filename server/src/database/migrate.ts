import { type Kysely, Migrator } from 'kysely';
import { migrations } from './migrations';
import type { Tables } from './tables';

export async function migrate(db: Kysely<Tables>) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error && error.message.includes('previously executed migration')) {
    throw new Error('This data was written by a newer release of Household Care. Upgrade to open it.');
  }
  if (error) throw error;
}
