import { CareError } from '../model';
import { Replica } from '../replica';
import { BackendError, type SyncTransport } from '../sync';
import { seededRandom, StandInBackend, type SeededRandom } from '../testing';
import { forbiddenWord } from './forbidden-words';
import { Ledger } from './ledger';
import { Network } from './network';
import { DiskFullError, Tab, type Phone } from './phone';
import { Scheduler } from './scheduler';

export const HOUSEHOLD_ID = 'home';

export const linkOf = ({ accountId }: Phone) => ({ server: 'simulated', accountId });

const MAX_CALLS = 3000;
const EXPECTED_REFUSALS = ['saveFailed', 'forbidden', 'householdGone'];

export class World {
  nowMs = Date.parse('2027-01-06T12:00:00Z');
  readonly random: SeededRandom;
  /** Apart from `random`, so that drawing one more id does not change a seed's events. */
  readonly newId: () => string;
  readonly scheduler = new Scheduler();
  readonly ledger = new Ledger();
  readonly network: Network;
  readonly backend: StandInBackend;
  readonly phones: Phone[] = [];
  readonly failures: string[] = [];
  /** How often each thing happened, to show that a run exercised it. */
  readonly counts: Record<string, number> = {};
  restore?: () => void;
  private calls = 0;

  constructor(
    seed: number,
    private readonly trace?: (line: string) => void,
  ) {
    this.random = seededRandom(seed);
    this.newId = seededRandom(-seed).newId;
    this.network = new Network(this.random, this.scheduler);
    this.backend = new StandInBackend({ now: this.now, newId: this.newId });
  }

  now = () => this.nowMs;

  note(what: string, details: unknown = '') {
    this.counts[what] = (this.counts[what] ?? 0) + 1;
    this.trace?.(`${new Date(this.nowMs).toISOString()} ${what} ${JSON.stringify(details)}`);
  }

  expect(holds: boolean, failure: () => string) {
    if (!holds) this.failures.push(failure());
  }

  /** Starts work without waiting for it. It may fail only in the ways that the app knows how to show. */
  start(work: Promise<unknown>) {
    this.scheduler.touch();
    work.catch((error: unknown) => {
      const isExpected =
        error instanceof BackendError ||
        error instanceof DiskFullError ||
        (error instanceof CareError && EXPECTED_REFUSALS.includes(error.code));
      this.expect(isExpected, () => `crashed: ${error instanceof Error ? error.stack : error}`);
    });
  }

  async openTab(phone: Phone) {
    const tab = new Tab(phone, this);
    phone.tabs.push(tab);
    tab.replica = await Replica.open(tab.device, HOUSEHOLD_ID);
    return tab.replica;
  }

  /** The real hub, with every answer checked against the ledger as it leaves. */
  serverFor(accountId: string): SyncTransport {
    const server = this.backend.transportFor(accountId);
    const { ledger } = this;
    const watched = async <Answer>(what: string, request: unknown, call: Promise<Answer>) => {
      if (++this.calls > MAX_CALLS) throw new Error('Syncing never ends');
      const answer = await call.catch((error: unknown) => {
        const code = error instanceof BackendError ? error.code : 'crash';
        if (code === 'access-ended') ledger.noteChangeOfRights(accountId);
        this.note(code, accountId);
        throw error;
      });
      this.note(what, { accountId, request, answer });
      if (what === 'create' && ledger.accountsWith('owner').length === 0)
        ledger.standing.roles[accountId] = 'owner';
      const leak = forbiddenWord(ledger.standing, accountId, this.nowMs, JSON.stringify(answer));
      this.expect(!leak, () => `leak: ${accountId} was sent ${leak}`);
      return answer;
    };
    return {
      createHousehold: (request) => watched('create', request, server.createHousehold(request)),
      pull: async (request) => {
        const page = await watched('pull', request, server.pull(request));
        if (!page.current) this.note('partial page');
        if (page.history.length > 0) this.note('history page');
        return page;
      },
      // The ledger's rights go back with a restore, so the owner's device must not bring them forward again.
      push: async ({ lastKnown: _, ...request }) => {
        const answer = await watched(request.resend ? 'resend' : 'push', request, server.push(request));
        const changes = request.operations.flatMap((operation) => operation.changes);
        if (!request.resend) ledger.noteArrival(accountId, changes);
        if (answer.results.some(({ refusal }) => refusal)) this.note('refusal');
        return answer;
      },
      upload: async (householdId, request) => {
        const answer = await watched('upload', request, server.upload(householdId, request));
        ledger.noteArrival(accountId, request.records);
        return answer;
      },
    };
  }
}
