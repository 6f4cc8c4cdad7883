import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import type { LightMyRequestResponse } from 'fastify';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import type { Session } from '@/domain/accounts/account';

import { codeIn, type LocalSmtp, startLocalSmtp } from '../../__tests__/localSmtp';
import { startTestServer, type TestServer } from '../../__tests__/testServer';
import { deliverBySmtp } from '../../mail/smtp';
import { DAY_MS } from '../sessions';
import { oneTimeCodes, sessions, users } from '../tables';

const PASSWORD = 'correct horse battery';
const STRANGER = '203.0.113.9';
const MINUTE = 60_000;

let smtp: LocalSmtp;
let server: TestServer;
let copy: TestServer;

beforeAll(async () => {
  smtp = await startLocalSmtp();
  server = await startTestServer({ deliver: deliverBySmtp(smtp.url, 'Meal Planner <hello@example.com>') });
  copy = await server.startCopy();
});
afterAll(async () => {
  await server.close();
  await smtp.close();
});

const newEmail = (): string => `${randomUUID()}@example.com`;
const post = (path: string, body: object, remoteAddress?: string): Promise<LightMyRequestResponse> =>
  server.call('POST', `/auth/${path}`, { body, remoteAddress });
const outcome = (reply: LightMyRequestResponse): string => reply.json().code ?? 'ok';
const statusWith = async (token: string): Promise<number> => (await copy.call('GET', '/account', { token })).statusCode;
const anotherCode = (code: string): string => String((Number(code) + 1) % 1e6).padStart(6, '0');

async function latestCode(email: string): Promise<string> {
  await server.advance(0);
  return codeIn(smtp.mailTo(email).at(-1));
}

async function signUp(email = newEmail()): Promise<Session> {
  await post('register', { email, password: PASSWORD });
  return (await post('register/confirm', { email, password: PASSWORD, code: await latestCode(email) })).json();
}

async function askForCode(): Promise<{ email: string; code: string }> {
  const { email } = (await server.signUp()).account;
  await post('code/request', { email });
  return { email, code: await latestCode(email) };
}

describe('signing up', () => {
  test('stores no account until the mailed code confirms the address, then only hashes', async () => {
    const { db } = server.context;
    const email = newEmail();
    const started = await post('register', { email: ` ${email.toUpperCase()} `, password: PASSWORD });
    expect([started.statusCode, started.json()]).toEqual([202, { confirm: true }]);
    const code = await latestCode(email);
    expect(smtp.mailTo(email)[0]).toContain('From: Meal Planner <hello@example.com>');
    expect(await db.$count(users, eq(users.email, email))).toBe(0);
    expect(JSON.stringify(await db.select().from(oneTimeCodes))).not.toContain(`"${code}"`);

    const session: Session = (
      await post('register/confirm', { email, password: PASSWORD, code, role: 'agent' })
    ).json();
    expect(session.account).toMatchObject({ email, role: 'member' });
    expect(await statusWith(session.token)).toBe(200);
    expect((await db.select().from(users).where(eq(users.email, email)))[0].password_hash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(await db.select().from(sessions))).not.toContain(session.token);
    for (const secret of [email, PASSWORD, session.token, `"${code}"`])
      expect(server.logLines.join()).not.toContain(secret);
  });

  test("a stranger's sign-up with my address neither cancels my code nor sets my password", async () => {
    const email = newEmail();
    await post('register', { email, password: PASSWORD });
    const code = await latestCode(email);
    await post('register', { email, password: 'the stranger knows this' }, STRANGER);
    await server.advance(0);
    expect(outcome(await post('register/confirm', { email, password: PASSWORD, code }))).toBe('ok');
    expect(outcome(await post('login', { email, password: 'the stranger knows this' }))).toBe('wrong_credentials');
  });

  test('an address that has an account gets the same reply, and a mail with no code', async () => {
    const { email } = (await signUp()).account;
    const again = await post('register', { email, password: 'another password' });
    await server.advance(0);
    expect([again.statusCode, again.json()]).toEqual([202, { confirm: true }]);
    expect(smtp.mailTo(email).at(-1)).toContain('You already have');
    expect(smtp.mailTo(email).at(-1)).not.toContain('Your code');
  });

  test('names the field of a short password or a broken address', async () => {
    const { problems } = (await post('register', { email: 'ann@', password: 'short' })).json();
    expect(problems).toMatchObject([{ path: 'email' }, { path: 'password' }]);
  });
});

describe('passwords', () => {
  test('a wrong password and an unknown address get the same reply', async () => {
    const { email } = (await signUp()).account;
    const wrong = await post('login', { email, password: 'wrong' });
    const unknown = await post('login', { email: newEmail(), password: 'wrong' });
    expect([wrong.statusCode, wrong.body]).toEqual([unknown.statusCode, unknown.body]);
    expect(outcome(wrong)).toBe('wrong_credentials');
    expect(outcome(await post('login', { email: ` ${email.toUpperCase()}\n`, password: PASSWORD }))).toBe('ok');
  });

  test('ten guesses, spread over two servers, stop the guesser for 15 minutes but not the owner', async () => {
    const { email } = (await signUp()).account;
    for (let guess = 0; guess < 10; guess++)
      await [server, copy][guess % 2].call('POST', '/auth/login', {
        body: { email, password: 'wrong' },
        remoteAddress: STRANGER,
        headers: { 'x-forwarded-for': `198.51.100.${guess}` },
      });
    const stopped = await post('login', { email, password: PASSWORD }, STRANGER);
    expect([stopped.statusCode, stopped.json().message]).toEqual([429, expect.stringContaining('15 minutes')]);
    expect(Number(stopped.headers['retry-after'])).toBeGreaterThan(0);
    expect(outcome(await post('login', { email, password: PASSWORD }))).toBe('ok');
    await server.advance(16 * MINUTE);
    expect(outcome(await post('login', { email, password: PASSWORD }, STRANGER))).toBe('ok');
  });

  test('a code sets a new password and ends the other sessions', async () => {
    const { token, account } = await signUp();
    const { email } = account;
    await post('code/request', { email });
    const reset = await post('code/verify', {
      email,
      code: await latestCode(email),
      new_password: 'caf\u00e9 au lait',
    });
    expect([await statusWith(token), await statusWith(reset.json().token)]).toEqual([401, 200]);
    expect(outcome(await post('login', { email, password: PASSWORD }))).toBe('wrong_credentials');
    expect(outcome(await post('login', { email, password: 'cafe\u0301 au lait' }))).toBe('ok');
  });
});

describe('one-time codes', () => {
  test('a code works once, even when sent twice at once, however it is spaced', async () => {
    const { email, code } = await askForCode();
    const spaced = ` ${code.slice(0, 3)} ${code.slice(3)}`;
    const replies = await Promise.all([1, 2].map(() => post('code/verify', { email, code: spaced })));
    expect(replies.map(outcome).sort()).toEqual(['ok', 'wrong_code']);
  });

  test.each([
    [4, 'ok'],
    [5, 'wrong_code'],
  ])('after %i wrong tries the right code gives %s', async (tries, expected) => {
    const { email, code } = await askForCode();
    await Promise.all(Array.from({ length: tries }, () => post('code/verify', { email, code: anotherCode(code) })));
    expect(outcome(await post('code/verify', { email, code }))).toBe(expected);
  });

  test('a code expires after 15 minutes, and is then forgotten', async () => {
    const { email, code } = await askForCode();
    await server.advance(15 * MINUTE + 1);
    expect(outcome(await post('code/verify', { email, code }))).toBe('wrong_code');
    expect(await server.context.db.$count(oneTimeCodes)).toBe(0);
  });

  test("a code opens nobody else's account", async () => {
    const { code } = await askForCode();
    const { email } = (await server.signUp()).account;
    expect(outcome(await post('code/verify', { email, code }))).toBe('wrong_code');
  });

  test('known and unknown addresses get the same replies and the same limit, and only the known get mail', async () => {
    const emails = [(await server.signUp()).account.email, newEmail()];
    for (const email of emails) {
      const statuses = [];
      for (let ask = 0; ask < 11; ask++) statuses.push((await post('code/request', { email })).statusCode);
      expect(statuses).toEqual([...Array<number>(10).fill(202), 429]);
    }
    await Promise.all([server.advance(0), copy.advance(0)]);
    expect(emails.map((email) => smtp.mailTo(email).length)).toEqual([10, 0]);
  });

  test('a mail that the SMTP server turns away is sent later, and its address stays out of the log', async () => {
    const { email } = (await server.signUp()).account;
    smtp.refusing = true;
    await post('code/request', { email });
    await server.advance(0);
    smtp.refusing = false;
    expect(server.logLines.join()).toContain('A job failed');
    expect(server.logLines.join()).not.toContain(email);
    await copy.advance(MINUTE);
    expect(outcome(await post('code/verify', { email, code: await latestCode(email) }))).toBe('ok');
  });
});

describe('sessions', () => {
  test('signing out ends that session alone, on every server', async () => {
    const first = await signUp();
    const second: Session = (await post('login', { email: first.account.email, password: PASSWORD })).json();
    await server.call('POST', '/auth/logout', first);
    expect([await statusWith(first.token), await statusWith(second.token)]).toEqual([401, 200]);
  });

  test("a member's session ends after 90 idle days, and a staff session after 14", async () => {
    const [daily, idle, agent] = [await server.signUp(), await server.signUp(), await server.signUp('agent')];
    await server.advance(15 * DAY_MS);
    expect([await statusWith(daily.token), await statusWith(agent.token)]).toEqual([200, 401]);
    await server.advance(76 * DAY_MS);
    expect([await statusWith(daily.token), await statusWith(idle.token)]).toEqual([200, 401]);
  });
});
