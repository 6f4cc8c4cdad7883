import type { LightMyRequestResponse } from 'fastify';
import sharp, { type Sharp } from 'sharp';

import type { TestServer } from './testServer';

export function plainPicture(width = 40, height = 20): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

export async function upload(
  server: TestServer,
  token: string | undefined,
  query = '',
  bytes?: Buffer,
): Promise<LightMyRequestResponse> {
  const body = new FormData();
  const content = new Uint8Array(bytes ?? (await plainPicture().jpeg().toBuffer()));
  body.append('file', new Blob([content], { type: 'image/jpeg' }), 'photo.jpg');
  return server.call('POST', `/media?${query}`, { token, body });
}
