import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export type MockGateway = Awaited<ReturnType<typeof startMockGateway>>;

/** An HTTP SMS gateway that keeps what it is sent, and answers as `answer` says. */
export async function startMockGateway() {
  const requests: { method?: string; query: URLSearchParams; headers: IncomingHttpHeaders; body: string }[] = [];
  const server = createServer(async (request, response) => {
    const { method, headers } = request;
    requests.push({ method, headers, query: new URL(request.url!, url).searchParams, body: await text(request) });
    if (gateway.answer !== 'hang') response.writeHead(gateway.answer, { Location: '/login' }).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const gateway = {
    url,
    requests,
    answer: 202 as number | 'hang',
    settings: { SMS_URL: `${url}/send?to={phone}&text={text}` },
    codeFor: async (phone: string) =>
      /\d{6}/.exec(requests.findLast(({ query }) => query.get('to') === phone)!.query.get('text')!)![0],
    close() {
      server.close().closeAllConnections();
    },
  };
  return gateway;
}
