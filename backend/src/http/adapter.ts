import { LIMITS } from '@billetwise/core';
import compress from '@fastify/compress';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import type { FastifyInstance, FastifyReply } from 'fastify';
import helmet from 'helmet';
import { ApiError } from '../common/api-error';
import type { Log } from '../common/log';
import type { Settings } from '../config/settings';
import { bearerToken } from '../modules/auth/access';
import { acceptBodies } from './bodies';
import { sendRefusal } from './refusal.filter';
import { serveWebApp } from './web-app';

/** Long enough for a photo on a poor signal. */
const REQUEST_TIMEOUT_MS = 120_000;
const DRAIN_TIMEOUT_MS = 10_000;
const DRAIN_CHECK_MS = 50;
/** A smaller answer fits in TCP's first flight, so compressing it would save no round trip. */
const COMPRESS_FROM_BYTES = 14_000;
/** Node's own cap on a request's head, so that an id of any length reaches its route and gets that route's 404. */
const LONGEST_PATH = 16_384;

function secureHeaders(server: FastifyInstance): void {
  const pickedImages = ["'self'", 'blob:', 'data:'];
  const protectPage = helmet({
    contentSecurityPolicy: {
      // The proxy in front chooses the scheme.
      directives: { imgSrc: pickedImages, connectSrc: pickedImages, upgradeInsecureRequests: null },
    },
  });
  server.addHook('onRequest', (request, reply, done) => {
    reply.header('Cache-Control', 'no-store').header('X-Content-Type-Options', 'nosniff');
    // A browser sends no bearer token when it loads a page, and the other headers matter only there.
    if (bearerToken(request)) done();
    else protectPage(request.raw, reply.raw, () => done());
  });
}

/** Logs the route's pattern and never the URL, which holds whatever a client put there. */
function logRequests(server: FastifyInstance, log: Log): void {
  server.addHook('onResponse', ({ method, routeOptions, ip }, { statusCode, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime), ip }, 'request');
    done();
  });
}

/** Node closes only the connections that are idle when it stops listening. The rest would stay for their keep-alive. */
function drainOnClose(fastify: FastifyInstance): void {
  fastify.addHook('preClose', (done) => {
    const check = setInterval(() => fastify.server.closeIdleConnections(), DRAIN_CHECK_MS).unref();
    const deadline = setTimeout(() => fastify.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
    fastify.server.once('close', () => [check, deadline].forEach(clearTimeout));
    done();
  });
}

/** Fastify, because Express alone costs more per request than the queries do. */
export async function createHttpAdapter({ TRUST_PROXY, WEB_DIR }: Settings, log: Log): Promise<FastifyAdapter> {
  const adapter = new FastifyAdapter({
    bodyLimit: LIMITS.jsonBodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: TRUST_PROXY.length > 0 && TRUST_PROXY,
    return503OnClosing: false,
    skipMiddie: true,
    routerOptions: { maxParamLength: LONGEST_PATH, ignoreTrailingSlash: true },
    frameworkErrors: (_error: Error, _request: unknown, reply: FastifyReply) =>
      sendRefusal(reply, new ApiError('invalid_request', 'The URL is malformed.')),
  });
  const server = adapter.getInstance<FastifyInstance>();
  secureHeaders(server);
  logRequests(server, log);
  drainOnClose(server);
  await acceptBodies(server);
  await server.register(compress, { encodings: ['gzip'], threshold: COMPRESS_FROM_BYTES, globalDecompression: false });
  if (WEB_DIR) await serveWebApp(server, WEB_DIR);
  return adapter;
}
