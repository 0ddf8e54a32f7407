import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { explainPortError } from '@billetwise/backend';

export async function checkPortFree(setting: string, port: number): Promise<void> {
  const probe = createServer().listen(port);
  await once(probe, 'listening').catch((error: Error) => Promise.reject(explainPortError(error, setting, port)));
  await once(probe.close(), 'close');
}

/** The addresses at which a phone on the same network may reach this machine. */
export function networkAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}
