import multipart from '@fastify/multipart';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { Account } from '@/domain/accounts/account';

import { authenticate } from '../accounts/sessions';
import type { Database } from '../db/connection';
import { bearerToken } from '../http/access';
import { forbidden, notFound, Refused } from '../http/refusals';
import type { Routes } from '../http/routes';
import type { RateLimit } from '../limits/rateLimits';
import { ACCOUNT_FULL, STORAGE_LIMITS } from '../limits/storageLimits';
import { mediaUrl } from './addresses';
import { cleanImage, LARGEST_UPLOAD_BYTES } from './images';
import { expiryOfUnused, sweepPictures } from './sweep';
import { media } from './tables';

const MEMBER_UPLOADS: RateLimit = { name: 'uploads', most: 100, mostInDemo: 10_000, perSeconds: 24 * 60 * 60 };
const SWEEP_EVERY_MS = 60 * 60_000;

const uploadQuerySchema = z.object({
  purpose: z.enum(['support', 'catalog']).default('support'),
  member_id: z.uuid().optional().describe('For an agent: the member whom the photo is for'),
});

function ownerOfUpload(account: Account, { purpose, member_id }: z.infer<typeof uploadQuerySchema>): string | null {
  if (purpose === 'catalog') {
    if (account.role !== 'editor') throw forbidden();
    return null;
  }
  if (member_id && member_id !== account.id && account.role !== 'agent') throw forbidden();
  return member_id ?? account.id;
}

async function refuseIfFull(db: Database, accountId: string): Promise<void> {
  const { photos } = STORAGE_LIMITS;
  if ((await db.$count(media, eq(media.member_id, accountId))) < photos) return;
  throw new Refused(
    409,
    ACCOUNT_FULL,
    `Your account already holds ${photos.toLocaleString('en-US')} photos, the most that we can keep. Please send your message without a photo.`,
  );
}

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const upload = await request
    .file()
    .then((file) => file?.toBuffer())
    .catch((error: { code?: string }) => {
      if (error.code !== 'FST_REQ_FILE_TOO_LARGE') return undefined;
      throw new Refused(
        413,
        'too_large',
        `This picture is over ${LARGEST_UPLOAD_BYTES / 2 ** 20} MB. Send a smaller one.`,
      );
    });
  if (!upload) throw new Refused(400, 'invalid', 'Send one picture as multipart/form-data.');
  return upload;
}

export const mediaRoutes: Routes = async (api, { context }) => {
  const { db } = context;
  await api.register(multipart, { limits: { fileSize: LARGEST_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1000 } });
  context.jobs.repeat('picture-sweep', SWEEP_EVERY_MS, () => sweepPictures(context));

  api.post(
    '/media',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'Upload a picture',
        description: 'The body is multipart/form-data with one file. Only editors upload for the catalog.',
        querystring: uploadQuerySchema,
        response: { 200: z.object({ url: z.string() }) },
      },
    },
    async (request) => {
      const { account } = request;
      const member_id = ownerOfUpload(account, request.query);
      if (account.role === 'member') await context.limits.spend(MEMBER_UPLOADS, account.id);
      if (member_id === account.id) await refuseIfFull(db, member_id);
      const image = await cleanImage(await readUpload(request));
      const [{ id }] = await db
        .insert(media)
        .values({ ...image, member_id, expires_at: expiryOfUnused(context.now()) })
        .returning({ id: media.id });
      return { url: mediaUrl(id) };
    },
  );

  api.get(
    '/media/:id',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'A picture',
        description: "A support photo needs its member's token or an agent's. A catalog picture is public.",
        params: z.object({ id: z.uuid() }),
      },
    },
    async (request, reply) => {
      const [picture] = await db.select().from(media).where(eq(media.id, request.params.id));
      if (!picture) throw notFound('This picture');
      if (picture.member_id === null) reply.header('cache-control', 'public, max-age=31536000, immutable');
      else {
        const account = await authenticate(context, bearerToken(request));
        if (account.id !== picture.member_id && account.role !== 'agent') throw notFound('This picture');
      }
      return reply.type(picture.content_type).send(picture.bytes);
    },
  );
};
