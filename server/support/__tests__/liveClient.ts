import { WebSocket } from 'ws';

import type { AppFrame, ServerFrame } from '@/domain/support/liveFrames';

type FrameOf<Type> = Extract<ServerFrame, { type: Type }>;

export interface LiveClient {
  frames: ServerFrame[];
  /** The first frame of this type that passes the test, whether it has come already or comes later. */
  frame: <Type extends ServerFrame['type']>(
    type: Type,
    test?: (frame: FrameOf<Type>) => boolean,
  ) => Promise<FrameOf<Type>>;
  send: (frame: AppFrame) => void;
  /** Gives the close code. */
  closed: Promise<number>;
  close: () => void;
}

export function openLive(origin: string, firstFrame: AppFrame, { answersPings = true } = {}): LiveClient {
  const socket = new WebSocket(`${origin.replace('http', 'ws')}/api/support/live`);
  const frames: ServerFrame[] = [];
  const waiting = new Set<() => void>();
  const send = (frame: AppFrame) => socket.send(JSON.stringify(frame));
  socket.on('open', () => send(firstFrame));
  socket.on('message', (data) => {
    frames.push(JSON.parse(String(data)));
    if (answersPings && frames.at(-1)?.type === 'ping') send({ type: 'pong' });
    waiting.forEach((look) => look());
  });
  return {
    frames,
    send,
    closed: new Promise((resolve) => socket.on('close', resolve)),
    close: () => socket.close(),
    frame: (type, test = () => true) =>
      new Promise((resolve) => {
        const look = () => {
          const found = (frames.filter((frame) => frame.type === type) as FrameOf<typeof type>[]).find(test);
          if (!found) return;
          waiting.delete(look);
          resolve(found);
        };
        waiting.add(look);
        look();
      }),
  };
}

export async function connectLive(origin: string, token: string): Promise<LiveClient> {
  const client = openLive(origin, { type: 'hello', token });
  await client.frame('ready');
  return client;
}
