import { randomUUID } from 'node:crypto';

import { and, eq, gt, sql } from 'drizzle-orm';
import type { WebSocket } from 'ws';

import type { Account } from '@/domain/accounts/account';
import { CLOSE_SIGNED_OUT, HEARTBEAT_MS, type ServerFrame } from '@/domain/support/liveFrames';
import type { Availability } from '@/domain/support/thread';

import { hashSecret, SESSIONS_ENDED } from '../accounts/sessions';
import { sessions, users } from '../accounts/tables';
import type { ServerContext } from '../context';
import { endPresence, forgetExpiredPresence, notePresence, PRESENCE_CHANGED, readViewers } from './presence';
import { readMessages, readThread, sideOf, THREAD_CHANGED, type ThreadChange, threadFor } from './threads';

const MOST_SOCKETS_AN_ACCOUNT = 20;
const MOST_UNSENT_BYTES = 2 ** 20;
const MOST_MISSED_PINGS = 2;
const CLOSE_TRY_LATER = 1013;

export interface Listener {
  id: string;
  socket: WebSocket;
  account: Account;
  tokenHash: string;
  missedPings: number;
  viewing: string | null;
  /** The listener's writes to the presence table, in order. */
  writes: Promise<void>;
}

/** The signed-in sockets on this copy of the server. */
export interface LiveHub {
  admit: (socket: WebSocket, account: Account, token: string) => Listener | undefined;
  noteViewing: (listener: Listener, threadId: string | null) => void;
  /** Resolves when every agent who was here is recorded as gone. */
  close: () => Promise<void>;
}

function send(listeners: Iterable<Listener>, frame: ServerFrame): void {
  const text = JSON.stringify(frame);
  for (const { socket } of listeners) {
    // A phone that has stopped reading catches up when it connects again.
    if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
    else socket.send(text);
  }
}

export function createLiveHub(context: ServerContext, readAvailability: () => Promise<Availability>): LiveHub {
  const { db, live, log } = context;
  const byAccount = new Map<string, Set<Listener>>();
  const agents = new Set<Listener>();
  const unfinishedWrites = new Set<Promise<void>>();
  const everyone = (): Listener[] => [...byAccount.values()].flatMap((listeners) => [...listeners]);
  let toldAvailability = '';
  let presenceNews = Promise.resolve();

  function write(agent: Listener, work: () => Promise<void>): void {
    const done: Promise<void> = agent.writes
      .then(work)
      .catch((err: unknown) => log.warn({ err }, "An agent's presence was not recorded"))
      .finally(() => unfinishedWrites.delete(done));
    unfinishedWrites.add((agent.writes = done));
  }

  function noteViewing(listener: Listener, threadId: string | null): void {
    if (!agents.has(listener)) return;
    listener.viewing = threadId;
    write(listener, () =>
      notePresence(context, { socket_id: listener.id, agent_id: listener.account.id, thread_id: threadId }),
    );
  }

  function remove(listener: Listener): void {
    const siblings = byAccount.get(listener.account.id);
    if (siblings?.delete(listener) && siblings.size === 0) byAccount.delete(listener.account.id);
    if (agents.delete(listener)) write(listener, () => endPresence(context, listener.id));
  }

  async function dropSignedOut(listeners: Listener[]): Promise<void> {
    if (listeners.length === 0) return;
    const hashes = sql.param(listeners.map(({ tokenHash }) => tokenHash));
    const valid = await db
      .select({ hash: sessions.token_hash, role: users.role })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.user_id))
      .where(and(sql`${sessions.token_hash} = any(${hashes})`, gt(sessions.expires_at, new Date(context.now()))));
    const roles = new Map(valid.map(({ hash, role }) => [hash, role]));
    for (const listener of listeners) {
      if (roles.get(listener.tokenHash) === listener.account.role) continue;
      remove(listener);
      listener.socket.close(CLOSE_SIGNED_OUT);
    }
  }

  async function tellOfThread({ thread_id, member_id, after_seq }: ThreadChange): Promise<void> {
    if (agents.size === 0 && !byAccount.has(member_id)) return;
    const thread = await readThread(db, thread_id);
    if (!thread) return;
    const messages = thread.last_seq > after_seq ? await readMessages(db, thread_id, after_seq) : [];
    send(byAccount.get(member_id) ?? [], { type: 'thread', thread: threadFor('member', thread, messages) });
    send(agents, { type: 'thread', thread: threadFor('agent', thread, messages) });
  }

  async function sendPresence(): Promise<void> {
    if (byAccount.size === 0) return void (toldAvailability = '');
    if (agents.size > 0) send(agents, { type: 'viewers', viewers: await readViewers(context) });
    const availability = await readAvailability();
    if (JSON.stringify(availability) === toldAvailability) return;
    toldAvailability = JSON.stringify(availability);
    send(everyone(), { type: 'availability', availability });
  }

  /** One at a time, so that a slow reading never overtakes a later one. */
  function tellOfPresence(): Promise<void> {
    return (presenceNews = presenceNews.then(sendPresence, sendPresence));
  }

  async function heartbeat(): Promise<void> {
    for (const listener of everyone()) if (listener.missedPings++ >= MOST_MISSED_PINGS) listener.socket.terminate();
    send(everyone(), { type: 'ping' });
    await dropSignedOut(everyone());
    for (const agent of agents) noteViewing(agent, agent.viewing);
    await Promise.all(unfinishedWrites);
    await forgetExpiredPresence(context);
    await tellOfPresence();
  }

  live.subscribe(THREAD_CHANGED, tellOfThread);
  live.subscribe(PRESENCE_CHANGED, tellOfPresence);
  live.subscribe<{ user_id: string }>(SESSIONS_ENDED, ({ user_id }) =>
    dropSignedOut([...(byAccount.get(user_id) ?? [])]),
  );
  live.onResume(() => {
    send(everyone(), { type: 'ready' });
    return dropSignedOut(everyone());
  });
  context.jobs.repeat('support-heartbeat', HEARTBEAT_MS, heartbeat);

  return {
    noteViewing,
    admit(socket, account, token) {
      const siblings = byAccount.get(account.id) ?? new Set();
      if (siblings.size >= MOST_SOCKETS_AN_ACCOUNT) return void socket.close(CLOSE_TRY_LATER, 'Too many connections');
      const tokenHash = hashSecret(token);
      const listener: Listener = {
        id: randomUUID(),
        socket,
        account,
        tokenHash,
        missedPings: 0,
        viewing: null,
        writes: Promise.resolve(),
      };
      byAccount.set(account.id, siblings.add(listener));
      if (sideOf(account) === 'agent') agents.add(listener);
      socket.on('close', () => remove(listener));
      noteViewing(listener, null);
      send([listener], { type: 'ready' });
      return listener;
    },
    async close() {
      everyone().forEach(remove);
      await Promise.allSettled([...unfinishedWrites, presenceNews]);
    },
  };
}
