import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { ServerSettings } from '../services';
import { ApiError } from './api-error';

/** Expo puts a content hash in the name of each bundle and asset. */
const HASHED_FILE_NAME = /[.-][0-9a-f]{32}[.@]/;
const NON_PAGE_PATH = /^\/(_expo|assets|dev)\//;

function getCacheControl(filePath: string): string {
  return HASHED_FILE_NAME.test(path.basename(filePath))
    ? 'public, max-age=31536000, immutable'
    : 'no-cache';
}

/** Serves the web build, if there is one, and answers every request that matches no route. */
export async function registerWebApp(
  app: FastifyInstance,
  web: ServerSettings['web'],
): Promise<void> {
  if (web) {
    await app.register(fastifyStatic, {
      root: path.resolve(web.directory),
      preCompressed: true,
      extensions: ['html'],
      cacheControl: false,
      setHeaders: (reply, filePath) =>
        void reply.header('cache-control', getCacheControl(filePath)),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    // The app routes page loads itself. A missing script or API path must not receive HTML.
    const isPageLoad = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (web && isPageLoad && !NON_PAGE_PATH.test(request.url)) return reply.sendFile('index.html');
    throw new ApiError('not_found');
  });
}
