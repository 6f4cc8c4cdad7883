import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { afterAll, expect, test } from 'vitest';

import { runCommand } from '../../__tests__/commandLine';
import { removeExpiredBackups } from '../../backup/backupFiles';
import { readDeletions } from '../../backup/restoreStep';
import { demandsTls } from '../../mail/smtp';
import { productionSettings, readSettings } from '../settings';

const COMPLETE = {
  DATABASE_URL: 'postgres://127.0.0.1/meals',
  SMTP_URL: 'smtps://127.0.0.1',
  MAIL_FROM: 'a@example.com',
};
const read = (settings: object) => readSettings(productionSettings, { NODE_ENV: 'test', ...COMPLETE, ...settings });
const folder = mkdtempSync(path.join(tmpdir(), 'meal-planner-commands-'));
afterAll(() => rmSync(folder, { recursive: true }));

test('serve refuses to start, naming every missing setting', async () => {
  const { code, output } = await runCommand(['serve'], { SMTP_URL: ' ' });
  expect(code).toBe(1);
  expect(output.match(/^\w+(?= is missing)/gm)).toEqual(['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM']);
});

test('by default the server listens on loopback and trusts no proxy or other origin', () => {
  expect(read({})).toMatchObject({ HOST: '127.0.0.1', PORT: 8080, TRUSTED_PROXIES: [], CORS_ORIGINS: [] });
});

test('lists are read as people write them', () => {
  expect(
    read({ CORS_ORIGINS: 'https://a.example/, https://b.example', TRUSTED_PROXIES: '10.0.0.0/8, ::1' }),
  ).toMatchObject({
    CORS_ORIGINS: ['https://a.example', 'https://b.example'],
    TRUSTED_PROXIES: ['10.0.0.0/8', '::1'],
  });
});

test.each([
  ['PORT', 'eighty'],
  ['CORS_ORIGINS', '*'],
  ['TRUSTED_PROXIES', 'true'],
  ['DATABASE_URL', 'mysql://ann:secret@127.0.0.1/meals'],
])('a wrong %s is named, and its value is not printed', (name, value) => {
  expect(() => read({ [name]: value })).toThrow(`${name} is not valid`);
  expect(() => read({ [name]: value })).not.toThrow(value);
});

test('mail leaves the machine encrypted, unless the operator says otherwise', () => {
  const urls = ['smtp://mail.example', 'smtp://mail.example?requireTLS=false', 'smtp://localhost:25'];
  expect(urls.map(demandsTls)).toEqual([true, false, false]);
});

test('a daily backup removes those that would pass 30 days, and no other file', async () => {
  const kept = ['meal-planner-2027-01-03T03-00-00Z.dump', 'notes.txt', 'other-2020-01-01T03-00-00Z.dump'];
  const expired = ['meal-planner-2027-01-01T03-00-00Z.dump', 'meal-planner-2026-12-01T03-00-00Z.dump.partial'];
  for (const name of [...kept, ...expired]) writeFileSync(path.join(folder, name), '');
  await removeExpiredBackups(folder, Date.parse('2027-01-31T03:00:00Z'));
  expect(readdirSync(folder).sort()).toEqual(kept);
});

test('deletions are found in plain, prefixed, wrapped and packed logs, and a broken file is named', async () => {
  const ids = [1, 2, 3].map((n) => `0000000${n}-0000-4000-8000-000000000000`);
  const [plain, prefixed, wrapped] = ids.map((id) => JSON.stringify({ level: 30, deleted_account: id }));
  const [log, packed, broken] = ['server.log', 'server.log.gz', 'broken.gz'].map((name) => path.join(folder, name));
  writeFileSync(log, `${plain}\r\nnot json\nJan 6 host meal-planner[7]: ${prefixed}\n`);
  writeFileSync(packed, gzipSync(JSON.stringify({ log: wrapped })));
  writeFileSync(broken, 'not packed');
  expect([...(await readDeletions([log, packed]))]).toEqual(ids);
  for (const file of [broken, path.join(folder, 'missing.log'), path.join(folder, 'missing.gz')])
    await expect(readDeletions([file])).rejects.toThrow(`Cannot read ${file}`);
});
