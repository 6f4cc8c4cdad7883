import staticFiles from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { notFound } from '../http/refusals';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

function asksForPage({ method, url }: FastifyRequest): boolean {
  const [pathname] = url.split('?');
  return (method === 'GET' || method === 'HEAD') && !/^\/(api|_expo|assets)(\/|$)|\.\w+$/.test(pathname);
}

/** Serves the built web app, whose router takes every address that is neither a file nor the API. */
export async function serveWebApp(app: FastifyInstance, folder: string | null): Promise<void> {
  app.addHook('onRequest', async (_request, reply) => void reply.header('vary', 'origin, accept-encoding'));
  if (folder)
    await app.register(staticFiles, {
      root: folder,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, file) => {
        response.setHeader(
          'cache-control',
          HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });

  const sendingPage = new WeakSet<FastifyRequest>();
  app.setNotFoundHandler((request, reply) => {
    if (!folder || !asksForPage(request) || sendingPage.has(request)) throw notFound('This address');
    // A missing index.html comes back to this handler.
    sendingPage.add(request);
    return reply.sendFile('index.html');
  });
}
