import { randomUUID } from 'node:crypto';

import type { Database } from './connection';
import { serverState } from './tables';

export async function beginNewEpoch(db: Database): Promise<void> {
  await db.update(serverState).set({ epoch: randomUUID() });
}
