/** More promise turns than any code takes between two touches of a disk or the network. */
const QUIET_TURNS = 100;

/** Nothing in a simulation uses a timer, so promise order alone decides what happens and a seed replays exactly. */
export class Scheduler {
  private touches = 0;

  touch() {
    this.touches++;
  }

  /** Lets work in progress run a little, so that the next event lands in the middle of it. */
  async pass(turns: number) {
    for (let turn = 0; turn < turns; turn++) await undefined;
  }

  /** Runs until everything has finished or waits for the network. */
  async settle() {
    for (let seen = -1; seen !== this.touches; await this.pass(QUIET_TURNS)) seen = this.touches;
  }
}

/** What a crashed process gets for an answer. */
export const never = () => new Promise<never>(() => undefined);
