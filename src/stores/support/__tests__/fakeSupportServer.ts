import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { exampleThread } from '@/domain/support/__tests__/examples';
import type { Message, Sender, Thread } from '@/domain/support/thread';
import { api } from '@/services/api';
import { newId } from '@/services/ids';

type Fault = 'offline' | 'replyLost' | { status: number; code: string; message: string };

/** Answers the app's support calls from memory, as the server would, and fails those that a test tells it to. */
export function fakeSupportServer(side: Sender = 'member') {
  const server = {
    threads: new Map<string, Thread>(),
    calls: [] as string[],
    fault: (_call: string): Fault | undefined => undefined,
    /** Calls wait for it before they are answered. */
    gate: Promise.resolve(),
    /** Answers for other calls, by "METHOD /path". */
    answers: { 'GET /support/availability': { agent_online: false, usual_wait_minutes: null } } as Record<
      string,
      unknown
    >,
    add(threadId: string, sender: Sender, fields: Partial<Message>) {
      const thread = server.threads.get(threadId) ?? exampleThread([], { id: threadId, subject: fields.text });
      if (thread.messages.some(({ id }) => id === fields.id)) return;
      const message = { ...exampleThread([sender]).messages[0], id: newId(), ...fields, seq: thread.last_seq + 1 };
      change(thread, {
        messages: [...thread.messages, message],
        last_seq: message.seq,
        status: sender === 'agent' ? 'answered' : 'open',
        unread: thread.unread + Number(sender === 'agent'),
        updated_at: Date.now(),
      });
    },
    texts: (threadId: string) => server.threads.get(threadId)?.messages.map(({ text }) => text),
  };

  function change(thread: Thread, fields: Partial<Thread>) {
    server.threads.set(thread.id, { ...thread, ...fields, version: thread.version + 1 });
  }

  function answer(call: string, { url = '', data, params }: InternalAxiosRequestConfig) {
    if (call in server.answers) return server.answers[call];
    if (call === 'POST /media') return { url: `/api/media/${server.calls.length}` };
    if (call === 'GET /support/threads') return { threads: [...server.threads.values()], next: null };
    const { id, message_id, text, attachment_url, seq } = JSON.parse(data ?? '{}');
    const [threadId = id, action = 'start'] = url.split('/').slice(3);
    const thread = server.threads.get(threadId);
    if (!thread && call !== 'POST /support/threads') return undefined;
    if (text !== undefined) server.add(threadId, side, { id: message_id ?? id, text, attachment_url });
    if (action === 'seen') change(thread!, { [`${side}_seen_seq`]: seq, unread: 0 });
    if (action === 'solved' || action === 'close') change(thread!, { status: 'closed' });
    const now = server.threads.get(threadId)!;
    return { ...now, messages: now.messages.slice(params?.after ?? 0) };
  }

  api.defaults.adapter = async (config) => {
    const call = `${config.method?.toUpperCase()} ${config.url}`;
    server.calls.push(call);
    await server.gate;
    const refuse = ({ status, ...data }: Exclude<Fault, string>) =>
      new AxiosError('Refused', '', config, {}, { status, data } as AxiosResponse);
    const fault = server.fault(call);
    if (typeof fault === 'object') throw refuse(fault);
    const data = fault === 'offline' ? undefined : answer(call, config);
    if (fault) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (data === undefined)
      throw refuse({ status: 404, code: 'not_found', message: 'This conversation was not found.' });
    return { data, status: 200, statusText: 'OK', headers: {}, config };
  };
  return server;
}
