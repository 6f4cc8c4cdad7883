import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import type { Session } from '@/domain/accounts/account';
import type { InboxPage } from '@/domain/support/inbox';
import { CLOSE_SIGNED_OUT } from '@/domain/support/liveFrames';
import type { Thread } from '@/domain/support/thread';

import { startTestServer, type TestServer } from '../../__tests__/testServer';
import { supportMessages, supportPresence, supportThreads } from '../tables';
import { connectLive, type LiveClient, openLive } from './liveClient';

const MINUTE = 60_000;
const UNCLEAR = 'zzz qqq';
const URGENT = 'I have chest pain';

let server: TestServer, copy: TestServer, origin: string, copyOrigin: string;
let member: Session, agent: Session, colleague: Session;
const sockets: LiveClient[] = [];

beforeAll(async () => {
  server = await startTestServer();
  copy = await server.startCopy();
  [origin, copyOrigin] = [await server.listen(), await copy.listen()];
  [agent, colleague] = [await server.signUp('agent'), await server.signUp('agent')];
});
afterAll(() => server.close());
beforeEach(async () => {
  await server.context.db.delete(supportThreads);
  await server.advance(0);
  server.sentMail.length = 0;
  member = await server.signUp('member', ['general']);
});
afterEach(async () => {
  for (const socket of sockets.splice(0)) socket.close();
  await expect.poll(() => server.context.db.$count(supportPresence)).toBe(0);
});

const post = ({ token }: Session, path: string, body?: object) =>
  server.call('POST', `/support${path}`, { token, body });
const get = ({ token }: Session, path: string) => server.call('GET', `/support${path}`, { token });
const start = async (text = UNCLEAR, who = member) =>
  (await post(who, '/threads', { id: randomUUID(), text })).json<Thread>();
const write = async (who: Session, { id }: Thread, text: string) =>
  (await post(who, `/threads/${id}/messages`, { id: randomUUID(), text })).json<Thread>();
const inbox = async (query = '') => (await get(agent, `/inbox?${query}`)).json<InboxPage>();
const idsIn = async (query = '') => (await inbox(query)).threads.map(({ id }) => id);
const senders = (thread: Thread) => thread.messages.map(({ sender }) => sender);
const mailTo = ({ account }: Session) => server.sentMail.filter(({ to }) => to === account.email);

async function listen({ token }: Session, at = origin) {
  sockets.push(await connectLive(at, token));
  return sockets.at(-1)!;
}

async function upload({ token }: Session, query = '') {
  const body = new FormData();
  const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
    .jpeg()
    .toBuffer();
  body.append('file', new Blob([new Uint8Array(picture)]), 'photo.jpg');
  return (await server.call('POST', `/media${query}`, { token, body })).json().url as string;
}

describe('a conversation', () => {
  it('gets an automatic answer at once, stays open for staff, and shows the reply', async () => {
    const thread = await start();
    expect(thread).toMatchObject({
      status: 'open',
      messages: [
        { sender: 'member', text: UNCLEAR },
        { sender: 'auto', topic: null },
      ],
    });
    expect(await idsIn()).toEqual([thread.id]);

    expect((await write(agent, thread, 'Hello')).messages[2].author).toBe(agent.account.email);
    const seenByMember = await get(member, `/threads/${thread.id}?after=2`);
    expect(seenByMember.json()).toMatchObject({
      status: 'answered',
      unread: 1,
      messages: [{ seq: 3, sender: 'agent', text: 'Hello' }],
    });
    expect(seenByMember.body).not.toContain(agent.account.email);
    expect([await idsIn(), await idsIn('list=answered')]).toEqual([[], [thread.id]]);
  });

  it('stores a message once when its id is posted twice, even at the same moment', async () => {
    const [first, second] = [
      { id: randomUUID(), text: UNCLEAR },
      { id: randomUUID(), text: 'Hello' },
    ];
    await Promise.all([1, 2, 3].map(() => post(member, '/threads', first)));
    const replies = await Promise.all([1, 2, 3].map(() => post(agent, `/threads/${first.id}/messages`, second)));
    for (const reply of replies) expect(senders(reply.json())).toEqual(['member', 'auto', 'agent']);
  });

  it('numbers messages without gaps when both sides write at once', async () => {
    const thread = await start();
    await Promise.all([member, agent, member, colleague, member, agent].map((who) => write(who, thread, UNCLEAR)));
    const { messages } = (await get(member, `/threads/${thread.id}`)).json<Thread>();
    expect(messages.map(({ seq }) => seq)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });

  it('keeps quiet once an agent has joined, except in an emergency', async () => {
    const thread = await start();
    await write(agent, thread, 'Hello');
    expect(senders(await write(member, thread, 'How do I swap a meal?')).slice(3)).toEqual(['member']);
    const urgent = await write(member, thread, URGENT);
    expect([urgent.urgent, urgent.messages.at(-1)?.topic]).toEqual([true, 'urgent']);
  });

  it('closes on "That solved it", and reopens when the member writes', async () => {
    const thread = await start();
    await post(member, `/threads/${thread.id}/solved`);
    expect([await idsIn(), await idsIn('list=closed')]).toEqual([[], [thread.id]]);
    expect((await write(member, thread, 'One more thing')).status).toBe('open');
  });

  it('is not closed over a message that the agent has not read, and a close can be undone', async () => {
    const thread = await start();
    const longer = await write(member, thread, UNCLEAR);
    expect((await post(agent, `/threads/${thread.id}/close`, { seq: thread.last_seq })).json().code).toBe(
      'new_message',
    );
    expect((await post(agent, `/threads/${thread.id}/close`, { seq: longer.last_seq })).json().status).toBe('closed');
    expect((await post(agent, `/threads/${thread.id}/reopen`)).json()).toMatchObject({
      status: 'open',
      waiting_since: thread.waiting_since,
    });
  });

  it('moves seen marks forward only, and no further than the last message', async () => {
    const thread = await start();
    for (const text of ['One', 'Two']) await write(agent, thread, text);
    const see = async (who: Session, seq: number) => (await post(who, `/threads/${thread.id}/seen`, { seq })).json();
    expect(await see(member, 3)).toMatchObject({ member_seen_seq: 3, unread: 1, agent_seen_seq: 0 });
    expect(await see(member, 1)).toMatchObject({ member_seen_seq: 3, unread: 1 });
    expect(await see(agent, 99)).toMatchObject({ agent_seen_seq: 4, unread: 1 });
  });

  it('takes 4,000 characters and refuses more, or nothing, leaving no thread behind', async () => {
    const refusal = async (text: string) => (await post(member, '/threads', { id: randomUUID(), text })).json().message;
    expect(await refusal('a'.repeat(4001))).toContain('at most 4,000 characters');
    expect(await refusal(' \n')).toBe('Write a message or add a photo.');
    expect(await idsIn()).toEqual([]);
    expect((await start('🍎'.repeat(4000))).messages[0].text).toBe('🍎'.repeat(4000));
  });

  it('says when it is full', async () => {
    const thread = await start();
    await server.context.db.update(supportThreads).set({ last_seq: 1000 });
    expect(await write(member, thread, 'More')).toMatchObject({ code: 'thread_full' });
  });

  it("is hidden from other members and from editors, and its status is not the member's to set", async () => {
    const thread = (
      await post(member, '/threads', { id: randomUUID(), text: UNCLEAR, status: 'closed', sender: 'agent' })
    ).json<Thread>();
    expect([thread.status, thread.messages[0].sender]).toEqual(['open', 'member']);
    for (const other of [await server.signUp(), await server.signUp('editor')]) {
      const path = `/threads/${thread.id}`;
      const replies = [
        await get(other, path),
        await post(other, '/threads', { id: thread.id, text: 'Hello' }),
        await post(other, `${path}/messages`, { id: randomUUID(), text: 'Hello' }),
        await post(other, `${path}/seen`, { seq: 1 }),
        await post(other, `${path}/solved`),
      ];
      expect(replies.map(({ statusCode }) => statusCode)).toEqual([404, 404, 404, 404, 404]);
      expect((await get(other, '/threads')).json().threads).toEqual([]);
    }
  });

  it("carries photos both ways, but never another member's or an outside address", async () => {
    const id = randomUUID();
    const attach = (who: Session, attachment_url: string) =>
      post(who, `/threads/${id}/messages`, { id: randomUUID(), attachment_url });
    const own = await upload(member);
    expect((await post(member, '/threads', { id, attachment_url: own })).json().messages).toMatchObject([
      { attachment_url: own, text: '' },
      { sender: 'auto' },
    ]);
    const fromAgent = await upload(agent, `?member_id=${member.account.id}`);
    expect((await attach(agent, fromAgent)).statusCode).toBe(200);
    expect((await server.call('GET', fromAgent.slice('/api'.length), member)).statusCode).toBe(200);
    for (const url of [await upload(await server.signUp()), 'https://example.com/photo.jpg'])
      expect((await attach(member, url)).statusCode).toBe(400);
  });

  it("goes with the member's account, and outlives the agent's", async () => {
    const thread = await start();
    const leaver = await server.signUp('agent');
    await write(leaver, thread, 'Hello');
    await server.call('DELETE', '/account', leaver);
    expect((await get(agent, `/threads/${thread.id}`)).json().messages[2]).toMatchObject({
      text: 'Hello',
      author: null,
    });
    await server.call('DELETE', '/account', member);
    expect(await server.context.db.$count(supportMessages, eq(supportMessages.thread_id, thread.id))).toBe(0);
  });
});

describe('the inbox', () => {
  it('lists the longest wait first, whoever wrote last, and counts urgent threads', async () => {
    const first = await start();
    await server.advance(MINUTE);
    const second = await start(URGENT);
    await server.advance(MINUTE);
    await write(member, first, 'Anyone there?');
    expect(await inbox()).toMatchObject({
      counts: { open: 2, urgent: 1 },
      threads: [
        { id: first.id, latest_text: 'Anyone there?', member_email: member.account.email },
        { id: second.id, urgent: true },
      ],
    });
    expect(await idsIn('list=urgent')).toEqual([second.id]);
  });

  it("takes an agent's word on what is urgent, but not over an unread message or on a closed thread", async () => {
    const thread = await start();
    const mark = (urgent: boolean, seq?: number) => post(agent, `/threads/${thread.id}/urgent`, { urgent, seq });
    await mark(true);
    expect(await idsIn('list=urgent')).toEqual([thread.id]);
    const { last_seq } = await write(member, thread, URGENT);
    expect((await mark(false, thread.last_seq)).json().code).toBe('new_message');
    await mark(false, last_seq);
    expect(await inbox()).toMatchObject({ counts: { urgent: 0 }, threads: [{ waiting_since: thread.waiting_since }] });
    await post(agent, `/threads/${thread.id}/close`);
    expect((await mark(true)).statusCode).toBe(409);
  });

  it('keeps an emergency in view, for both sides, when the member writes on', async () => {
    const thread = await start(URGENT);
    await write(member, thread, 'hello?');
    expect((await inbox()).threads).toMatchObject([{ latest_text: URGENT, last_seq: 3 }]);
  });

  it('pages through a search whose matches are dense among new threads and sparse among old ones', async () => {
    const rows = Array.from({ length: 700 }, (_, age) => ({
      id: randomUUID(),
      member_id: member.account.id,
      subject: age < 60 || age % 40 === 0 ? 'onions' : 'leeks',
      updated_at: 1e12 - age,
    }));
    await server.context.db.insert(supportThreads).values(rows);
    await server.context.db.insert(supportMessages).values(
      rows.map(({ id, subject }) => ({
        id,
        thread_id: id,
        seq: 1,
        sender: 'member' as const,
        text: subject,
        at: 1e12,
      })),
    );
    const found: string[] = [];
    for (let cursor: string | null = ''; cursor !== null;) {
      const page: InboxPage = (await get(agent, `/inbox?search=onion${cursor && `&cursor=${cursor}`}`)).json();
      found.push(...page.threads.map(({ id }) => id));
      cursor = page.next;
    }
    expect(found).toEqual(rows.filter(({ subject }) => subject === 'onions').map(({ id }) => id));
  });

  it('pages through threads of the same age without losing or repeating one', async () => {
    const row = { member_id: member.account.id, subject: '', waiting_since: 1e12, updated_at: 1e12 };
    const ids = Array.from({ length: 60 }, () => randomUUID()).sort();
    await server.context.db.insert(supportThreads).values(ids.map((id) => ({ ...row, id })));
    for (const [who, path] of [
      [agent, '/inbox'],
      [member, '/threads'],
    ] as const) {
      const first = (await get(who, path)).json<InboxPage>();
      const second = (await get(who, `${path}?cursor=${first.next}`)).json<InboxPage>();
      expect([...first.threads, ...second.threads].map(({ id }) => id).sort()).toEqual(ids);
      expect(second.next).toBeNull();
    }
    expect((await get(agent, '/inbox?cursor=nonsense')).statusCode).toBe(400);
  });

  it("searches people's words and members' addresses in every list", async () => {
    const mushrooms = await start('The Mushrooms keep coming, 100% of days');
    await post(member, `/threads/${mushrooms.id}/solved`);
    const other = await start(UNCLEAR, await server.signUp());
    await write(agent, other, "Try the shopping list's button");
    const search = (words: string) => idsIn(`search=${encodeURIComponent(words)}`);
    for (const words of ['mushroom', 'days MUSHR', '100%', member.account.email.slice(3, 30).toUpperCase()])
      expect(await search(words)).toEqual([mushrooms.id]);
    expect(await search("shopping list's")).toEqual([other.id]);
    for (const words of ['%', "' & (", 'the', other.messages[1].text.slice(0, 100)])
      expect(await search(words)).toEqual([]);
  });

  it("tells agents a member's subscription and app version, and nothing else", async () => {
    const id = randomUUID();
    await post(member, '/threads', { id, text: UNCLEAR, app_version: '1.2.0 (iOS 18)' });
    expect((await get(agent, `/threads/${id}/member`)).json()).toEqual({
      email: member.account.email,
      app_version: '1.2.0 (iOS 18)',
      entitlement: { general: Date.parse('2099-01-01'), workouts: null },
    });
  });

  it('shares saved replies among agents', async () => {
    const id = randomUUID();
    const save = (body: object) => server.call('PUT', `/support/saved-replies/${id}`, { token: agent.token, body });
    await save({ title: 'Hello', text: 'First' });
    await save({ title: ' Hello ', text: 'Second' });
    expect((await save({ title: ' ', text: 'Third' })).statusCode).toBe(400);
    expect((await get(colleague, '/saved-replies')).json().replies).toEqual([{ id, title: 'Hello', text: 'Second' }]);
    await server.call('DELETE', `/support/saved-replies/${id}`, colleague);
    expect((await get(agent, '/saved-replies')).json().replies).toEqual([]);
  });
});

describe('the live connection', () => {
  it('brings a reply to its member on another copy of the server, and to no other member', async () => {
    const stranger = await server.signUp();
    const [mine, theirs, staff] = [
      await listen(member, copyOrigin),
      await listen(stranger, copyOrigin),
      await listen(colleague),
    ];
    const thread = await start();
    expect(senders((await staff.frame('thread')).thread).slice(0, 2)).toEqual(['member', 'auto']);
    await write(agent, thread, 'Hello');
    const { thread: news } = await mine.frame('thread', (frame) => frame.thread.unread === 1);
    expect(news.messages.at(-1)).toMatchObject({ seq: 3, text: 'Hello' });
    expect(JSON.stringify(mine.frames)).not.toContain(agent.account.email);

    const own = await start(UNCLEAR, stranger);
    expect((await theirs.frame('thread')).thread.id).toBe(own.id);
    expect([...server.logLines, ...copy.logLines].join()).not.toContain(member.token);
  });

  it('says nothing to a socket without a valid token', async () => {
    const [unknown, rude] = [openLive(origin, { type: 'hello', token: 'expired' }), openLive(origin, { type: 'pong' })];
    expect([await unknown.closed, await rude.closed]).toEqual([CLOSE_SIGNED_OUT, 1008]);
    expect([...unknown.frames, ...rude.frames]).toEqual([]);
  });

  it('drops a socket whose session ends on another copy', async () => {
    const socket = await listen(member, copyOrigin);
    await server.call('POST', '/auth/logout', member);
    expect(await socket.closed).toBe(CLOSE_SIGNED_OUT);
  });

  it('drops a socket that no longer answers', async () => {
    const silent = openLive(origin, { type: 'hello', token: agent.token }, { answersPings: false });
    await silent.frame('ready');
    for (let beat = 0; beat < 3; beat++) await server.advance(0);
    expect(await silent.closed).toBe(1006);
  });

  it('tells members whether an agent is online, and agents who else has a thread open', async () => {
    const thread = await start();
    const mine = await listen(member, copyOrigin);
    expect((await get(member, '/availability')).json().agent_online).toBe(false);
    const [first, second] = [await listen(agent), await listen(colleague, copyOrigin)];
    await mine.frame('availability', ({ availability }) => availability.agent_online);

    first.send({ type: 'viewing', thread_id: thread.id });
    const { viewers } = await second.frame('viewers', (frame) => frame.viewers.length > 0);
    expect(viewers).toEqual([{ thread_id: thread.id, email: agent.account.email }]);

    mine.frames.length = 0;
    for (const socket of [first, second]) socket.close();
    await mine.frame('availability', ({ availability }) => !availability.agent_online);
  });

  it('stops counting an agent whose server died', async () => {
    const left = { socket_id: randomUUID(), agent_id: agent.account.id, expires_at: server.context.now() + MINUTE };
    await server.context.db.insert(supportPresence).values(left);
    await server.advance(MINUTE);
    expect((await get(member, '/availability')).json().agent_online).toBe(false);
  });
});

describe('when nobody is looking', () => {
  const advanceBoth = (ms: number) => Promise.all([server.advance(ms), copy.advance(0)]).then(() => copy.advance(0));

  it('promises a wait only after five real replies', async () => {
    const usualWait = async () => (await get(member, '/availability')).json().usual_wait_minutes;
    const threads = await Promise.all([1, 2, 3, 4, 5].map(() => start()));
    await server.advance(7 * MINUTE);
    for (const thread of threads.slice(1)) await write(agent, thread, 'Hello');
    await server.advance(MINUTE);
    expect(await usualWait()).toBeNull();
    await write(agent, threads[0], 'Hello');
    await server.advance(MINUTE);
    expect(await usualWait()).toBe(10);
  });

  it('mails a member once about replies unread for 10 minutes, with none of their words, from two servers', async () => {
    const thread = await start('My secret question');
    for (const text of ['A secret answer', 'Another']) await write(agent, thread, text);
    await advanceBoth(9 * MINUTE);
    expect(mailTo(member)).toEqual([]);
    await advanceBoth(MINUTE);
    expect(mailTo(member)).toHaveLength(1);
    await write(agent, thread, 'A third');
    await advanceBoth(60 * MINUTE);
    expect(server.sentMail).toHaveLength(1);
    expect(JSON.stringify(server.sentMail)).not.toContain('secret');
  });

  it('mails nobody about a reply that was read, or a thread that was solved', async () => {
    const [read, solved] = [await start(), await start()];
    await post(member, `/threads/${read.id}/seen`, { seq: (await write(agent, read, 'Hello')).last_seq });
    await post(member, `/threads/${solved.id}/solved`);
    await advanceBoth(60 * MINUTE);
    expect(server.sentMail).toEqual([]);
  });

  it('mails each agent once about a wait of 30 minutes, and again only if it turns urgent', async () => {
    const thread = await start();
    await advanceBoth(29 * MINUTE);
    await write(member, thread, 'Anyone there?');
    expect(server.sentMail).toEqual([]);
    for (const minutes of [1, 60]) await advanceBoth(minutes * MINUTE);
    expect([mailTo(agent).length, mailTo(colleague).length]).toEqual([1, 1]);
    await write(member, thread, URGENT);
    await advanceBoth(0);
    expect(mailTo(agent)[1].subject).toMatch(/^Urgent/);
  });

  it('mails each agent once, at once, about an urgent thread', async () => {
    await write(member, await start(URGENT), URGENT);
    await advanceBoth(0);
    expect(mailTo(agent)).toHaveLength(1);
    await advanceBoth(60 * MINUTE);
    expect(server.sentMail).toHaveLength(2);
    expect(JSON.stringify(server.sentMail)).not.toContain('chest');
  });

  it('mails the other agents once about a thread that an agent marks as urgent', async () => {
    const thread = await start();
    for (let tap = 0; tap < 2; tap++) await post(agent, `/threads/${thread.id}/urgent`, { urgent: true });
    await server.advance(31 * MINUTE);
    expect([mailTo(agent), mailTo(colleague)]).toMatchObject([[], [{ subject: expect.stringMatching(/^Urgent/) }]]);
  });

  it('leaves its notices to a server that starts later', async () => {
    await write(agent, await start(), 'Hello');
    await start();
    await (await server.startCopy()).advance(30 * MINUTE);
    expect([mailTo(member).length, mailTo(agent).length]).toEqual([1, 1]);
  });
});
