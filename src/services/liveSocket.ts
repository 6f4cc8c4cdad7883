import ReconnectingWebSocket from 'partysocket/ws';

import {
  type AppFrame,
  CLOSE_SIGNED_OUT,
  parseFrame,
  type ServerFrame,
  serverFrameSchema,
  SILENCE_LIMIT_MS,
} from '@/domain/support/liveFrames';

import { serverUrl } from './api';

// partysocket copies each message into a MessageEvent, which React Native has but does not make global.
globalThis.MessageEvent ??= class extends Event {
  readonly data: unknown;
  constructor(type: string, init?: MessageEventInit) {
    super(type);
    this.data = init?.data;
  }
} as unknown as typeof MessageEvent;

export interface LiveSocket {
  /** Dropped while there is no connection. */
  send(frame: AppFrame): void;
  close(): void;
}

interface LiveListener {
  onFrame(frame: ServerFrame): void;
  onLost(signedOut: boolean): void;
}

/** Stays connected to support's socket until it is closed. */
export function openLiveSocket(token: string, { onFrame, onLost }: LiveListener): LiveSocket {
  const socket = new ReconnectingWebSocket(serverUrl('/api/support/live').replace(/^http/, 'ws'), [], {
    // Uneven, so that phones don't all return in the same instant after the server restarts.
    minReconnectionDelay: 1000 + Math.random() * 2000,
    maxReconnectionDelay: 15_000,
    connectionTimeout: 15_000,
    maxEnqueuedMessages: 0,
  });
  const send = (frame: AppFrame): void => void socket.send(JSON.stringify(frame));

  // A connection that dies in a tunnel never reports it.
  let silence: ReturnType<typeof setTimeout> | undefined;
  const awaitNextFrame = (): void => {
    clearTimeout(silence);
    silence = setTimeout(() => socket.reconnect(), SILENCE_LIMIT_MS);
  };

  socket.onopen = () => {
    awaitNextFrame();
    send({ type: 'hello', token });
  };
  socket.onmessage = ({ data }) => {
    awaitNextFrame();
    const frame = parseFrame(serverFrameSchema, String(data));
    if (frame?.type === 'ping') send({ type: 'pong' });
    else if (frame) onFrame(frame);
  };
  socket.onclose = ({ code }) => {
    clearTimeout(silence);
    onLost(code === CLOSE_SIGNED_OUT);
  };

  return {
    send,
    close() {
      clearTimeout(silence);
      socket.onclose = null;
      socket.close();
    },
  };
}
