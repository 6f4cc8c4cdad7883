import { z } from 'zod';

import { LARGEST_CATALOG_FILE_MB, importReportSchema } from '@/domain/catalog/catalogFile';
import { entrySchemas } from '@/domain/catalog/entries';

import type { Routes } from '../http/routes';
import type { RateLimit } from '../limits/rateLimits';
import { parseFileBytes } from './fileText';
import { exportCatalog, importCatalog } from './transfer';

const TRANSFERS: RateLimit = { name: 'catalog-transfers', most: 60, mostInDemo: 5000, perSeconds: 60 };

export const transferRoutes: Routes = async (api, { context: { db } }) => {
  // The file comes as it was saved, whatever type its sender gave it.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));

  api.post(
    '/catalog/import',
    {
      config: { access: 'editor', limit: TRANSFERS },
      bodyLimit: LARGEST_CATALOG_FILE_MB * 2 ** 20,
      schema: {
        summary: 'Import a catalog file, all or nothing',
        description: `The body is the JSON file itself, up to ${LARGEST_CATALOG_FILE_MB} MB.`,
        querystring: z.object({
          dry_run: z.stringbool().default(false).describe('Check and count, but store nothing'),
        }),
        response: { 200: importReportSchema },
      },
    },
    async ({ body, query }) =>
      importCatalog(db, parseFileBytes(Buffer.isBuffer(body) ? body : Buffer.alloc(0)), query.dry_run),
  );

  api.get(
    '/catalog/export',
    {
      config: { access: 'editor', limit: TRANSFERS },
      schema: {
        summary: 'The whole catalog, as a file to import',
        response: {
          200: z.object({
            recipes: z.array(entrySchemas.recipes),
            exercises: z.array(entrySchemas.exercises),
            challenges: z.array(entrySchemas.challenges),
          }),
        },
      },
    },
    () => exportCatalog(db),
  );
};
