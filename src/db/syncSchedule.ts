import type { LocalDate } from '@/domain/dates/localDate';
import { failureOf, type Failure } from '@/services/api';

import type { Replica } from './replica';
import type { Syncer } from './syncer';

// A burst of taps travels in one call.
const AFTER_WRITE_MS = 300;
const IDLE_MS = 20_000;
const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 30_000;

/** Decides when to sync: soon after a write, now and then while the app is in front, and again after a failure. */
export class SyncSchedule {
  /** Why the last sync failed, until one succeeds. */
  failure: Failure['kind'] | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private dueAt = Infinity;
  private retryMs = FIRST_RETRY_MS;
  private started = false;
  private inFront = true;
  private readonly wantedRanges = new Set<() => void>();

  constructor(
    private readonly replica: Replica,
    private readonly syncer: Syncer,
  ) {}

  start(): void {
    this.started = true;
    void this.syncNow();
  }

  stop(): void {
    this.started = false;
    this.syncer.stop();
    clearTimeout(this.timer);
  }

  afterWrite(): void {
    this.syncWithin(AFTER_WRITE_MS);
  }

  setInFront(inFront: boolean): void {
    this.inFront = inFront;
    // On the way out too: the system allows a few more seconds, which is enough to send the last taps.
    if (inFront || this.replica.waiting().length > 0) void this.syncNow();
  }

  /** Fetches an older range now and, should that fail, after each sync until the returned function is called. */
  want(kind: string, first: LocalDate, last: LocalDate): () => void {
    const fetchRange = (): void => void this.syncer.fetchOlder(kind, first, last).catch(() => {});
    fetchRange();
    this.wantedRanges.add(fetchRange);
    return () => void this.wantedRanges.delete(fetchRange);
  }

  /** Never rejects: the outcome is in `failure`. */
  async syncNow(): Promise<void> {
    if (!this.started) return;
    clearTimeout(this.timer);
    this.dueAt = Infinity;
    const { store } = this.replica;
    if (store.saveFailed) void store.save();
    try {
      await this.syncer.sync();
      this.failure = undefined;
      this.retryMs = FIRST_RETRY_MS;
      for (const fetchRange of this.wantedRanges) fetchRange();
      if (this.inFront) this.syncWithin(IDLE_MS);
    } catch (error) {
      this.failure = failureOf(error).kind;
      // Spread out, so that phones don't all come back to a recovering server at once.
      if (this.inFront || this.replica.waiting().length > 0) this.syncWithin(this.retryMs * (0.5 + Math.random() / 2));
      this.retryMs = Math.min(LAST_RETRY_MS, this.retryMs * 2);
    }
    store.announce();
  }

  private syncWithin(ms: number): void {
    const dueAt = performance.now() + ms;
    if (!this.started || dueAt >= this.dueAt) return;
    clearTimeout(this.timer);
    this.dueAt = dueAt;
    this.timer = setTimeout(() => void this.syncNow(), ms);
  }
}
