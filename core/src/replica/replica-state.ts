import { CareError, type Access } from '../model';
import type { BackendCode, Stamp } from '../sync';
import type { KeyValueStore } from './key-value-store';

export const STORAGE_FORMAT = 2;

/** The account and server that a household syncs through. */
export interface AccountLink {
  server: string;
  accountId: string;
}

/** Why this device's copy was cleared, with the names that its unsent entries refer to. */
export interface Closure {
  code: BackendCode;
  namesById: Record<string, string>;
}

/** Everything about a replica but its records and outbox. It is written after the records that it speaks of. */
export interface ReplicaState {
  format: number;
  meId: string;
  access: Access;
  /** Null while the household is device-only. */
  link: AccountLink | null;
  /** What must be sent before normal syncing goes on. */
  owes: 'upload' | 'resend' | null;
  /** Counts the times that the records were replaced, and starts the name of their folder. */
  generation: number;
  /** The folder that holds the records; null until the first snapshot has arrived. */
  copy: string | null;
  /** The server's name for what that folder holds. A page with another scope replaces it. */
  scope: string | null;
  cursor: string | null;
  historyComplete: boolean;
  lastStamp: Stamp;
  /** The server's clock less this device's. */
  clockOffsetMs: number;
  syncedAt: string | null;
  closure: Closure | null;
}

const ROOT = 'household/';
const STATE = '/state';
/** On iOS, shrinking a value to this length or less is not atomic. */
const IOS_INLINE_LENGTH = 1024;

export const folderOf = (householdId: string) => `${ROOT}${householdId}/`;

export const storedHouseholdIds = (keys: readonly string[]) =>
  keys
    .filter((key) => key.startsWith(ROOT) && key.endsWith(STATE))
    .map((key) => key.slice(ROOT.length, -STATE.length));

export const stateKey = (householdId: string) => `${ROOT}${householdId}${STATE}`;

export const newState = (
  state: Pick<ReplicaState, 'meId' | 'access'> & Partial<ReplicaState>,
): ReplicaState => ({
  format: STORAGE_FORMAT,
  link: null,
  owes: null,
  generation: 0,
  copy: null,
  scope: null,
  cursor: null,
  historyComplete: false,
  lastStamp: '',
  clockOffsetMs: 0,
  syncedAt: null,
  closure: null,
  ...state,
});

export async function readState(storage: KeyValueStore, householdId: string): Promise<ReplicaState> {
  const [text] = await storage.getMany([stateKey(householdId)]);
  if (!text) throw new CareError('householdGone');
  const state = JSON.parse(text) as ReplicaState;
  if (state.format > STORAGE_FORMAT) throw new CareError('storageFromNewerApp');
  return state;
}

export const writeState = (storage: KeyValueStore, householdId: string, state: ReplicaState) =>
  storage.set(stateKey(householdId), JSON.stringify(state).padEnd(IOS_INLINE_LENGTH + 1));
