import { mkdtempSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import pg from 'pg';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { type Session, sessionSchema } from '@/domain/accounts/account';

import {
  productionOn,
  runCommand,
  type ServerProcess,
  type Settings,
  startServerProcess,
} from '../../__tests__/commandLine';
import { codeIn, type LocalSmtp, startLocalSmtp } from '../../__tests__/localSmtp';
import { createScratchDatabase, type ScratchPostgres, startScratchPostgres } from '../../__tests__/scratchPostgres';
import { openPostgres } from '../../db/postgres';
import { createLiveBus } from '../../live/liveBus';
import { createLog } from '../../log';

const password = 'correct horse battery';
const PATIENTLY = { timeout: 60_000 };

// Real processes on a cluster of their own, which these tests stop and start.
describe.runIf(process.env.TEST_DATABASE_URL)('two production servers', () => {
  let folder: string;
  let postgres: ScratchPostgres;
  let smtp: LocalSmtp;
  let settings: Settings;
  let first: ServerProcess, second: ServerProcess;

  beforeAll(async () => {
    folder = mkdtempSync(path.join(tmpdir(), 'meal-planner-backups-'));
    [postgres, smtp] = await Promise.all([startScratchPostgres(), startLocalSmtp()]);
    settings = productionOn(postgres.url, smtp.url);
    // Both find the database empty.
    [first, second] = await Promise.all([startServerProcess(settings), startServerProcess(settings)]);
  });
  afterAll(async () => {
    await Promise.all([first?.stop(), second?.stop()]);
    await Promise.all([postgres.remove(), smtp.close()]);
    rmSync(folder, { recursive: true });
  });

  const run = (command: string, overrides?: Settings) => runCommand(command.split(' '), { ...settings, ...overrides });
  const mailedCode = (email: string): Promise<string> => vi.waitFor(() => codeIn(smtp.mailTo(email)[0]), PATIENTLY);
  const logWeight = (server: ServerProcess, { token }: Session, date: string) =>
    server.call('POST', '/logs/weight_log', { token, body: { date, kg: 71.375 } });

  async function signUp(email: string): Promise<Session> {
    await first.call('POST', '/auth/register', { body: { email, password } });
    const body = { email, password, code: await mailedCode(email) };
    return sessionSchema.parse((await second.call('POST', '/auth/register/confirm', { body })).body);
  }

  test('have no demo account or samples, and open the catalog only while the operator grants it', async () => {
    expect((await first.call('GET', '/config')).body.demo).toBe(false);
    const demoLogin = { email: 'member@example.com', password: 'demo-password' };
    expect((await first.call('POST', '/auth/login', { body: demoLogin })).body.code).toBe('wrong_credentials');

    const ann = await signUp('ann@example.com');
    expect(smtp.mailTo('ann@example.com')).toHaveLength(1);
    expect((await first.call('GET', '/recipes', ann)).body.code).toBe('subscription_required');
    expect((await run('subscription grant Ann@example.com general --until 2099-01-31')).output).toContain(
      'until 2099-01-31',
    );
    expect((await second.call('GET', '/recipes', ann)).body).toEqual({ recipes: [] });
    await run('subscription revoke ann@example.com general');
    expect((await first.call('GET', '/recipes', ann)).status).toBe(403);
  });

  test('let in a staff account that the operator made, until its role changes', async () => {
    const email = 'sam@example.com';
    await run(`account create ${email} --role agent`);
    await first.call('POST', '/auth/code/request', { body: { email } });
    const verified = await second.call('POST', '/auth/code/verify', { body: { email, code: await mailedCode(email) } });
    const sam = sessionSchema.parse(verified.body);
    expect((await first.call('GET', '/support/inbox', sam)).status).toBe(200);
    await run(`account role ${email} editor`);
    expect((await first.call('GET', '/support/inbox', sam)).status).toBe(401);
    expect((await run('account staff')).output).toBe(`editor\t${email}\n`);
    expect(await run('account role no@example.com agent')).toEqual({
      code: 1,
      output: 'No account has the address no@example.com.\n',
    });
  });

  test('answer 503 while the database is down, then serve and pass live messages again', async () => {
    const bea = await signUp('bea@example.com');
    const log = createLog('silent');
    const connection = openPostgres(postgres.url, log);
    const live = await createLiveBus(connection, log);
    const heard: unknown[] = [];
    live.onResume(() => heard.push('resumed'));
    live.subscribe('greetings', (message) => heard.push(message));

    await postgres.stop('immediate');
    for (const reply of [await first.call('GET', '/health'), await logWeight(second, bea, '2027-01-04')])
      expect([reply.status, reply.body.code]).toEqual([503, 'unavailable']);
    await postgres.start();

    expect((await logWeight(second, bea, '2027-01-04')).status).toBe(200);
    await vi.waitFor(() => expect(heard).toEqual(['resumed']), PATIENTLY);
    await live.publish('greetings', { hello: true });
    await vi.waitFor(() => expect(heard).toEqual(['resumed', { hello: true }]), PATIENTLY);
    await connection.close();
  });

  test('are restored from a backup and their logs, with everyone signed out and no deleted account back', async () => {
    const [stays, leaves] = [await signUp('stays@example.com'), await signUp('leaves@example.com')];
    await logWeight(first, stays, '2027-01-04');
    const { cursor } = (await first.call('POST', '/sync', { ...stays, body: {} })).body;
    expect((await run(`backup ${folder}`)).code).toBe(0);
    const backup = path.join(folder, readdirSync(folder)[0]);
    expect(statSync(backup).mode & 0o077).toBe(0);
    await second.call('DELETE', '/account', leaves);
    expect((await run('deletions')).output).toContain(leaves.account.id);

    const logs = path.join(folder, 'servers.log');
    await vi.waitFor(() => expect(second.output()).toContain(leaves.account.id), PATIENTLY);
    writeFileSync(logs, first.output() + second.output());
    const restore = `restore ${backup} --deletions ${logs}`;
    expect((await run(restore)).output).toContain('is not empty');
    const fresh = { DATABASE_URL: await createScratchDatabase(postgres.url) };
    expect((await run(restore, fresh)).output).toContain('Repeated: 1.');

    const restored = await startServerProcess({ ...settings, ...fresh });
    const signIn = ({ account: { email } }: Session) =>
      restored.call('POST', '/auth/login', { body: { email, password } });
    expect((await restored.call('GET', '/account', stays)).body.code).toBe('signed_out');
    expect((await restored.call('GET', '/account', leaves)).body.code).toBe('account_deleted');
    expect((await signIn(leaves)).body.code).toBe('wrong_credentials');
    const { token } = sessionSchema.parse((await signIn(stays)).body);
    expect((await restored.call('POST', '/sync', { token, body: { cursor } })).body).toMatchObject({
      restarted: true,
      rows: [{ data: { kg: 71.375 } }],
    });
    await restored.stop();
  });

  test('finish a call that is under way when told to stop, and log only JSON, with nothing private', async () => {
    const cleo = await signUp('cleo@example.com');
    const blocker = new pg.Client(postgres.url);
    await blocker.connect();
    await blocker.query('begin; lock table member_rows');
    const underWay = logWeight(first, cleo, '2027-01-04');
    await vi.waitFor(
      async () => expect((await blocker.query('select 1 from pg_locks where not granted')).rowCount).toBe(1),
      PATIENTLY,
    );
    const exitCode = first.stop();
    await vi.waitFor(() => expect(first.output()).toContain('Stopping'), PATIENTLY);
    await blocker.end();
    expect([(await underWay).status, await exitCode, await second.stop('SIGINT')]).toEqual([200, 0, 0]);

    const logged = first.output() + second.output();
    for (const line of logged.trim().split('\n')) expect(JSON.parse(line)).toHaveProperty('level');
    for (const secret of ['@example.com', password, cleo.token, '71.375']) expect(logged).not.toContain(secret);
  });
});
