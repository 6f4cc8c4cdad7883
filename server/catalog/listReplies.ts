import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { CatalogKind } from '@/domain/catalog/entries';

import type { Database } from '../db/connection';
import { type Audience, catalogEntries, catalogStamps } from './tables';

interface ListBody {
  plain: Buffer;
  gzipped: Buffer;
}

type ListHandler = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

const { content, version, released } = catalogEntries;
const LISTED = {
  members: { item: sql<string>`${released}::text`, shown: isNotNull(released) },
  staff: { item: sql<string>`json_build_object('entry', ${content}, 'version', ${version})::text`, shown: undefined },
};

/** The database writes the JSON, so the server never parses a list. */
async function readBody(db: Database, kind: CatalogKind, audience: Audience): Promise<ListBody> {
  const { item, shown } = LISTED[audience];
  const rows = await db
    .select({ item })
    .from(catalogEntries)
    .where(and(eq(catalogEntries.kind, kind), shown))
    .orderBy(catalogEntries.id);
  const plain = Buffer.from(`{"${kind}":[${rows.map((row) => row.item).join()}]}`);
  return { plain, gzipped: await promisify(gzip)(plain) };
}

/**
 * Serves one list. Each call reads the list's stamp from the database, which keeps every copy of the server current,
 * and the entries are read only when that has changed.
 */
export function listHandler(db: Database, kind: CatalogKind, audience: Audience): ListHandler {
  let kept: { stamp: string; body: Promise<ListBody> } | undefined;

  return async (request, reply) => {
    const [{ stamp } = { stamp: 'empty' }] = await db
      .select({ stamp: catalogStamps.stamp })
      .from(catalogStamps)
      .where(and(eq(catalogStamps.kind, kind), eq(catalogStamps.audience, audience)));
    const etag = `W/"${stamp}"`;
    if (request.headers['if-none-match']?.includes(stamp)) return reply.header('etag', etag).code(304).send();

    // The entries are read after the stamp, so they are never older than it says.
    if (kept?.stamp !== stamp) kept = { stamp, body: readBody(db, kind, audience) };
    const { plain, gzipped } = await kept.body.catch((error: unknown) => {
      kept = undefined;
      throw error;
    });
    reply.header('etag', etag).type('application/json; charset=utf-8');
    const takesGzip = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i.test(String(request.headers['accept-encoding']));
    return takesGzip ? reply.header('content-encoding', 'gzip').send(gzipped) : reply.send(plain);
  };
}
