import { resolve } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Expo puts a hash of the content in the name of every script, style and font. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/\\]+$/;

export async function serveWebApp(server: FastifyInstance, webDir: string): Promise<void> {
  await server.register(staticFiles, {
    root: resolve(webDir),
    wildcard: false,
    cacheControl: false,
    setHeaders: (reply, path) => {
      reply.header('Cache-Control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}
