import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { deleteAccount } from '../accounts/deletion';
import { oneTimeCodes, sessions } from '../accounts/tables';
import type { StoreContext } from '../context';
import { beginNewEpoch } from '../db/epoch';
import { dropJobsWith } from '../jobs/jobs';
import { OperatorError } from '../operatorError';

// Log collectors add prefixes to our lines, or quote them inside JSON of their own.
const DELETION = /deleted_account[\\":\s]+([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})/g;

/** The ids of the deleted accounts that these logs name. A .gz file is unpacked. */
export async function readDeletions(files: string[]): Promise<Set<string>> {
  const ids = new Set<string>();
  for (const file of files) {
    const bytes = createReadStream(file);
    const input = file.endsWith('.gz') ? pipeline(bytes, createGunzip(), () => undefined) : bytes;
    try {
      for await (const line of createInterface({ input })) for (const [, id] of line.matchAll(DELETION)) ids.add(id);
    } catch (error) {
      throw new OperatorError(`Cannot read ${file}: ${(error as Error).message}`);
    }
  }
  return ids;
}

/** Makes a restored database safe to serve, and gives how many accounts it deleted again. Safe to repeat. */
export async function finishRestore(context: StoreContext, deletions: Set<string>): Promise<number> {
  let repeated = 0;
  for (const id of deletions) if (await deleteAccount(context, id)) repeated += 1;
  await context.db.transaction(async (tx) => {
    // The backup may hold tokens and codes that were revoked or used since, and mail that was sent since.
    await tx.delete(sessions);
    await tx.delete(oneTimeCodes);
    await dropJobsWith(tx, {});
    await beginNewEpoch(tx);
  });
  return repeated;
}
