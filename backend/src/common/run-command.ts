/** A failure that the operator can put right. It is printed with no stack. */
export class OperatorError extends Error {}

export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  });
}

/** Runs `stop` once, though Ctrl-C under npm delivers its signal twice. */
export function stopOnSignal(stop: () => Promise<void>): void {
  const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  runCommand(() => signalled.then(stop));
}
