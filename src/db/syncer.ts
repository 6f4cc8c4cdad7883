import type { LocalDate } from '@/domain/dates/localDate';
import { isMonthKept, lastDayOf, monthOf, monthsBetween, type Month } from '@/domain/sync/retention';
import {
  logPageSchema,
  SYNC_LIMITS,
  syncReplySchema,
  type SyncRequest,
  type SyncRow,
} from '@/domain/sync/syncProtocol';

import type { Replica } from './replica';
import { withoutMarks } from './storedFormat';

export type SyncServer = {
  sync(request: SyncRequest): Promise<unknown>;
  logs(kind: string, query: { from: LocalDate; to: LocalDate; after?: number }): Promise<unknown>;
};

// A character is at most three bytes of UTF-8, so this stays under the server's limit.
const CHARACTERS_PER_PUSH = SYNC_LIMITS.bodyBytes / 4;
// A row's stamp is put right in one try. This many in a row means that the server's own clock is unsteady.
const MOST_RESTAMPS = 3;

/** Talks to the server for one replica, one call at a time. */
export class Syncer {
  private running: Promise<void> | undefined;
  private askedAgain = false;
  private stopped = false;
  private readonly fetchedMonths = new Set<string>();
  private readonly fetching = new Map<string, Promise<void>>();

  constructor(
    private readonly replica: Replica,
    private readonly server: SyncServer,
  ) {}

  /** Pushes and pulls until nothing is left. If a sync is under way, it makes one more call and serves both. */
  sync(): Promise<void> {
    this.askedAgain = true;
    this.running ??= this.run().finally(() => {
      this.running = undefined;
    });
    return this.running;
  }

  /** Replies that arrive from now on are dropped. */
  stop(): void {
    this.stopped = true;
  }

  holds(kind: string, first: LocalDate, last: LocalDate): boolean {
    return this.missingMonths(kind, first, last).length === 0;
  }

  /** Fetches the months of a range that this device doesn't keep. They stay in memory, and syncs keep them current. */
  async fetchOlder(kind: string, first: LocalDate, last: LocalDate): Promise<void> {
    for (const month of this.missingMonths(kind, first, last).reverse()) {
      const key = `${kind} ${month}`;
      if (this.fetchedMonths.has(key)) continue;
      const fetching = this.fetching.get(key) ?? this.fetchMonth(kind, month).finally(() => this.fetching.delete(key));
      this.fetching.set(key, fetching);
      await fetching;
    }
  }

  private missingMonths(kind: string, first: LocalDate, last: LocalDate): Month[] {
    const { keep_from } = this.replica.store.progress;
    if (keep_from === null || isMonthKept(kind, monthOf(first), keep_from)) return [];
    return monthsBetween(first, last).filter(
      (month) => !isMonthKept(kind, month, keep_from) && !this.fetchedMonths.has(`${kind} ${month}`),
    );
  }

  private async fetchMonth(kind: string, month: Month): Promise<void> {
    const range = { from: `${month}-01`, to: lastDayOf(month) };
    for (let after: number | null = 0; after !== null && !this.stopped;) {
      const page = logPageSchema.parse(await this.server.logs(kind, { ...range, after }));
      if (this.stopped) return;
      this.replica.receive(page.rows);
      after = page.next;
      if (after === null) this.fetchedMonths.add(`${kind} ${month}`);
      this.replica.store.announce();
    }
  }

  private async run(): Promise<void> {
    const { replica } = this;
    let restamps = 0;
    while (this.askedAgain && !this.stopped) {
      this.askedAgain = false;
      const { cursor } = replica.store.progress;
      // Without a cursor, nothing says which database acknowledged the rows that we hold.
      if (cursor === null) replica.resendAll();
      const rows = this.nextPush();
      const reply = syncReplySchema.parse(await this.server.sync({ cursor, rows }));
      if (this.stopped) return;
      if (reply.results.length !== rows.length) throw new Error('The server did not answer for every row.');
      // The cursor was dropped meanwhile, to fetch a damaged shelf again; this reply's would skip it.
      if (cursor !== replica.store.progress.cursor) {
        this.askedAgain = true;
        continue;
      }
      if (reply.restarted || cursor === null) this.fetchedMonths.clear();
      replica.acceptReply(rows, reply);

      const restamped = reply.results.filter(({ reason }) => reason === 'clock_ahead').length;
      // New stamps are stored before they are sent.
      if (restamped > 0) await replica.store.save();
      restamps = restamped > 0 && restamped === rows.length ? restamps + 1 : 0;
      if (reply.more || (replica.readyToSend().length > 0 && restamps < MOST_RESTAMPS)) this.askedAgain = true;
    }
  }

  private nextPush(): SyncRow[] {
    const rows: SyncRow[] = [];
    let characters = 0;
    for (const row of this.replica.readyToSend().slice(0, SYNC_LIMITS.rowsPerPush)) {
      characters += JSON.stringify(row).length;
      if (rows.length > 0 && characters > CHARACTERS_PER_PUSH) break;
      rows.push(withoutMarks(row));
    }
    return rows;
  }
}
