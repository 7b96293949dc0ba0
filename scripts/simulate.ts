import { parseArgs } from 'node:util';
import { simulate } from '../core/src/simulation';

const { values } = parseArgs({
  options: {
    seeds: { type: 'string', default: '1000' },
    from: { type: 'string', default: '1' },
    replay: { type: 'string' },
    'keep-going': { type: 'boolean' },
  },
});
const first = Number(values.replay ?? values.from);
const seeds = values.replay ? 1 : Number(values.seeds);
if (!Number.isInteger(first) || !Number.isInteger(seeds) || seeds < 1) {
  console.error('Usage: npm run simulate -- [--seeds N] [--from SEED] [--keep-going] | --replay SEED');
  process.exit(2);
}

const totals: Record<string, number> = {};
let failed = 0;
let running = first;
// Node leaves quietly when nothing can ever wake it, and that is a failure too.
const reportDeadlock = () => console.log(`Seed ${running} deadlocked.`);
process.once('beforeExit', reportDeadlock);
for (let seed = first; seed < first + seeds; seed++) {
  running = seed;
  const { failures, counts } = await simulate(seed, values.replay ? console.log : undefined);
  for (const [what, count] of Object.entries(counts)) totals[what] = (totals[what] ?? 0) + count;
  if (failures.length === 0) continue;
  failed++;
  console.log(`Seed ${seed} failed. ${failures[0]}`);
  if (values['keep-going']) continue;
  console.log(`Replay it with: npm run simulate -- --replay ${seed}`);
  process.exit(1);
}
process.off('beforeExit', reportDeadlock);
console.log(
  Object.entries(totals)
    .sort()
    .map(([what, count]) => `${what}: ${count}`)
    .join(', '),
);
console.log(`${seeds - failed} of ${seeds} seeds passed.`);
process.exitCode = failed > 0 ? 1 : 0;
