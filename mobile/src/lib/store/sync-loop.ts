const FIRST_RETRY_MS = 2000;
const LONGEST_WAIT_MS = 60_000;

/** Keeps one run going at a time. Once started, it also runs on a timer that backs off to a minute. */
export class SyncLoop {
  private running?: Promise<void>;
  private askedAgain = false;
  private failures = 0;
  private timer?: ReturnType<typeof setTimeout>;
  private started = false;

  /** `run` never throws, and says whether to try again soon. */
  constructor(private readonly run: () => Promise<{ retry: boolean }>) {}

  start(): void {
    this.started = true;
    this.nudge();
  }

  stop(): void {
    this.started = false;
    clearTimeout(this.timer);
  }

  nudge(): void {
    if (this.started) void this.runNow();
  }

  /** Ends after a run that began no earlier than this call. */
  runNow(): Promise<void> {
    this.askedAgain = true;
    return (this.running ??= this.drain());
  }

  private async drain(): Promise<void> {
    clearTimeout(this.timer);
    while (this.askedAgain) {
      this.askedAgain = false;
      this.failures = (await this.run()).retry ? this.failures + 1 : 0;
    }
    this.running = undefined;
    const backOffMs = this.failures > 0 ? FIRST_RETRY_MS * 2 ** (this.failures - 1) : Infinity;
    if (this.started) this.timer = setTimeout(() => this.nudge(), Math.min(backOffMs, LONGEST_WAIT_MS));
  }
}
