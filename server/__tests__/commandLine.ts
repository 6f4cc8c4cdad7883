import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { freePort } from './scratchPostgres';

const CLI = ['--import', 'tsx', 'server/cli.ts'];

export type Settings = Record<string, string | undefined>;

export interface Answer {
  status: number;
  body: Record<string, unknown>;
}

export interface ServerProcess {
  url: string;
  pid: number;
  /** All that it has printed. */
  output: () => string;
  /** `path` leaves out /api. */
  call: (method: string, path: string, options?: { token?: string; body?: object }) => Promise<Answer>;
  /** Gives the exit code, or null if the signal ended it. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Only these settings reach a child, so that a developer's own DATABASE_URL is never touched. */
function environment(settings: Settings): NodeJS.ProcessEnv {
  return { PATH: process.env.PATH, NODE_ENV: 'production', ...settings };
}

export function productionOn(databaseUrl: string, smtpUrl: string): Settings {
  return { DATABASE_URL: databaseUrl, SMTP_URL: smtpUrl, MAIL_FROM: 'hello@example.com' };
}

export function runCommand(args: string[], settings: Settings = {}): Promise<{ code: number; output: string }> {
  return new Promise((resolve) => {
    execFile(process.execPath, [...CLI, ...args], { env: environment(settings) }, (error, stdout, stderr) =>
      resolve({ code: Number(error?.code ?? 0), output: stdout + stderr }),
    );
  });
}

/** Starts `serve`, or the given Node arguments, on a free loopback port, and waits until it is healthy. */
export async function startServerProcess(settings: Settings, args = [...CLI, 'serve']): Promise<ServerProcess> {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, args, { env: environment({ ...settings, PORT: String(port) }) });
  const closed = once(child, 'close');
  const printed: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (bytes: Buffer) => printed.push(bytes));
  const killWithUs = (): void => void child.kill('SIGKILL');
  process.once('exit', killWithUs);

  const server: ServerProcess = {
    url,
    pid: child.pid ?? 0,
    output: () => Buffer.concat(printed).toString(),
    async call(method, path, { token, body } = {}) {
      const headers = {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      };
      const reply = await fetch(`${url}/api${path}`, { method, headers, body: body && JSON.stringify(body) });
      return { status: reply.status, body: JSON.parse((await reply.text()) || '{}') };
    },
    async stop(signal = 'SIGTERM') {
      process.off('exit', killWithUs);
      child.kill(signal);
      return (await closed)[0];
    },
  };
  while ((await server.call('GET', '/health').catch(() => undefined))?.status !== 200) {
    if (child.exitCode !== null) throw new Error(`The server stopped at once:\n${server.output()}`);
    await sleep(50);
  }
  return server;
}
