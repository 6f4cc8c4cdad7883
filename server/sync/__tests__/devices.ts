import { eq } from 'drizzle-orm';

import { MemoryStorage } from '@/db/__tests__/memoryStorage';
import { LocalStore } from '@/db/localStore';
import { Replica } from '@/db/replica';
import { Syncer, type SyncServer } from '@/db/syncer';
import type { Session } from '@/domain/accounts/account';

import type { TestServer } from '../../__tests__/testServer';
import { memberRows, rowCounters } from '../tables';

type Fault = {
  lose?: 'request' | 'reply';
  /** Runs after the server has answered, before the device hears of it. */
  meanwhile?: () => unknown;
};

let launches = 0;

/** The app's own storage and sync code, on a storage, clock and network that a test controls. */
export class Device {
  store!: LocalStore;
  replica!: Replica;
  syncer!: Syncer;
  clockSkew = 0;
  calls = 0;
  /** Strikes the next call. */
  fault: Fault | undefined;

  private constructor(
    private readonly server: TestServer,
    private readonly session: Session,
    readonly storage: MemoryStorage,
  ) {}

  static async start(server: TestServer, session: Session, storage = new MemoryStorage()): Promise<Device> {
    const device = new Device(server, session, storage);
    await device.launch();
    return device;
  }

  /** Ends the app without warning, and starts it again from what is stored. */
  async launch(): Promise<void> {
    this.store?.abandon();
    this.syncer?.stop();
    this.store = new LocalStore(this.storage, this.session.account.id);
    await this.store.load();
    launches += 1;
    // Mixed case and punctuation, which a database's own collation would order differently from JavaScript.
    const deviceId = `${'aB_Z-9'[launches % 6]}${launches}`;
    this.replica = new Replica(this.store, deviceId, () => this.server.context.now() + this.clockSkew);
    this.syncer = new Syncer(this.replica, this.network);
  }

  async relaunch(): Promise<void> {
    await this.store.save();
    await this.launch();
  }

  async sync(fault?: Fault): Promise<void> {
    this.fault = fault;
    await this.syncer.sync().catch((error) => {
      if (!fault?.lose) throw error;
    });
    await this.store.save();
  }

  private readonly network: SyncServer = {
    sync: (body) => this.call('POST', '/sync', body),
    logs: (kind, { from, to, after }) => this.call('GET', `/logs/${kind}?from=${from}&to=${to}&after=${after}`),
  };

  private async call(method: 'GET' | 'POST', path: string, body?: object): Promise<unknown> {
    const { fault } = this;
    this.fault = undefined;
    this.calls += 1;
    if (fault?.lose === 'request') throw new Error('The request was lost.');
    const reply = await this.server.call(method, path, { token: this.session.token, body });
    if (reply.statusCode !== 200) throw new Error(`${reply.statusCode} ${reply.body}`);
    await fault?.meanwhile?.();
    if (fault?.lose === 'reply') throw new Error('The reply was lost.');
    return reply.json();
  }
}

/** Copies a member's rows on the server, and gives the function that puts the copy back. */
export async function backUp({ context: { db } }: TestServer, { account }: Session): Promise<() => Promise<void>> {
  const counters = await db.select().from(rowCounters).where(eq(rowCounters.user_id, account.id));
  const rows = await db.select().from(memberRows).where(eq(memberRows.user_id, account.id));
  return async () => {
    await db.delete(rowCounters).where(eq(rowCounters.user_id, account.id));
    if (counters.length > 0) await db.insert(rowCounters).values({ ...counters[0], bytes: 0 });
    if (rows.length > 0) await db.insert(memberRows).values(rows);
  };
}
