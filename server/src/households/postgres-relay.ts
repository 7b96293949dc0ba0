import { randomUUID } from 'node:crypto';
import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import pg from 'pg';
import type { Database } from '../database/open-database';
import { seconds } from '../durations';
import type { WakeUps } from './wake-ups';

const CHANNEL = 'household_changed';
const RECONNECT_DELAY = seconds(1);

/** Carries wake-ups between the processes that share one PostgreSQL. A lost one only delays a pull until its timeout. */
export async function startPostgresRelay(
  db: Database,
  connectionString: string,
  wakeUps: WakeUps,
  log: FastifyBaseLogger,
) {
  const ownId = randomUUID();
  const warn = (err: unknown) => log.warn({ err }, 'Changes are not reaching other server processes at once');
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function listen() {
    client = new pg.Client({ connectionString, keepAlive: true, connectionTimeoutMillis: seconds(10) });
    client.on('error', warn);
    client.on('notification', ({ payload = '' }) => {
      const [senderId, householdId = ''] = payload.split(' ');
      if (senderId !== ownId) wakeUps.wake(householdId);
    });
    client.on('end', () => {
      if (!stopped) retry = setTimeout(() => listen().catch(warn), RECONNECT_DELAY);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    // Anything may have changed while nobody was listening.
    wakeUps.wakeAll();
  }

  await listen().catch(warn);
  return {
    announce(householdId: string) {
      sql`select pg_notify(${CHANNEL}, ${`${ownId} ${householdId}`})`.execute(db).catch(warn);
    },
    async stop() {
      stopped = true;
      clearTimeout(retry);
      await client.end();
    },
  };
}
