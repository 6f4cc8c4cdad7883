import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { refusalSchema } from '@/domain/accounts/account';

import { version } from '../../package.json';
import type { Access } from './access';

const WHO_MAY_CALL: Record<Access, string> = {
  anyone: 'Needs no token.',
  signedIn: 'For any signed-in account.',
  editor: 'For editors.',
  agent: 'For support agents.',
};

/** Describes each route registered after it, from the route's schemas and its declared access. */
export async function describeRoutes(api: FastifyInstance): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Meal Planner', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) => {
      const { access = 'anyone', subscription } = input.route.config ?? {};
      const needs = subscription && `Needs the ${subscription} subscription.`;
      const schema = {
        ...input.schema,
        // The WebSocket plugin hides its routes.
        hide: false,
        tags: [input.url.split('/')[2]],
        description: [input.schema?.description, WHO_MAY_CALL[access], needs].filter(Boolean).join(' '),
        security: access === 'anyone' ? [] : [{ token: [] }],
        response: { ...(input.schema?.response as object | undefined), default: refusalSchema },
      };
      return jsonSchemaTransform({ ...input, schema });
    },
  });
}
