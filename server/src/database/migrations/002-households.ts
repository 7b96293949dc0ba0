import { type Kysely, sql } from 'kysely';

export async function up({ schema }: Kysely<unknown>) {
  const createHouseholdTable = (name: string) =>
    schema
      .createTable(name)
      .addColumn('household_id', 'text', (column) => column.notNull().references('households.id'));

  await schema
    .createTable('households')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('head', 'text')
    .execute();

  await createHouseholdTable('household_accounts')
    .addColumn('account_id', 'text', (column) => column.notNull().references('accounts.id'))
    .addPrimaryKeyConstraint('household_accounts_key', ['account_id', 'household_id'])
    .execute();

  await createHouseholdTable('records')
    .addColumn('key', 'text', (column) => column.notNull())
    .addColumn('seq', 'bigint', (column) => column.notNull())
    .addColumn('month', 'text')
    .addColumn('series', 'text')
    .addColumn('at', 'text')
    .addColumn('record', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('records_key', ['household_id', 'key'])
    .execute();
  // Both indexes hold `month`, so that old history is skipped without being read.
  await schema
    .createIndex('records_by_seq')
    .on('records')
    .columns(['household_id', 'seq', 'month'])
    .execute();
  await schema
    .createIndex('records_by_series')
    .on('records')
    .columns(['household_id', 'series', 'at', 'month', 'seq'])
    .where(sql.ref('series'), 'is not', null)
    .execute();

  await createHouseholdTable('receipts')
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('stamp', 'text', (column) => column.notNull())
    .addColumn('refusal', 'text')
    .addPrimaryKeyConstraint('receipts_key', ['household_id', 'id'])
    .execute();

  await createHouseholdTable('media')
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('size', 'integer', (column) => column.notNull())
    .addColumn('content', 'bytea', (column) => column.notNull())
    .addPrimaryKeyConstraint('media_key', ['household_id', 'id'])
    .execute();
}
