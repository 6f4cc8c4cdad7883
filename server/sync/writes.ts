import { ageOn, localDateOf, shiftDate } from '@/domain/dates/localDate';
import { AGE_YEARS } from '@/domain/profile/profile';
import { checkRow, isStorable, type RowCheck } from '@/domain/sync/rowChecks';
import { compareVersions, editedVersion } from '@/domain/sync/rowVersions';
import { dateOfRow, SYNC_LIMITS, syncRowSchema, type RowResult, type SyncRow } from '@/domain/sync/syncProtocol';

import type { ServerContext } from '../context';
import { Refused } from '../http/refusals';
import { ACCOUNT_FULL, STORAGE_LIMITS } from '../limits/storageLimits';
import { findRows, keyText, type RowKey } from './reads';
import { upsertRows } from './statements';

export type RowContext = Pick<ServerContext, 'db' | 'now'>;

/** The sequence numbers that one write took. */
export type SeqRange = { first: number; last: number };

const SERVER_DEVICE = 'server';

const NO_ROOM: RowResult = {
  status: 'rejected',
  reason: ACCOUNT_FULL,
  message: `Your account already holds ${STORAGE_LIMITS.rowMegabytes} MB of entries, the most that we can keep. Delete some to make room.`,
};

const rowKeySchema = syncRowSchema.pick({ kind: true, id: true }).refine(isStorable);

/** By tomorrow's date, for members east of the server. The upper age is not checked, since members grow older. */
function isUnderAge(now: number, { kind, data }: SyncRow): boolean {
  if (kind !== 'profile' || !data) return false;
  return ageOn(String(data.birth_date), shiftDate(localDateOf(now), 1)) < AGE_YEARS.min;
}

function checkAt(now: number, sent: unknown): RowCheck {
  const check = checkRow(sent);
  if ('row' in check && isUnderAge(now, check.row))
    return { reason: 'invalid', message: `birth_date: Members must be at least ${AGE_YEARS.min}` };
  // Such a stamp would beat every honest edit until its time came. Clamping it would hide the change from its device.
  return 'row' in check && check.row.updated_at > now + SYNC_LIMITS.clockLeadMs
    ? { reason: 'clock_ahead', message: "updated_at: Is ahead of the server's clock" }
    : check;
}

function latestOfEachId(rows: readonly SyncRow[]): SyncRow[] {
  const latest = new Map<string, SyncRow>();
  for (const row of rows) {
    const rival = latest.get(keyText(row));
    if (!rival || compareVersions(row, rival) > 0) latest.set(keyText(row), row);
  }
  return [...latest.values()];
}

/** Rows that the server already has are sent again after a sign-in, and a full account must not reject those. */
function isNews(row: SyncRow, current: SyncRow | undefined): boolean {
  return !current || compareVersions(row, current) > 0;
}

/** The one way in for members' rows. Gives a result for each row sent, in order. */
export async function pushRows(
  { db, now }: RowContext,
  userId: string,
  sent: readonly unknown[],
): Promise<{ results: RowResult[]; took?: SeqRange }> {
  const checks = sent.map((row) => checkAt(now(), row));
  const rows = latestOfEachId(checks.flatMap((check) => ('row' in check ? check.row : [])));

  let took: SeqRange | undefined;
  let applied = new Set<SyncRow>();
  let full = false;
  if (rows.length > 0) {
    const [{ before, isFull, appliedPlaces }] = await upsertRows(db).execute({
      user: userId,
      count: rows.length,
      rows: JSON.stringify(rows.map((row, at) => ({ ...row, place: at + 1, date: dateOfRow(row) }))),
    });
    full = isFull;
    took = { first: before + 1, last: before + rows.length };
    applied = new Set(appliedPlaces.map((place) => rows[place - 1]));
  }

  const outcomes = checks.map((check, at): { result: RowResult; key?: RowKey; unapplied?: SyncRow } => {
    if (!('row' in check))
      return { result: { status: 'rejected', ...check }, key: rowKeySchema.safeParse(sent[at]).data };
    return applied.has(check.row)
      ? { result: { status: 'applied' } }
      : { result: { status: 'stale' }, key: check.row, unapplied: check.row };
  });
  const stored = await findRows(
    db,
    userId,
    outcomes.flatMap(({ key }) => key ?? []),
  );
  return {
    took,
    results: outcomes.map(({ result, key, unapplied }) => {
      const current = key && stored.get(keyText(key));
      return { ...(full && unapplied && isNews(unapplied, current) ? NO_ROOM : result), current };
    }),
  };
}

type Edit = RowKey & Pick<SyncRow, 'data'> & { updated_at?: number };

/**
 * Writes one row for a user and gives the version that then stands. Without `updated_at`, it counts as an edit made
 * now. Refuses what sync would reject.
 */
export async function saveRow(context: RowContext, userId: string, edit: Edit): Promise<SyncRow> {
  const check = checkRow({ ...edit, updated_at: 0, device_id: SERVER_DEVICE });
  if (!('row' in check)) throw new Refused(400, check.reason, check.message);
  const replaced = (await findRows(context.db, userId, [edit])).get(keyText(edit));
  const updated_at = edit.updated_at ?? editedVersion(replaced, context.now(), SERVER_DEVICE).updated_at;
  const row = { ...check.row, updated_at };
  const [{ reason, message = '', current }] = (await pushRows(context, userId, [row])).results;
  if (reason) throw new Refused(reason === ACCOUNT_FULL ? 409 : 400, reason, message);
  return current ?? row;
}
