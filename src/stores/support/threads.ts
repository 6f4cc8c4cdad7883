import type { Thread, ThreadSummary } from '@/domain/support/thread';
import { lacksMessages, mergeThread } from '@/domain/support/threadCopies';
import { failureOf } from '@/services/api';
import { supportApi } from '@/services/supportApi';

import { watchAccount } from '../sendQueue';
import { heldThread, holdThreads, ownSide, useSupportStore } from './state';

/** So many of the newest threads are fetched in full, to be read offline. The others load when opened. */
const FETCHED_AHEAD = 5;

export function receiveThreads(news: readonly (ThreadSummary & Partial<Thread>)[]): void {
  const { threads } = useSupportStore.getState();
  const changed = news.map((item) => mergeThread(threads[item.id], item)).filter((item) => item !== threads[item.id]);
  if (changed.length > 0) holdThreads({ ...threads, ...Object.fromEntries(changed.map((item) => [item.id, item])) });
}

export function forgetThreads(ids: readonly string[]): void {
  const held = Object.entries(useSupportStore.getState().threads);
  if (ids.length > 0) holdThreads(Object.fromEntries(held.filter(([id]) => !ids.includes(id))));
}

/** Fetches what this device lacks of a thread. */
export async function fetchThread(id: string): Promise<void> {
  const sameUser = watchAccount();
  const before = heldThread(id);
  const thread = await supportApi.thread(id, before?.messages.length ?? 0);
  if (!sameUser()) return;
  if (before && thread.version < before.version) {
    // The server was restored from a backup, and will number the next messages anew.
    forgetThreads([id]);
    return fetchThread(id);
  }
  receiveThreads([thread]);
}

async function catchUpAsMember(sameUser: () => boolean): Promise<void> {
  const before = Object.values(useSupportStore.getState().threads);
  const { threads, next } = await supportApi.threads();
  if (!sameUser()) return;
  const undoneByRestore = ({ id, version }: Thread): boolean => {
    const listed = threads.find((thread) => thread.id === id);
    return listed ? listed.version < version : next === null;
  };
  forgetThreads(before.filter(undoneByRestore).map(({ id }) => id));
  receiveThreads(threads);
  useSupportStore.setState(({ olderThreads }) => ({ olderThreads: olderThreads === undefined ? next : olderThreads }));

  const { viewing, threads: held } = useSupportStore.getState();
  const ahead = threads.filter(({ unread }, index) => index < FETCHED_AHEAD || unread > 0).map(({ id }) => id);
  const wanted = Object.values(held).filter(
    (thread) => lacksMessages(thread) && [viewing, ...ahead].includes(thread.id),
  );
  await Promise.all(wanted.map(({ id }) => fetchThread(id)));
}

async function catchUpAsAgent(): Promise<void> {
  const { viewing, inboxRevision } = useSupportStore.getState();
  useSupportStore.setState({ inboxRevision: inboxRevision + 1 });
  if (viewing) await fetchThread(viewing);
}

/** Fetches whatever happened while the app was not listening. */
export async function catchUp(): Promise<void> {
  const sameUser = watchAccount();
  try {
    const [availability] = await Promise.all([
      supportApi.availability(),
      ownSide() === 'agent' ? catchUpAsAgent() : catchUpAsMember(sameUser),
    ]);
    if (sameUser()) useSupportStore.setState({ availability, failure: undefined });
  } catch (error) {
    if (sameUser()) useSupportStore.setState({ availability: undefined, failure: failureOf(error) });
  }
}

export async function fetchOlderThreads(): Promise<void> {
  const sameUser = watchAccount();
  const { threads, next } = await supportApi.threads(useSupportStore.getState().olderThreads ?? undefined);
  if (!sameUser()) return;
  receiveThreads(threads);
  useSupportStore.setState({ olderThreads: next });
}
