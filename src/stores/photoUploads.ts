import { z } from 'zod';

import { userValue } from '@/db/userValues';
import { t } from '@/i18n';
import { api } from '@/services/api';
import { newId } from '@/services/ids';
import { photoFiles } from '@/services/photoFiles';

import { createSendQueue, finalRefusal, Unsendable, watchAccount } from './sendQueue';
import { useSessionStore } from './session';

const UPLOAD_TIMEOUT_MS = 120_000;
// The server deletes a picture that nothing has used for 30 days.
const URL_TRUSTED_MS = 7 * 24 * 60 * 60_000;

const uploadSchema = z.object({
  purpose: z.enum(['support', 'catalog']),
  /** For an agent's photo: the member who may see it. */
  member_id: z.string().optional(),
  /** It stays on the device until `uploadPhoto` asks for it. */
  held: z.boolean(),
  url: z.string().nullable(),
  sent_at: z.number().optional(),
  refusal: z.string().nullable(),
});
export type PhotoUpload = z.infer<typeof uploadSchema>;

export const photoUploads = userValue(
  'photo-uploads',
  z.record(z.string(), uploadSchema),
  {},
  { keepAfterSignOut: true },
);

const inFlight = new Map<string, Promise<string>>();

function record(id: string, outcome: Partial<PhotoUpload>): void {
  const uploads = photoUploads.read();
  if (uploads[id]) photoUploads.write({ ...uploads, [id]: { ...uploads[id], ...outcome } });
}

async function keepPhoto(pickedUri: string, upload: Omit<PhotoUpload, 'url' | 'refusal'>): Promise<string> {
  const id = `${useSessionStore.getState().account?.id}_${newId()}`;
  await photoFiles.keep(id, pickedUri);
  photoUploads.write({ ...photoUploads.read(), [id]: { ...upload, url: null, refusal: null } });
  return id;
}

async function send(id: string): Promise<string> {
  const sameUser = watchAccount();
  const upload = photoUploads.read()[id];
  if (upload?.url && Date.now() - (upload.sent_at ?? 0) < URL_TRUSTED_MS) return upload.url;
  try {
    const file = await photoFiles.formPartOf(id);
    if (!file || !upload || !sameUser()) throw new Unsendable(t('support.photo.gone'));
    const form = new FormData();
    form.append('file', file);
    const { data } = await api.post('/media', form, {
      params: { purpose: upload.purpose, member_id: upload.member_id },
      // Android refuses a form under axios's default type. A browser replaces this with its own.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
    });
    const { url } = z.object({ url: z.string() }).parse(data);
    record(id, { url, sent_at: Date.now(), refusal: null });
    return url;
  } catch (error) {
    record(id, { refusal: finalRefusal(error) ?? null });
    throw error;
  }
}

/** The photo's address on the server. It uploads now, unless it lately has. */
export function uploadPhoto(id: string): Promise<string> {
  const sending = inFlight.get(id) ?? send(id).finally(() => inFlight.delete(id));
  inFlight.set(id, sending);
  return sending;
}

function waitingPhotos(): string[] {
  const uploads = Object.entries(photoUploads.read());
  return uploads.filter(([, { held, url, refusal }]) => !held && !url && !refusal).map(([id]) => id);
}

export const photoQueue = createSendQueue(async () => {
  for (const id of waitingPhotos()) await uploadPhoto(id).catch(() => undefined);
  return waitingPhotos().length > 0 ? 'retry' : 'done';
});

/** Keeps a picked photo and uploads it as soon as it can. Gives its id. */
export async function queuePhoto(pickedUri: string, purpose: PhotoUpload['purpose']): Promise<string> {
  const id = await keepPhoto(pickedUri, { purpose, held: false });
  void photoQueue.run();
  return id;
}

/** Keeps a photo for a draft. A member who thinks better of it has sent nothing. */
export function holdSupportPhoto(pickedUri: string, memberId?: string): Promise<string> {
  return keepPhoto(pickedUri, { purpose: 'support', member_id: memberId, held: true });
}

export function discardPhoto(id: string): void {
  const { [id]: _discarded, ...others } = photoUploads.read();
  photoUploads.write(others);
  photoFiles.remove(id).catch(console.warn);
}
