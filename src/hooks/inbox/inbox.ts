import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { InboxList, InboxPage, MemberDetails } from '@/domain/support/inbox';
import { supportApi } from '@/services/supportApi';
import { useSupportStore } from '@/stores/support/state';
import { fetchThread } from '@/stores/support/threads';

import { useSession } from '../session';
import { type Fetched, useFetched } from './fetched';

const TYPING_PAUSE_MS = 300;
const REFRESH_AT_MOST_EVERY_MS = 500;

/** The inbox's revision, slowed down so that a busy hour doesn't reload the list for every message. */
function useInboxRevision(): number {
  const [revision, setRevision] = useState(0);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = useSupportStore.subscribe((state, before) => {
      if (timer || state.inboxRevision === before.inboxRevision) return;
      timer = setTimeout(() => {
        timer = undefined;
        setRevision((last) => last + 1);
      }, REFRESH_AT_MOST_EVERY_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, []);
  return revision;
}

function useSettledText(typed: string): string {
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return typed && settled;
}

async function fetchPages(list: InboxList, search: string, pages: number): Promise<InboxPage> {
  const query = { list, search: search || undefined };
  let all = await supportApi.inbox(query);
  for (let fetched = 1; fetched < pages && all.next; fetched++) {
    const page = await supportApi.inbox({ ...query, cursor: all.next });
    // A thread that moved between the two calls is on both pages.
    all = {
      ...page,
      threads: [...new Map([...all.threads, ...page.threads].map((thread) => [thread.id, thread])).values()],
    };
  }
  return all;
}

/** A list, or with `typedSearch` what matches in any list, kept current. */
export function useInbox(list: InboxList, typedSearch: string): Fetched<InboxPage> & { showMore: () => void } {
  const search = useSettledText(typedSearch.trim());
  const key = `${list} ${search}`;
  const [shown, setShown] = useState({ key, pages: 1 });
  const pages = shown.key === key ? shown.pages : 1;
  const fetched = useFetched(key, () => fetchPages(list, search, pages), `${useInboxRevision()} ${pages}`);
  return { ...fetched, showMore: () => setShown({ key, pages: pages + 1 }) };
}

/** Starts fetching a thread before its screen is drawn. The screen fetches too, and reports any failure. */
export function fetchAhead(threadId: string): void {
  fetchThread(threadId).catch(() => undefined);
}

export function useMemberDetails(threadId: string): Fetched<MemberDetails> {
  const lastSeq = useSupportStore(({ threads }) => threads[threadId]?.last_seq);
  return useFetched(threadId, () => supportApi.member(threadId), lastSeq);
}

/** The addresses of the other agents who have this thread open. */
export function useOtherViewers(threadId: string): string[] {
  const own = useSession().account?.email;
  return useSupportStore(
    useShallow(({ viewers }) => [
      ...new Set(
        viewers.filter(({ thread_id, email }) => thread_id === threadId && email !== own).map(({ email }) => email),
      ),
    ]),
  );
}
