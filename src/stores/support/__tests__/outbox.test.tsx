import './nativeParts';

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { LocalStore } from '@/db/localStore';
import { setOpenAccount } from '@/db/openAccount';
import { exampleId } from '@/domain/support/__tests__/examples';
import { chatLines } from '@/domain/support/conversation';
import type { OutgoingMessage } from '@/domain/support/outgoing';
import { photoFiles } from '@/services/photoFiles';
import { signInForTest, TEST_ACCOUNT } from '@/stores/__tests__/signedIn';
import { holdSupportPhoto, photoQueue, photoUploads, queuePhoto } from '@/stores/photoUploads';

import { connectSupport } from '../connection';
import { drafts, sendDraft, setDraftPhoto, setDraftText, takeBack } from '../drafts';
import { enqueue, outbox, outboxQueue } from '../outbox';
import { checkForReplies } from '../replyCheck';
import { heldThread, useSupportStore } from '../state';
import { catchUp } from '../threads';
import { fakeSupportServer } from './fakeSupportServer';

jest.mock('@/stores/session', () => ({ ...jest.requireActual('@/stores/session'), restoreSession: async () => {} }));

const [THREAD, OTHER_THREAD] = [exampleId(1), exampleId(3)];
let server: ReturnType<typeof fakeSupportServer>;
let account: ReturnType<typeof signInForTest>;

const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const shown = () =>
  chatLines(heldThread(THREAD), outbox.read(), 'member').map(({ text, delivery }) =>
    [text, delivery ?? []].flat().join(': '),
  );

function write(text: string, threadId = THREAD) {
  setDraftText(threadId, text);
  sendDraft(threadId);
  return settle();
}

async function relaunch() {
  await account.store.close();
  const store = new LocalStore(account.storage, TEST_ACCOUNT.id);
  await store.load();
  account = { ...account, store };
  setOpenAccount(account);
}

beforeEach(() => {
  jest.useFakeTimers();
  server = fakeSupportServer();
  account = signInForTest();
});
afterEach(() => jest.clearAllTimers());

describe('the outbox', () => {
  it('keeps messages through an outage and a relaunch, then sends each once and in order', async () => {
    server.fault = () => 'offline';
    for (const text of ['One', 'Two']) await write(text);
    enqueue(THREAD, { kind: 'solved' });
    await relaunch();
    await settle(10 * 60_000);
    expect(shown()).toEqual(['One: sending', 'Two: sending']);

    server.fault = () => undefined;
    await settle(30_000);
    expect(server.texts(THREAD)).toEqual(['One', 'Two']);
    expect([shown(), heldThread(THREAD)?.status, outbox.read()]).toEqual([['One: sent', 'Two: sent'], 'closed', []]);
  });

  it('shows one message when the first try arrived but its reply was lost', async () => {
    server.fault = (call) => (call.startsWith('POST') ? 'replyLost' : undefined);
    await write('One');
    await catchUp();
    expect(shown()).toEqual(['One: sent']);
    server.fault = () => undefined;
    await settle(2000);
    expect([server.texts(THREAD), outbox.read()]).toEqual([['One'], []]);
  });

  it("takes neither a rate limit nor a hotel's sign-in page for an answer", async () => {
    server.fault = () => ({ status: 429, code: 'too_many_tries', message: 'Too many tries.' });
    await write('One');
    server.fault = () => undefined;
    server.answers['POST /support/threads'] = '<html>Welcome</html>';
    await settle(60_000);
    expect(shown()).toEqual(['One: sending']);
  });

  it('holds a thread behind a failing upload, lets other threads pass, and uploads only once', async () => {
    server.fault = (call) =>
      call === 'POST /media' ? { status: 503, code: 'unavailable', message: 'Later.' } : undefined;
    const photo = await holdSupportPhoto('file:///photo.jpg');
    setDraftPhoto(THREAD, photo);
    await photoQueue.run();
    expect(server.calls).toEqual([]);
    for (const text of ['With photo', 'After']) await write(text);
    await write('Elsewhere', OTHER_THREAD);
    expect([server.texts(THREAD), server.texts(OTHER_THREAD)]).toEqual([undefined, ['Elsewhere']]);

    server.calls.length = 0;
    server.fault = (call) => (call === 'POST /media' ? undefined : 'offline');
    await outboxQueue.run();
    server.fault = () => undefined;
    await outboxQueue.run();
    expect(server.calls.filter((call) => call === 'POST /media')).toHaveLength(1);
    expect(heldThread(THREAD)?.messages).toMatchObject([{ attachment_url: '/api/media/1' }, { text: 'After' }]);
    expect([await photoFiles.uriOf(photo), photoUploads.read()]).toEqual([undefined, {}]);
  });

  it('keeps a refused message with its reason, sends the next, and gives the refused one back', async () => {
    server.fault = (call) =>
      call === 'POST /media' ? { status: 413, code: 'too_large', message: 'Over 10 MB.' } : undefined;
    const photo = await holdSupportPhoto('file:///photo.jpg');
    setDraftPhoto(THREAD, photo);
    for (const text of ['With photo', 'After']) await write(text);
    expect(shown()).toEqual(['After: sent', 'With photo: refused']);
    expect(outbox.read()).toMatchObject([{ refusal: 'Over 10 MB.' }]);

    takeBack(outbox.read()[0] as OutgoingMessage);
    expect([drafts.read(), outbox.read()]).toEqual([{ member: { text: 'With photo', photo_id: photo } }, []]);
  });

  it("gives nothing of one user's to the next", async () => {
    let open = () => {};
    server.gate = new Promise((resolve) => (open = resolve));
    for (const text of ['One', 'Two']) await write(text);
    signInForTest({ account: { ...TEST_ACCOUNT, id: exampleId(7) } });
    open();
    await settle(60_000);
    expect([shown(), server.texts(THREAD)]).toEqual([[], ['One']]);
  });

  it('follows a server that was restored from a backup', async () => {
    await write('One');
    const backup = new Map(server.threads);
    await write('Two');
    server.threads = backup;
    await catchUp();
    expect(shown()).toEqual(['One: sent']);
    server.threads.clear();
    await write('Three');
    expect(shown()).toEqual(['Three: sent']);
  });

  it('retries a catalog photo by itself', async () => {
    server.fault = () => 'offline';
    const photo = await queuePhoto('file:///photo.jpg', 'catalog');
    await settle(5000);
    expect(photoUploads.read()[photo]).toMatchObject({ url: null, refusal: null });
    server.fault = () => undefined;
    await settle(30_000);
    expect(photoUploads.read()[photo].url).toMatch('/api/media/');
  });
});

describe('the live connection', () => {
  const sockets: FakeSocket[] = [];
  class FakeSocket extends EventTarget {
    readyState = 1;
    sent: unknown[] = [];
    constructor(readonly url: string) {
      super();
      sockets.push(this);
    }
    send = (text: string) => this.sent.push(JSON.parse(text));
    close = () => (this.readyState = 3);
    hear = (frame: object) => this.dispatchEvent(new MessageEvent('message', { data: JSON.stringify(frame) }));
  }
  let disconnect: () => void;

  beforeEach(async () => {
    sockets.length = 0;
    globalThis.WebSocket = FakeSocket as never;
    server.add(THREAD, 'member', { text: 'Question' });
    disconnect = connectSupport('the-token');
    await settle();
    sockets[0].dispatchEvent(new Event('open'));
    sockets[0].hear({ type: 'ready' });
    await settle();
  });
  afterEach(() => disconnect());

  it('signs in by its first frame, not its address, and answers pings', () => {
    sockets[0].hear({ type: 'ping' });
    sockets[0].hear({ type: 'from-a-newer-server' });
    expect(sockets[0].url).toMatch(/\/api\/support\/live$/);
    expect(sockets[0].sent).toEqual([{ type: 'hello', token: 'the-token' }, { type: 'pong' }]);
  });

  it('shows a delayed question above its answer', async () => {
    server.add(THREAD, 'member', { text: 'Delayed' });
    server.add(THREAD, 'agent', { text: 'Answer' });
    const thread = server.threads.get(THREAD)!;
    sockets[0].hear({ type: 'thread', thread: { ...thread, messages: thread.messages.slice(2) } });
    expect(shown()).toEqual(['Question: sent']);
    await settle();
    expect(shown()).toEqual(['Question: sent', 'Delayed: sent', 'Answer']);
  });

  it('gives up a silent socket, and gets replies by asking until another opens', async () => {
    server.add(THREAD, 'agent', { text: 'Answer' });
    await settle(50_000);
    expect([sockets[0].readyState, useSupportStore.getState().live]).toEqual([3, false]);
    server.add(THREAD, 'agent', { text: 'More' });
    await settle(20_000);
    expect(sockets.length).toBeGreaterThan(1);
    expect(shown()).toEqual(['Question: sent', 'Answer', 'More']);
  });
});

it('raises one notification for unread replies, with none of their words', async () => {
  await write('Question');
  await checkForReplies();
  server.add(THREAD, 'agent', { text: 'A private answer' });
  await checkForReplies();
  await relaunch();
  await checkForReplies();
  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls).toEqual([
    [
      {
        identifier: 'support-reply',
        content: { title: 'Support has replied', body: 'Tap to read the reply.', data: { href: '/support' } },
        trigger: Platform.OS === 'android' ? { channelId: 'support-replies' } : null,
      },
    ],
  ]);
});
