import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import { extname, join } from 'node:path';
import type { AnalysisKind } from '@billetwise/core';
import type { ImageReader, ImageReading } from '../modules/analysis/image-reader';

const READER_SCRIPT = join(__dirname, `reader-child${extname(__filename)}`);

interface ReaderOptions {
  script?: string;
  execArgv?: string[];
  /** Lets requests in the same server go first when the cores are busy. */
  givesWay?: boolean;
}

function startChild({ script = READER_SCRIPT, execArgv, givesWay }: ReaderOptions): ChildProcess {
  const child = fork(script, { execArgv, serialization: 'advanced' });
  if (givesWay && child.pid) setPriority(child.pid, Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  return child;
}

/**
 * Runs the reader in a child process, which starts with the first image and stays for the next.
 * Unlike a thread, a process can be stopped inside native code, and its crash or its memory is not the server's.
 */
export class ReaderProcess implements ImageReader {
  private child?: ChildProcess;

  constructor(private readonly options: ReaderOptions = {}) {}

  async read(image: Buffer, kind: AnalysisKind, signal: AbortSignal): Promise<ImageReading> {
    if (!this.child?.connected) this.child = startChild(this.options);
    const { child } = this;
    const settled = new AbortController();
    signal.addEventListener('abort', () => settled.abort(), { once: true });
    try {
      child.send({ image, kind });
      const [reading] = await Promise.race([
        once(child, 'message', settled),
        once(child, 'exit', settled).then(([code, killedBy]) =>
          Promise.reject(new Error(`The reader ended with ${killedBy ?? code}`)),
        ),
      ]);
      return reading as ImageReading;
    } catch (error) {
      this.close();
      throw error;
    } finally {
      settled.abort();
    }
  }

  close(): void {
    // An image that was still being handed over now fails to send, which is no news.
    this.child?.on('error', () => undefined).kill('SIGKILL');
    this.child = undefined;
  }
}
