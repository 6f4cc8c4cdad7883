import { z } from 'zod';

import { CATALOG_KINDS, KIND_NOUNS, entrySchemas, versionedSchema } from '@/domain/catalog/entries';
import { entryInputSchemas } from '@/domain/catalog/entryInput';
import { catalogIdSchema } from '@/domain/recipes/recipe';

import { Refused } from '../http/refusals';
import type { Routes } from '../http/routes';
import { archiveEntry, saveEntry } from './editing';
import { listHandler } from './listReplies';
import { transferRoutes } from './transferRoutes';

const paramsSchema = z.object({ id: catalogIdSchema });
const seenSchema = z.object({
  version: z.coerce.number().int().min(0).default(0).describe('The version that was edited, or 0 for a new entry'),
});

export const catalogRoutes: Routes = async (api, { context }) => {
  const { db } = context;

  for (const kind of CATALOG_KINDS) {
    const noun = KIND_NOUNS[kind];

    api.get(
      `/${kind}`,
      {
        config: { access: 'signedIn', subscription: kind === 'recipes' ? 'general' : 'workouts' },
        schema: {
          summary: `The published ${kind}`,
          description: 'Withdrawn ones come too, with `archived: true`. Send If-None-Match for a 304.',
          response: { 200: z.object({ [kind]: z.array(entrySchemas[kind]) }) },
        },
      },
      listHandler(db, kind, 'members'),
    );

    api.get(
      `/catalog/${kind}`,
      {
        config: { access: 'editor' },
        schema: {
          summary: `All ${kind}, with drafts and versions`,
          response: { 200: z.object({ [kind]: z.array(versionedSchema(kind)) }) },
        },
      },
      listHandler(db, kind, 'staff'),
    );

    api.put(
      `/catalog/${kind}/:id`,
      {
        config: { access: 'editor' },
        schema: {
          summary: `Create, edit, publish or unpublish one ${noun}`,
          params: paramsSchema,
          querystring: seenSchema,
          body: entryInputSchemas[kind],
          response: { 200: versionedSchema(kind) },
        },
      },
      async ({ params, query, body }) => {
        if (body.id !== params.id) throw new Refused(400, 'invalid', 'The id in the body must be the one in the path.');
        return saveEntry(db, kind, body, query.version);
      },
    );

    api.delete(
      `/catalog/${kind}/:id`,
      {
        config: { access: 'editor' },
        schema: { summary: `Archive one ${noun}`, params: paramsSchema, response: { 200: versionedSchema(kind) } },
      },
      ({ params }) => archiveEntry(db, kind, params.id),
    );
  }

  api.register(transferRoutes, { context });
};
