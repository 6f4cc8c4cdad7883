import { and, isNotNull, isNull, lt, not, sql } from 'drizzle-orm';

import { DAY_MS } from '../accounts/sessions';
import { changeCatalog } from '../catalog/entryStore';
import { catalogEntries } from '../catalog/tables';
import type { StoreContext } from '../context';
import { mediaUrl } from './addresses';
import { media } from './tables';

/** Long enough for a device to send the message or entry that it uploaded a picture for. */
const UNUSED_DAYS = 30;

export function expiryOfUnused(now: number): Date {
  return new Date(now + UNUSED_DAYS * DAY_MS);
}

/** Members keep an entry's last published version, whose picture can differ from the draft's. */
const IN_CATALOG = sql`(${mediaUrl('')} || ${media.id} in (
  select url from ${catalogEntries}, unnest(array[content ->> 'image_url', released ->> 'image_url']) url
  where url is not null))`;

/** Deletes the pictures that nothing has used for a while. The catalog's lock keeps a save from racing it. */
export function sweepPictures({ db, now }: StoreContext): Promise<void> {
  const { member_id, expires_at } = media;
  return changeCatalog(db, async (tx) => {
    await tx
      .update(media)
      .set({ expires_at: null })
      .where(and(isNull(member_id), isNotNull(expires_at), IN_CATALOG));
    await tx
      .update(media)
      .set({ expires_at: expiryOfUnused(now()) })
      .where(and(isNull(member_id), isNull(expires_at), not(IN_CATALOG)));
    await tx.delete(media).where(lt(expires_at, new Date(now())));
  });
}
