import { keepFrom } from '@/domain/sync/retention';
import { SYNC_LIMITS, type SyncReply } from '@/domain/sync/syncProtocol';

import { pageOfChanges, toSyncRow } from './statements';
import type { RowContext, SeqRange } from './writes';

type Cursor = {
  epoch: string;
  seq: number;
  /** The counter when the device's first pull began. Old months are left out up to here, and never after. */
  firstPullEnd: number;
};

function parseCursor(text: string): Cursor | undefined {
  const parts = /^([\w-]+)\.(\d{1,15})\.(\d{1,15})$/.exec(text);
  return parts ? { epoch: parts[1], seq: Number(parts[2]), firstPullEnd: Number(parts[3]) } : undefined;
}

/** One page of the changes after a cursor, without those that the same call wrote. */
export async function pullRows(
  context: RowContext,
  userId: string,
  cursorText: string | null,
  own?: SeqRange,
): Promise<Omit<SyncReply, 'results'>> {
  const cursor = cursorText === null ? undefined : parseCursor(cursorText);
  const server_time = context.now();
  const keep_from = keepFrom(server_time);
  const [page] = await pageOfChanges(context.db).execute({
    user: userId,
    after: cursor?.seq ?? 0,
    ownFirst: own?.first ?? 0,
    ownLast: own?.last ?? 0,
    recentOnlyUpTo: cursor?.firstPullEnd ?? Number.MAX_SAFE_INTEGER,
    keepFrom: keep_from,
    limit: SYNC_LIMITS.rowsPerPage,
  });
  const head = page.head ?? 0;

  // A cursor past the counter means that the database went back in time, even if nobody changed the epoch.
  const known = cursor?.epoch === page.epoch && cursor.seq <= (own ? own.first - 1 : head);
  if (cursorText !== null && !known) return { ...(await pullRows(context, userId, null, own)), restarted: true };

  const more = page.rows.length === SYNC_LIMITS.rowsPerPage;
  const seq = more ? page.rows[page.rows.length - 1].seq : head;
  return {
    rows: page.rows.map(toSyncRow),
    cursor: [page.epoch, seq, cursor?.firstPullEnd ?? head].join('.'),
    more,
    restarted: false,
    server_time,
    keep_from,
  };
}
