import type { Thread, ThreadSummary } from './thread';

/**
 * Joins what the phone holds with news from the server, which may come late, twice or out of order. Messages are
 * kept only as an unbroken run from the first, so an answer is never shown without its question.
 */
export function mergeThread(held: Thread | undefined, news: ThreadSummary & Partial<Thread>): Thread {
  const messages = [...(held?.messages ?? [])];
  for (const message of news.messages ?? []) if (message.seq === messages.length + 1) messages.push(message);
  const newest = held && held.version >= news.version ? held : news;
  if (newest === held && messages.length === held.messages.length) return held;
  return { ...newest, messages };
}

export function lacksMessages(thread: Thread): boolean {
  return thread.messages.length < thread.last_seq;
}

export function newestFirst<Summary extends ThreadSummary>(threads: readonly Summary[]): Summary[] {
  return [...threads].sort((a, b) => b.updated_at - a.updated_at);
}

/** The threads to store for reading offline: the newest in full, then only summaries, within a size in characters. */
export function fitForStorage(threads: readonly Thread[], room: number): Thread[] {
  const kept: Thread[] = [];
  let left = room;
  for (const thread of newestFirst(threads)) {
    const copy = [thread, { ...thread, messages: [] }].find((choice) => JSON.stringify(choice).length <= left);
    if (!copy) break;
    kept.push(copy);
    left -= JSON.stringify(copy).length;
  }
  return kept;
}
