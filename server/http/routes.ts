import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { ServerContext } from '../context';

/** A subject's routes, which the app mounts under /api. */
export type Routes = FastifyPluginAsyncZod<{ context: ServerContext }>;
