import { isMonthKept } from '@/domain/sync/retention';

import { mergeStoredShelf } from './otherWriters';
import { RowTable, type Shelf } from './rowTable';
import { RowViews } from './rowViews';
import {
  decodeProgress,
  encodeShelf,
  encodeValue,
  KEPT_VALUE_PREFIX,
  NO_PROGRESS,
  placeOfName,
  PROGRESS_NAME,
  SET_ASIDE_PREFIX,
  shelfName,
  UNDATED,
  userPrefix,
  VALUE_PREFIX,
  type KeyValueStorage,
  type SyncProgress,
} from './storedFormat';

const isValueName = (name: string): boolean => name.startsWith(VALUE_PREFIX) || name.startsWith(KEPT_VALUE_PREFIX);

/** One user's data on this device: changed in memory at once, and written to storage right behind. */
export class LocalStore {
  readonly table = new RowTable({
    onChanged: (shelf) => {
      this.unsavedShelves.add(shelf);
      this.saveSoon();
    },
    onUnreadable: (shelf, text) => this.setShelfAside(shelf, text),
  });
  readonly views = new RowViews(this.table);
  progress = NO_PROGRESS;
  /** Some changes are only in memory. */
  saveFailed = false;
  /** Something stored could not be read, and was set aside. */
  foundUnreadable = false;

  private readonly prefix: string;
  private readonly values = new Map<string, string>();
  private readonly unsavedShelves = new Set<Shelf>();
  /** Null removes the entry. */
  private readonly unsavedTexts = new Map<string, string | null>();
  private readonly listeners = new Set<() => void>();
  private savedProgress = NO_PROGRESS;
  private queue = Promise.resolve();
  private saveQueued = false;
  private closed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.prefix = userPrefix(userId);
  }

  /** If storage can't be read, the store starts empty. Nothing is lost by that: a save reads before it writes. */
  async load(): Promise<void> {
    let texts: Map<string, string>;
    try {
      const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
      const names = keys.map((key) => key.slice(this.prefix.length));
      texts = await this.read(names.filter((name) => !name.startsWith(SET_ASIDE_PREFIX)));
    } catch {
      this.foundUnreadable = true;
      return;
    }
    this.progress = this.savedProgress = decodeProgress(texts.get(PROGRESS_NAME));
    for (const [name, text] of texts) if (isValueName(name)) this.values.set(name, text);
    this.table.load(
      [...texts].flatMap(([name, text]) => {
        const place = placeOfName(name);
        return place ? { place, text } : [];
      }),
    );
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Tells subscribers to read again. Whoever changes rows calls it once, after the last of them. */
  announce(): void {
    for (const listener of [...this.listeners]) listener();
  }

  setProgress(change: Partial<SyncProgress>): void {
    const movedOn = change.keep_from !== undefined && change.keep_from !== this.progress.keep_from;
    this.progress = { ...this.progress, ...change };
    if (movedOn) {
      for (const shelf of this.table.shelves()) if (!this.isKept(shelf)) this.unsavedShelves.add(shelf);
    }
    this.saveSoon();
  }

  valueText(name: string): string | undefined {
    return this.values.get(name);
  }

  setValueText(name: string, text: string): void {
    this.values.set(name, text);
    this.unsavedTexts.set(name, text);
    this.saveSoon();
    this.announce();
  }

  setValueAside(name: string, text: string): void {
    this.setAside(name, text);
    this.values.delete(name);
    this.unsavedTexts.set(name, null);
  }

  /** Takes in an entry that another tab changed. */
  refresh(key: string): Promise<void> {
    if (!key.startsWith(this.prefix)) return this.queue;
    const name = key.slice(this.prefix.length);
    const place = placeOfName(name);
    return this.enqueue(async () => {
      const stored = await this.read([name, PROGRESS_NAME]);
      // The other tab is clearing this user away, and starts with the progress. Merging would put our rows back.
      if (this.savedProgress !== NO_PROGRESS && !stored.has(PROGRESS_NAME)) return;
      const text = stored.get(name) ?? null;
      if (place) {
        const shelf = this.table.shelfAt(place);
        const wasUnsaved = this.unsavedShelves.has(shelf);
        // Writing back what the other tab just wrote would set the two answering each other.
        if (this.merge(shelf, text) || wasUnsaved) this.unsavedShelves.add(shelf);
        else this.unsavedShelves.delete(shelf);
        this.saveSoon();
      } else if (text !== null && isValueName(name) && !this.unsavedTexts.has(name)) {
        this.values.set(name, text);
      }
    });
  }

  /** Resolves once everything is stored, or has failed to be. */
  save(): Promise<void> {
    return this.enqueue(async () => {
      this.saveQueued = false;
      await this.saveTexts();
      // The cursor is stored after the rows that it stands for.
      const { progress } = this;
      while (this.unsavedShelves.size > 0) await this.saveShelves();
      if (progress !== this.savedProgress) await this.write([[PROGRESS_NAME, encodeValue(progress)]]);
      this.savedProgress = progress;
      this.saveFailed = false;
    });
  }

  /** Stores what is left, and never touches storage again. */
  async close(): Promise<void> {
    await this.save();
    this.abandon();
  }

  abandon(): void {
    this.closed = true;
  }

  private enqueue(work: () => Promise<void>): Promise<void> {
    this.queue = this.queue
      .then(() => (this.closed ? undefined : work()))
      .catch(() => {
        this.saveFailed = true;
      })
      .then(() => this.announce());
    return this.queue;
  }

  private saveSoon(): void {
    if (this.saveQueued) return;
    this.saveQueued = true;
    void this.save();
  }

  private async saveTexts(): Promise<void> {
    const texts = [...this.unsavedTexts];
    await this.write(texts);
    for (const [name, text] of texts) if (this.unsavedTexts.get(name) === text) this.unsavedTexts.delete(name);
  }

  private async saveShelves(): Promise<void> {
    const known = new Map<Shelf, string | null>();
    // Merging can change further shelves, and so can a tap while we wait. All are written together.
    for (let unread; (unread = [...this.unsavedShelves].filter((shelf) => !known.has(shelf))).length > 0;) {
      const stored = await this.read(unread.map(shelfName));
      for (const shelf of unread) {
        this.merge(shelf, stored.get(shelfName(shelf)) ?? null);
        known.set(shelf, shelf.text);
      }
    }
    const writes = [...known.keys()].map((shelf) => ({
      shelf,
      moved: shelf.movedOut.length,
      text: this.encode(shelf),
    }));
    this.unsavedShelves.clear();
    try {
      if (this.unsavedTexts.size > 0) await this.saveTexts();
      const changed = writes.filter(({ shelf, text }) => text !== shelf.text);
      // Emptied shelves go first, which makes room on a full phone.
      for (const emptied of [true, false]) {
        const batch = changed.filter(({ text }) => (text === null) === emptied);
        await this.write(batch.map(({ shelf, text }) => [shelfName(shelf), text]));
      }
    } catch (error) {
      for (const { shelf } of writes) this.unsavedShelves.add(shelf);
      throw error;
    }
    for (const { shelf, moved, text } of writes) {
      shelf.text = text;
      if (shelf.movedOut.splice(0, moved).length > 0) this.unsavedShelves.add(shelf);
    }
  }

  private encode(shelf: Shelf): string | null {
    const rows = [...shelf.movedOut, ...this.table.rowsOn(shelf)];
    return encodeShelf(this.isKept(shelf) ? rows : rows.filter((row) => row.unsent));
  }

  private isKept({ kind, month }: Shelf): boolean {
    return month === UNDATED || isMonthKept(kind, month, this.progress.keep_from);
  }

  /** Says whether the stored text lacks rows that we hold. */
  private merge(shelf: Shelf, text: string | null): boolean {
    if (text === shelf.text) return false;
    const { readable, lacksOurRows } = mergeStoredShelf(this.table, shelf, text);
    if (!readable && text !== null) this.setShelfAside(shelf, text);
    return lacksOurRows || !readable;
  }

  /** Keeps a copy of an entry that can't be read, before anything is written over it. */
  private setAside(name: string, text: string): void {
    this.unsavedTexts.set(`${SET_ASIDE_PREFIX}${name}:${text.length}`, text);
    this.foundUnreadable = true;
    this.saveSoon();
  }

  private setShelfAside(shelf: Shelf, text: string): void {
    this.setAside(shelfName(shelf), text);
    this.unsavedShelves.add(shelf);
    // Pulling from the start brings back whatever the server has of it.
    this.setProgress({ cursor: null });
  }

  private async read(names: readonly string[]): Promise<Map<string, string>> {
    const entries = names.length > 0 ? await this.storage.multiGet(names.map((name) => this.prefix + name)) : [];
    return new Map(entries.flatMap(([key, text]) => (text === null ? [] : [[key.slice(this.prefix.length), text]])));
  }

  private async write(entries: readonly (readonly [string, string | null])[]): Promise<void> {
    if (this.closed) return;
    const removed = entries.flatMap(([name, text]) => (text === null ? this.prefix + name : []));
    const set = entries.flatMap<[string, string]>(([name, text]) =>
      text === null ? [] : [[this.prefix + name, text]],
    );
    if (set.length > 0) await this.storage.multiSet(set);
    if (removed.length > 0) await this.storage.multiRemove(removed);
  }
}
