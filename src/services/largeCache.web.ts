import { clear, createStore, get, set } from 'idb-keyval';

import type * as Native from './largeCache';

// IndexedDB, so that a large catalog can't use up the localStorage quota that unsent rows need.
const copies = createStore('server-copies', 'texts');

export const readCached: typeof Native.readCached = async (name) => (await get<string>(name, copies)) ?? null;

export const writeCached: typeof Native.writeCached = async (name, text) => set(name, text, copies);

export const clearCached: typeof Native.clearCached = async () => clear(copies);
