import { and, desc, eq, gt, lte, sql } from 'drizzle-orm';

import type { Viewer } from '@/domain/support/inbox';
import { SILENCE_LIMIT_MS } from '@/domain/support/liveFrames';
import type { Availability } from '@/domain/support/thread';
import { RECENT_WAITS_MS, usualWaitMinutes, type Wait } from '@/domain/support/usualWait';

import { users } from '../accounts/tables';
import type { ServerContext } from '../context';
import { supportMessages, supportPresence, supportThreads } from './tables';

export const PRESENCE_CHANGED = 'support-presence';

const MOST_WAITS = 5000;
const USUAL_WAIT_KEPT_MS = 60_000;

export async function notePresence(
  { db, now, live }: ServerContext,
  presence: Omit<typeof supportPresence.$inferInsert, 'expires_at'>,
): Promise<void> {
  const row = { ...presence, expires_at: now() + SILENCE_LIMIT_MS };
  await db.insert(supportPresence).values(row).onConflictDoUpdate({ target: supportPresence.socket_id, set: row });
  await live.publish(PRESENCE_CHANGED, {});
}

export async function endPresence({ db, live }: ServerContext, socketId: string): Promise<void> {
  await db.delete(supportPresence).where(eq(supportPresence.socket_id, socketId));
  await live.publish(PRESENCE_CHANGED, {});
}

export async function forgetExpiredPresence({ db, now }: ServerContext): Promise<void> {
  await db.delete(supportPresence).where(lte(supportPresence.expires_at, now()));
}

export async function readViewers({ db, now }: ServerContext): Promise<Viewer[]> {
  const viewers = await db
    .selectDistinct({ thread_id: supportPresence.thread_id, email: users.email })
    .from(supportPresence)
    .innerJoin(users, eq(users.id, supportPresence.agent_id))
    .where(gt(supportPresence.expires_at, now()))
    .orderBy(users.email);
  return viewers.filter((viewer): viewer is Viewer => viewer.thread_id !== null);
}

function readRecentWaits({ db, now }: ServerContext): Promise<Wait[]> {
  const since = now() - RECENT_WAITS_MS;
  const { asked_at, at } = supportMessages;
  const { status, waiting_since } = supportThreads;
  const ended = db.select({ askedAt: asked_at, answeredAt: at }).from(supportMessages).where(gt(asked_at, since));
  const running = db
    .select({ askedAt: waiting_since, answeredAt: sql<number>`null` })
    .from(supportThreads)
    .where(and(sql`${status} = 'open'`, gt(waiting_since, since)));
  return ended.unionAll(running).orderBy(desc(asked_at)).limit(MOST_WAITS) as Promise<Wait[]>;
}

/** Gives a reader that works the usual wait out at most once a minute. */
export function availabilityReader(context: ServerContext): () => Promise<Availability> {
  const { db, now } = context;
  let usual: { minutes: Promise<number | null>; until: number } | undefined;

  function usualWait(): Promise<number | null> {
    if (!usual || usual.until <= now()) {
      const minutes = readRecentWaits(context).then((waits) => usualWaitMinutes(waits, now()));
      usual = { minutes, until: now() + USUAL_WAIT_KEPT_MS };
      minutes.catch(() => (usual = undefined));
    }
    return usual.minutes;
  }

  return async () => ({
    agent_online: (await db.$count(supportPresence, gt(supportPresence.expires_at, now()))) > 0,
    usual_wait_minutes: await usualWait(),
  });
}
