import { mapValues } from 'es-toolkit';
import type { Values } from '../model';
import { MOMENTS_ALREADY_PAST } from '../sync/merge';
import { MAX_CLOCK_LEAD_MS, stampTime, type Stamp } from '../sync/stamp';

/** Nothing has happened in the future, so a fast clock's times are pulled back to their arrival. */
export function withoutFutureTimes(values: Values, nowMs: number): Values {
  const now = new Date(nowMs).toISOString();
  const isFuture = (value: unknown, field: string) =>
    MOMENTS_ALREADY_PAST.has(field) && typeof value === 'string' && value > now;
  if (!Object.entries(values).some(([field, value]) => isFuture(value, field))) return values;
  return mapValues(values, (value, field) => (isFuture(value, field) ? now : value));
}

export const isTooFarAhead = (stamp: Stamp, nowMs: number) => stampTime(stamp) > nowMs + MAX_CLOCK_LEAD_MS;
