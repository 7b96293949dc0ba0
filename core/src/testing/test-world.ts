import { acceptInvite, createInvite } from '../hub';
import type { Command, NewValues } from '../model';
import { joinHousehold, Replica, startHousehold, type DeviceServices } from '../replica';
import type { SyncTransport } from '../sync';
import { MemoryStorage } from './memory-storage';
import { seededRandom } from './seeded';
import { StandInBackend } from './stand-in-backend';

const linkFor = (accountId: string) => ({ server: 'stand-in', accountId });

/** A real replica on memory storage. */
export class TestPhone {
  constructor(
    readonly device: DeviceServices & { storage: MemoryStorage; clockErrorMs: number },
    public replica: Replica,
    readonly accountId: string,
    readonly transport: SyncTransport,
  ) {}

  get view() {
    return this.replica.view;
  }

  get status() {
    return this.replica.snapshot.status;
  }

  run = (command: Command) => this.replica.run(command);

  /** Signs in first if the household is still device-only. */
  async sync() {
    if (!this.status.link) await this.replica.link(linkFor(this.accountId));
    await this.replica.sync(this.transport);
  }

  async restart() {
    await this.replica.retire();
    this.replica = await Replica.open(this.device, this.replica.householdId);
  }
}

/** Phones and a stand-in backend that share one clock. */
export class TestWorld {
  nowMs: number;
  readonly newId: () => string;
  readonly backend: StandInBackend;

  constructor(now = '2027-01-06T12:00:00Z', seed = 1) {
    this.nowMs = Date.parse(now);
    this.newId = seededRandom(seed).newId;
    this.backend = new StandInBackend({ now: () => this.nowMs, newId: this.newId });
  }

  get now() {
    return new Date(this.nowMs).toISOString();
  }

  setTime(instant: string) {
    this.nowMs = Date.parse(instant);
  }

  newDevice() {
    const device = {
      storage: new MemoryStorage(),
      clockErrorMs: 0,
      newId: this.newId,
      now: (): number => this.nowMs + device.clockErrorMs,
    };
    return device;
  }

  /** The owner's phone, device-only until its first `sync()`. */
  async startHousehold(details: Partial<NewValues<'household'> & { displayName: string }> = {}) {
    const device = this.newDevice();
    const defaults = { name: 'Sample home', displayName: 'Owner', timeZone: 'Europe/Berlin', country: 'DE' };
    const accountId = this.newId();
    const replica = await startHousehold(device, { ...defaults, ...details });
    return new TestPhone(device, replica, accountId, this.backend.transportFor(accountId));
  }

  /** A carer's phone, or with `awayPlanId` a sitter's. Both phones end up synced. */
  async invite(owner: TestPhone, displayName: string, awayPlanId?: string) {
    await owner.sync();
    const accountId = this.newId();
    const { token } = await createInvite(this.backend.hub, owner.accountId, owner.replica.householdId, {
      awayPlanId,
    });
    const joined = await acceptInvite(this.backend.hub, accountId, token, displayName);
    const phone = await this.signIn(accountId, joined);
    await owner.sync();
    return phone;
  }

  /** A new phone for someone who already belongs to the household. */
  async signIn(accountId: string, joined: { householdId: string; personId: string }) {
    const device = this.newDevice();
    const replica = await joinHousehold(device, joined, linkFor(accountId));
    const phone = new TestPhone(device, replica, accountId, this.backend.transportFor(accountId));
    await phone.sync();
    return phone;
  }
}
