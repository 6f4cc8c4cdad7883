import { and, eq } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '../db/connection';
import { media } from './tables';

const PREFIX = '/api/media/';

export function mediaUrl(id: string): string {
  return PREFIX + id;
}

/** Whether `url` is a support photo uploaded by or for this member, and so may be attached to their thread. */
export async function isPhotoOfMember(db: Database, url: string, memberId: string): Promise<boolean> {
  const id = z.uuid().safeParse(url.startsWith(PREFIX) && url.slice(PREFIX.length));
  return id.success && (await db.$count(media, and(eq(media.id, id.data), eq(media.member_id, memberId)))) > 0;
}
