import type { WebSocket } from 'ws';

import { appFrameSchema, CLOSE_SIGNED_OUT, HEARTBEAT_MS, parseFrame } from '@/domain/support/liveFrames';

import { authenticate } from '../accounts/sessions';
import type { ServerContext } from '../context';
import { Refused } from '../http/refusals';
import type { Listener, LiveHub } from './liveHub';

const HELLO_WITHIN_MS = 10_000;
const MOST_FRAMES_A_HEARTBEAT = 100;
const CLOSE_BROKE_RULES = 1008;
const CLOSE_SERVER_ERROR = 1011;

/** Reads one socket's frames. It hears nothing from the hub until its first frame has shown a valid token. */
export function serveSocket(context: ServerContext, hub: LiveHub, socket: WebSocket): void {
  let listener: Listener | undefined;
  let allowance = { frames: 0, until: 0 };
  const helloTimer = setTimeout(() => socket.terminate(), HELLO_WITHIN_MS);
  socket.on('close', () => clearTimeout(helloTimer));

  async function greet(text: string): Promise<void> {
    const hello = parseFrame(appFrameSchema, text);
    if (hello?.type !== 'hello') return socket.close(CLOSE_BROKE_RULES, 'Send hello first');
    try {
      const account = await authenticate(context, hello.token);
      if (socket.readyState !== socket.OPEN) return;
      clearTimeout(helloTimer);
      listener = hub.admit(socket, account, hello.token);
    } catch (err) {
      if (err instanceof Refused) return socket.close(CLOSE_SIGNED_OUT);
      context.log.error({ err }, 'A socket could not be signed in');
      socket.close(CLOSE_SERVER_ERROR);
    }
  }

  socket.once('message', (data) => void greet(String(data)));
  socket.on('message', (data) => {
    if (allowance.until <= context.now())
      allowance = { frames: MOST_FRAMES_A_HEARTBEAT, until: context.now() + HEARTBEAT_MS };
    if (allowance.frames-- <= 0) return socket.close(CLOSE_BROKE_RULES, 'Too many frames');
    if (!listener) return;
    listener.missedPings = 0;
    const frame = parseFrame(appFrameSchema, String(data));
    if (frame?.type === 'viewing') hub.noteViewing(listener, frame.thread_id);
  });
}
