import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { delay } from 'es-toolkit';
import { createHousehold, pull, push, upload, type HubContext } from '../hub';
import { BackendError, type SyncTransport } from '../sync';
import { MemoryHubStore } from './memory-hub-store';

const overTheWire = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));

/** The backend in memory, on the same rules as the server. */
export class StandInBackend {
  offline = false;
  /** Milliseconds that each call takes. */
  slow = 0;
  refuse: 401 | 403 | null = null;

  readonly store = new MemoryHubStore();
  /** For the calls in `@household-care/core/hub`. */
  readonly hub: HubContext;

  constructor({ now, newId }: Pick<HubContext, 'now' | 'newId'>) {
    const digest = (text: string) => bytesToHex(sha256(utf8ToBytes(text)));
    this.hub = { store: this.store, now, newId, digest, onChange: () => undefined };
  }

  private async answer<Request, Response>(request: Request, call: (request: Request) => Promise<Response>) {
    if (this.slow) await delay(this.slow);
    if (this.offline) throw new BackendError('unreachable');
    if (this.refuse) throw new BackendError(this.refuse === 401 ? 'sign-in-required' : 'refused');
    return overTheWire(await call(overTheWire(request)));
  }

  transportFor(accountId: string): SyncTransport {
    const { hub } = this;
    return {
      push: (request) => this.answer(request, (sent) => push(hub, accountId, sent)),
      pull: (request) => this.answer(request, (sent) => pull(hub, accountId, sent)),
      createHousehold: (request) => this.answer(request, (sent) => createHousehold(hub, accountId, sent)),
      upload: (householdId, request) =>
        this.answer(request, (sent) => upload(hub, accountId, householdId, sent)),
    };
  }
}
