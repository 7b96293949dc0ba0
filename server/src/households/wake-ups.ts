/** Holds pulls until their household changes. */
export class WakeUps {
  private readonly waiting = new Map<string, Set<() => void>>();
  private closed = false;

  /** Watch before reading, or a change between the read and the wait would be missed. Always call `release`. */
  watch(householdId: string, timeoutMs: number) {
    const watchers = this.waiting.get(householdId) ?? new Set();
    this.waiting.set(householdId, watchers);
    let release = () => {};
    const released = new Promise<void>((resolve) => {
      const timer = setTimeout(() => release(), this.closed ? 0 : timeoutMs);
      release = () => {
        clearTimeout(timer);
        if (watchers.delete(release) && watchers.size === 0) this.waiting.delete(householdId);
        resolve();
      };
    });
    watchers.add(release);
    return { released, release };
  }

  wake(householdId: string) {
    this.waiting.get(householdId)?.forEach((release) => release());
  }

  wakeAll() {
    for (const householdId of this.waiting.keys()) this.wake(householdId);
  }

  close() {
    this.closed = true;
    this.wakeAll();
  }
}
