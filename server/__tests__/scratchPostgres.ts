import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import pg from 'pg';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export interface ScratchPostgres {
  url: string;
  /** 'immediate' is a crash. */
  stop: (mode?: 'fast' | 'immediate') => Promise<void>;
  start: () => Promise<void>;
  /** Stops the cluster and deletes its files. */
  remove: () => Promise<void>;
}

/** Debian keeps PostgreSQL's server programs off the PATH. */
function program(name: string): string {
  const [newest] = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => +b - +a) : [];
  return newest ? path.join(DEBIAN_VERSIONS, newest, 'bin', name) : name;
}

/** PostgreSQL won't run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(execFileSync('id', [flag, 'nobody'])));
  return { uid, gid };
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A throwaway cluster on a free loopback port, with PostgreSQL's default durability. */
export async function startScratchPostgres(): Promise<ScratchPostgres> {
  const folder = mkdtempSync(path.join(tmpdir(), 'meal-planner-pg-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const run = async (name: string, ...args: string[]): Promise<void> =>
    void (await promisify(execFile)(program(name), ['-D', 'data', ...args], { cwd: folder, ...user }));

  const port = await freePort();
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=''`;
  const start = (): Promise<void> => run('pg_ctl', '-w', '-l', 'log', '-o', options, 'start');
  const stop = (mode = 'fast'): Promise<void> => run('pg_ctl', '-w', '-m', mode, 'stop');
  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync').catch((cause) => {
    throw new Error('This needs PostgreSQL 15 or later to be installed: initdb failed.', { cause });
  });
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      if (existsSync(path.join(folder, 'data/postmaster.pid'))) await stop('immediate');
      rmSync(folder, { recursive: true });
    },
  };
}

/** Makes an empty database in the cluster, and gives its URL. */
export async function createScratchDatabase(clusterUrl: string): Promise<string> {
  const url = new URL(clusterUrl);
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  url.pathname = name;
  return url.href;
}
