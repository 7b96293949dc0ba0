/** Called with the share done, from 0 to 1. Long work waits for it, which lets the screen draw. */
export type OnProgress = (share: number) => Promise<void> | void;
