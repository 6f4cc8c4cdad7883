import {
  decodeShelf,
  encodeShelf,
  KEPT_VALUE_PREFIX,
  placeOfName,
  PROGRESS_NAME,
  SET_ASIDE_PREFIX,
  userOfKey,
  userPrefix,
  type KeyValueStorage,
} from './storedFormat';

export async function storedUsers(storage: KeyValueStorage): Promise<string[]> {
  return [...new Set((await storage.getAllKeys()).flatMap((key) => userOfKey(key) ?? []))];
}

/**
 * Removes the cursor, and gives the user's other keys. A cursor that outlived its rows would hide them from the next
 * pull, and its absence tells another tab not to put them back.
 */
async function startClearing(storage: KeyValueStorage, userId: string): Promise<string[]> {
  await storage.multiRemove([userPrefix(userId) + PROGRESS_NAME]);
  return (await storage.getAllKeys()).filter((key) => userOfKey(key) === userId);
}

export async function eraseUser(storage: KeyValueStorage, userId: string): Promise<void> {
  const keys = await startClearing(storage, userId);
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** Removes whatever the server can give back, and leaves what exists only here for the user's next sign-in. */
export async function keepOnlyUnsent(storage: KeyValueStorage, userId: string): Promise<void> {
  const prefix = userPrefix(userId);
  for (const key of await startClearing(storage, userId)) {
    const name = key.slice(prefix.length);
    if (name.startsWith(KEPT_VALUE_PREFIX) || name.startsWith(SET_ASIDE_PREFIX)) continue;
    const { rows, whole } = decodeShelf(placeOfName(name) ? (await storage.multiGet([key]))[0][1] : null);
    if (!whole) continue;
    const text = encodeShelf(rows.filter((row) => row.unsent));
    await (text === null ? storage.multiRemove([key]) : storage.multiSet([[key, text]]));
  }
}
