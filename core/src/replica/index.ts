export * from './households-on-device';
export type { KeyValueStore } from './key-value-store';
export type { DeviceServices } from './local-copy';
export type { RefusedOperation } from './operation-folder';
export * from './replica';
export { STORAGE_FORMAT, type AccountLink, type Closure } from './replica-state';
