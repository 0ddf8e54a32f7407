import type { INestApplication } from '@nestjs/common';
import type { AddressInfo, Server } from 'node:net';
import { OperatorError } from '../common/run-command';
import type { Settings } from '../config/settings';

export function explainPortError(error: NodeJS.ErrnoException, setting: string, port: number): Error {
  if (error.code !== 'EADDRINUSE') return error;
  return new OperatorError(`Port ${port} is taken. Stop what is using it, or set ${setting} to a free port.`);
}

/** Gives the port, which the system chooses when PORT is 0. */
export async function listen(app: INestApplication<Server>, { HOST, PORT }: Settings): Promise<number> {
  await app.listen(PORT, HOST).catch((error: Error) => Promise.reject(explainPortError(error, 'PORT', PORT)));
  return (app.getHttpServer().address() as AddressInfo).port;
}
