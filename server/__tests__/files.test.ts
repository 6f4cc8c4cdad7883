import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import type { Session } from '@/domain/accounts/account';

import { keepPhotoOfMember } from '../media/addresses';
import { LARGEST_UPLOAD_BYTES } from '../media/images';
import { startTestServer, type TestServer } from './testServer';
import { plainPicture, upload } from './uploads';

const SCRIPT = '_expo/entry-0123456789abcdef0123456789abcdef.js';
const FRIENDLY_ORIGIN = 'https://app.example.com';
const webDir = mkdtempSync(path.join(tmpdir(), 'meal-planner-web-'));

let server: TestServer;
let copy: TestServer;
let owner: Session, other: Session, editor: Session, agent: Session;

beforeAll(async () => {
  mkdirSync(path.join(webDir, '_expo'));
  writeFileSync(path.join(webDir, 'index.html'), '<title>App</title>');
  writeFileSync(path.join(webDir, SCRIPT), 'start()');
  writeFileSync(path.join(webDir, `${SCRIPT}.gz`), gzipSync('start()'));
  server = await startTestServer({ webDir, corsOrigins: [FRIENDLY_ORIGIN] });
  copy = await server.startCopy();
  [owner, other, editor, agent] = await Promise.all(
    (['member', 'member', 'editor', 'agent'] as const).map((role) => server.signUp(role)),
  );
});
afterAll(async () => {
  await server.close();
  rmSync(webDir, { recursive: true });
});

describe('pictures', () => {
  const read = (url: string, token?: string) => copy.call('GET', url.replace('/api', ''), { token });
  const whoReads = (url: string): Promise<number[]> =>
    Promise.all([undefined, owner, other, editor, agent].map(async (who) => (await read(url, who?.token)).statusCode));

  test('a support photo opens, on any server, for its member and for agents alone', async () => {
    const { url } = (await upload(server, owner.token)).json();
    expect(await whoReads(url)).toEqual([401, 200, 404, 404, 200]);
    expect((await read(url, owner.token)).headers['cache-control']).toBe('no-store');
    expect(await keepPhotoOfMember(server.context.db, url, owner.account.id)).toBe(true);
    expect(await keepPhotoOfMember(server.context.db, url, other.account.id)).toBe(false);
  });

  test('only an agent uploads a photo for a member, whose photo it then is', async () => {
    const forOwner = `member_id=${owner.account.id}`;
    for (const who of [other, editor]) expect((await upload(server, who.token, forOwner)).statusCode).toBe(403);
    expect(await whoReads((await upload(server, agent.token, forOwner)).json().url)).toEqual([401, 200, 404, 404, 200]);
  });

  test('only an editor uploads a catalog picture, which anyone can open', async () => {
    for (const who of [owner, agent]) expect((await upload(server, who.token, 'purpose=catalog')).statusCode).toBe(403);
    const { url } = (await upload(server, editor.token, 'purpose=catalog')).json();
    expect(await whoReads(url)).toEqual([200, 200, 200, 200, 200]);
  });

  test('a photo is turned upright, shrunk, and loses its EXIF data', async () => {
    const sideways = plainPicture(4000, 1000)
      .withExif({ IFD0: { Artist: 'Ann at home' } })
      .withMetadata({ orientation: 6 });
    const bytes = await sideways.jpeg().toBuffer();
    expect(bytes.includes('Ann at home')).toBe(true);
    const stored = await read((await upload(server, owner.token, '', bytes)).json().url, owner.token);
    const { width, height, exif } = await sharp(stored.rawPayload).metadata();
    expect({ width, height, exif }).toEqual({ width: 512, height: 2048, exif: undefined });
  });

  test.each(['png', 'webp', 'gif'] as const)('a %s is taken, whatever it is named', async (format) => {
    const bytes = await plainPicture().toFormat(format).toBuffer();
    expect((await upload(server, owner.token, '', bytes)).statusCode).toBe(200);
  });

  test.each([
    ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a page', async () => Buffer.from('<html>hello</html>')],
    ['an empty file', async () => Buffer.alloc(0)],
    ['half a JPEG', async () => (await plainPicture().jpeg().toBuffer()).subarray(0, 150)],
  ])('%s named photo.jpg is refused', async (_what, bytes) => {
    expect((await upload(server, owner.token, '', await bytes())).json().code).toBe('not_an_image');
  });

  test('10 MB is taken, and one byte more is refused with the limit named', async () => {
    const picture = await plainPicture().jpeg().toBuffer();
    const padded = (size: number) => upload(server, owner.token, '', Buffer.concat([picture], size));
    expect((await padded(LARGEST_UPLOAD_BYTES)).statusCode).toBe(200);
    expect((await padded(LARGEST_UPLOAD_BYTES + 1)).json()).toEqual({
      code: 'too_large',
      message: expect.stringContaining('10 MB'),
    });
  });
});

test('a large API reply comes compressed', async () => {
  const reply = await server.call('GET', '/openapi.json', { headers: { 'accept-encoding': 'gzip' } });
  expect(JSON.parse(gunzipSync(reply.rawPayload).toString())).toHaveProperty('paths');
});

describe('the web app', () => {
  test('every page address gets the app, under security headers, and is never cached', async () => {
    for (const url of ['/', '/meals?date=2027-01-06', '/recipe/oats']) {
      const { body, headers } = await server.app.inject(url);
      expect([body, headers['cache-control']]).toEqual(['<title>App</title>', 'no-cache']);
      expect(headers['content-security-policy']).toContain("default-src 'self'");
      expect(headers).toMatchObject({
        'x-content-type-options': 'nosniff',
        'strict-transport-security': expect.stringContaining('max-age'),
      });
    }
  });

  test('a hashed script comes compressed and is cached for a year', async () => {
    const { headers } = await server.app.inject({ url: `/${SCRIPT}`, headers: { 'accept-encoding': 'gzip' } });
    expect(headers['content-encoding']).toBe('gzip');
    expect(headers['cache-control']).toContain('immutable');
    expect(String(headers.vary)).toMatch(/accept-encoding/i);
  });

  test.each(['/api/nothing', '/_expo/old.js', '/favicon.png'])('%s is a 404, not the app', async (url) => {
    expect((await server.app.inject(url)).json().code).toBe('not_found');
  });

  test('only a listed origin may call the API from a page', async () => {
    const allowed = async (origin: string) =>
      (await server.call('GET', '/config', { headers: { origin } })).headers['access-control-allow-origin'];
    expect([await allowed(FRIENDLY_ORIGIN), await allowed('https://other.example')]).toEqual([
      FRIENDLY_ORIGIN,
      undefined,
    ]);
  });
});
