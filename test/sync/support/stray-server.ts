import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** Something on the network that is not the API. It lasts for one test. */
export async function strayServer(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}` };
}

export const noSignal = () => strayServer((request) => request.socket.destroy());

/** Passes each request on to the API, and loses its reply. */
export const losingReplies = (apiUrl: string) =>
  strayServer(async (request) => {
    const { host, connection, ...headers } = request.headers as Record<string, string>;
    await fetch(apiUrl + request.url, { method: request.method, headers, body: (await text(request)) || undefined });
    request.socket.destroy();
  });
