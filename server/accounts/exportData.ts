import { Readable } from 'node:stream';

import { and, eq, inArray, isNotNull } from 'drizzle-orm';

import type { StoreContext } from '../context';
import type { Database } from '../db/connection';
import { mediaUrl } from '../media/addresses';
import { media } from '../media/tables';
import { readEntitlement } from '../subscriptions/entitlements';
import { supportMessages, supportThreads } from '../support/tables';
import { memberRows } from '../sync/tables';
import { users } from './tables';
import { accountColumns } from './users';

const EXPORT_FORMAT = 1;

async function readRowsByKind(db: Database, userId: string): Promise<Record<string, object[]>> {
  const { kind, id, date, data, updated_at } = memberRows;
  const rows = await db
    .select({ kind, id, data, updated_at })
    .from(memberRows)
    .where(and(eq(memberRows.user_id, userId), isNotNull(data)))
    .orderBy(kind, date, id);
  const byKind: Record<string, object[]> = {};
  for (const row of rows) (byKind[row.kind] ??= []).push({ id: row.id, ...row.data, updated_at: row.updated_at });
  return byKind;
}

async function readThreads(db: Database, userId: string): Promise<object[]> {
  const { id, status, urgent, app_version, updated_at } = supportThreads;
  const { thread_id, sender, text, attachment_url, at } = supportMessages;
  const owned = eq(supportThreads.member_id, userId);
  const threads = await db
    .select({ id, status, urgent, app_version })
    .from(supportThreads)
    .where(owned)
    .orderBy(updated_at);
  const messages = await db
    .select({ thread_id, message: { sender, text, attachment_url, at } })
    .from(supportMessages)
    .where(inArray(thread_id, db.select({ id }).from(supportThreads).where(owned)))
    .orderBy(supportMessages.seq);
  return threads.map((thread) => ({
    ...thread,
    messages: messages.filter((row) => row.thread_id === thread.id).map((row) => row.message),
  }));
}

/** Everything stored about one account, as a JSON file. Photos are read one at a time, as the file goes out. */
export async function exportAccount({ db, now }: StoreContext, userId: string): Promise<Readable> {
  const [account] = await db
    .select({ ...accountColumns, created_at: users.created_at })
    .from(users)
    .where(eq(users.id, userId));
  const sections = {
    format: EXPORT_FORMAT,
    exported_at: new Date(now()),
    account,
    subscriptions: await readEntitlement(db, userId),
    rows: await readRowsByKind(db, userId),
    support_threads: await readThreads(db, userId),
  };
  const photos = await db
    .select({ id: media.id })
    .from(media)
    .where(eq(media.member_id, userId))
    .orderBy(media.created_at);

  async function* parts(): AsyncGenerator<string> {
    yield `${JSON.stringify(sections, null, 2).slice(0, -2)},\n  "photos": [`;
    for (const [place, { id }] of photos.entries()) {
      const [{ content_type, bytes }] = await db.select().from(media).where(eq(media.id, id));
      const photo = { url: mediaUrl(id), content_type, base64: bytes.toString('base64') };
      yield `${place > 0 ? ',' : ''}\n    ${JSON.stringify(photo)}`;
    }
    yield '\n  ]\n}\n';
  }
  return Readable.from(parts(), { objectMode: false });
}
