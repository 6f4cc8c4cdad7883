import { z } from 'zod';

import { viewerSchema } from './inbox';
import { availabilitySchema, threadSchema } from './thread';

/** The server sends `ping` this often, and each end gives the other up after two and a half silent periods. */
export const HEARTBEAT_MS = 20_000;
export const SILENCE_LIMIT_MS = HEARTBEAT_MS * 2.5;

export const CLOSE_SIGNED_OUT = 4401;

export const appFrameSchema = z.discriminatedUnion('type', [
  // The token travels in the first frame, because URLs end up in logs.
  z.object({ type: z.literal('hello'), token: z.string().max(200) }),
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('viewing'), thread_id: z.uuid().nullable() }),
]);
export type AppFrame = z.infer<typeof appFrameSchema>;

export const serverFrameSchema = z.discriminatedUnion('type', [
  // Every change after `ready` is sent. What came before is for the app to fetch.
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('ping') }),
  z.object({ type: z.literal('thread'), thread: threadSchema }),
  z.object({ type: z.literal('availability'), availability: availabilitySchema }),
  z.object({ type: z.literal('viewers'), viewers: z.array(viewerSchema) }),
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;

/** Undefined for anything that is not one of the schema's frames, such as a newer server's. */
export function parseFrame<Frame>(schema: z.ZodType<Frame>, text: string): Frame | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
