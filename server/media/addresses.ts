import { and, eq } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '../db/connection';
import { media } from './tables';

const PREFIX = '/api/media/';

export function mediaUrl(id: string): string {
  return PREFIX + id;
}

/** Keeps a support photo for good, for a message to show. False unless it was uploaded by or for this member. */
export async function keepPhotoOfMember(db: Database, url: string, memberId: string): Promise<boolean> {
  const id = z.uuid().safeParse(url.startsWith(PREFIX) && url.slice(PREFIX.length));
  if (!id.success) return false;
  const kept = await db
    .update(media)
    .set({ expires_at: null })
    .where(and(eq(media.id, id.data), eq(media.member_id, memberId)))
    .returning({ id: media.id });
  return kept.length > 0;
}
