import compress from '@fastify/compress';
import websocket from '@fastify/websocket';
import fastify, { type FastifyInstance, type onRouteHookHandler } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { accountRoutes } from './accounts/routes';
import { signInRoutes } from './accounts/signInRoutes';
import { catalogRoutes } from './catalog/routes';
import type { ServerContext } from './context';
import { helpRoutes } from './help/routes';
import { forgetExpiredRows } from './housekeeping';
import { enforceAccess } from './http/access';
import { setBrowserRules } from './http/browserRules';
import { describeRoutes } from './http/openApi';
import { answerError } from './http/refusals';
import type { Routes } from './http/routes';
import { serverRoutes } from './http/serverRoutes';
import { mediaRoutes } from './media/routes';
import { nutritionRoutes } from './nutrition/routes';
import { subscriptionRoutes } from './subscriptions/routes';
import { supportRoutes } from './support/routes';
import { syncRoutes } from './sync/routes';
import { serveWebApp } from './web/webApp';

const SUBJECTS: Routes[] = [
  serverRoutes,
  signInRoutes,
  accountRoutes,
  subscriptionRoutes,
  syncRoutes,
  mediaRoutes,
  supportRoutes,
  catalogRoutes,
  nutritionRoutes,
  helpRoutes,
];

// A phone that lost its signal never answers a close, and must not hold up a shutdown.
const SOCKET_OPTIONS = { maxPayload: 16 * 1024, closeTimeout: 3000 };

export async function buildApp(context: ServerContext, onApiRoute?: onRouteHookHandler): Promise<FastifyInstance> {
  const { config } = context;
  const app = fastify({
    loggerInstance: context.log,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    // Long enough for a 10 MB photo on a weak signal.
    requestTimeout: 180_000,
    pluginTimeout: 120_000,
    frameworkErrors: answerError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);

  await setBrowserRules(app, config);
  await app.register(websocket, { options: SOCKET_OPTIONS });
  await describeRoutes(app);
  app.register(
    async (api) => {
      api.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
      await api.register(compress, { encodings: ['gzip'], threshold: 4096, globalDecompression: false });
      if (onApiRoute) api.addHook('onRoute', onApiRoute);
      enforceAccess(api, context);
      for (const routes of SUBJECTS) api.register(routes, { context });
    },
    { prefix: '/api' },
  );
  app.register((site) => serveWebApp(site, config.webDir));

  context.jobs.repeat('housekeeping', 10 * 60_000, () => forgetExpiredRows(context));
  return app;
}
