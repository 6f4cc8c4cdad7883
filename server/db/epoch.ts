import { randomUUID } from 'node:crypto';

import type { Database } from './connection';
import { serverState } from './tables';

export async function readEpoch(db: Database): Promise<string> {
  const [{ epoch }] = await db.select({ epoch: serverState.epoch }).from(serverState);
  return epoch;
}

export async function beginNewEpoch(db: Database): Promise<void> {
  await db.update(serverState).set({ epoch: randomUUID() });
}
