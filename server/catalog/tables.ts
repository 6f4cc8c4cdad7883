import { integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { CATALOG_KINDS, type CatalogEntry } from '@/domain/catalog/entries';

export const AUDIENCES = ['members', 'staff'] as const;
export type Audience = (typeof AUDIENCES)[number];

export const catalogEntries = pgTable(
  'catalog_entries',
  {
    kind: text('kind', { enum: CATALOG_KINDS }).notNull(),
    id: text('id').notNull(),
    /** Rises with each change, so that an editor cannot overwrite a change that they have not seen. */
    version: integer('version').notNull(),
    /** As staff last saved it. */
    content: jsonb('content').$type<CatalogEntry>().notNull(),
    /** As members get it: the last published content. Null until it is first published. */
    released: jsonb('released').$type<CatalogEntry>(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.id] })],
);

/** A list's ETag. It is random rather than counted, so that a restored backup never repeats one for other content. */
export const catalogStamps = pgTable(
  'catalog_stamps',
  {
    kind: text('kind', { enum: CATALOG_KINDS }).notNull(),
    audience: text('audience', { enum: AUDIENCES }).notNull(),
    stamp: uuid('stamp').notNull().defaultRandom(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.audience] })],
);
