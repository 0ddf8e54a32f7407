import { setTimeout as sleep } from 'node:timers/promises';
import type { BeforeApplicationShutdown, OnApplicationBootstrap } from '@nestjs/common';
import type { Log } from './log';

/** Background work that repeats for the life of the process. A failed step is logged, and shutdown waits for the step in hand. */
export abstract class Routine implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private running?: Promise<void>;
  private stopping = false;
  private pause = new AbortController();

  constructor(
    private readonly name: string,
    private readonly pauseMs: number,
    protected readonly log: Log,
  ) {}

  protected abstract step(): Promise<void>;

  /** Ends the present pause, or skips the coming one. */
  protected hurry(): void {
    this.pause.abort();
  }

  onApplicationBootstrap(): void {
    this.running = this.run();
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.stopping = true;
    this.hurry();
    await this.running;
  }

  private async run(): Promise<void> {
    while (!this.stopping) {
      this.pause = new AbortController();
      await this.step().catch((error: unknown) => this.log.error({ err: error }, `${this.name} failed`));
      await sleep(this.pauseMs, undefined, { signal: this.pause.signal }).catch(() => undefined);
    }
  }
}
