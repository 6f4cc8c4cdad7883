import AsyncStorage from '@react-native-async-storage/async-storage';

import { api, bearer } from '@/services/api';
import { newId } from '@/services/ids';

import { LocalStore } from './localStore';
import type { OpenAccount } from './openAccount';
import { Replica } from './replica';
import { Syncer, type SyncServer } from './syncer';
import { SyncSchedule } from './syncSchedule';

// Bound to one token, so that one user's rows can never travel under the next user's.
function serverFor(token: string): SyncServer {
  const headers = { Authorization: bearer(token) };
  return {
    sync: async (request) => (await api.post('/sync', request, { headers })).data,
    logs: async (kind, params) => (await api.get(`/logs/${kind}`, { params, headers })).data,
  };
}

/** Loads a user's data from this device. Nothing is sent until its schedule starts. */
export async function loadAccountData(userId: string, token: string): Promise<OpenAccount> {
  const store = new LocalStore(AsyncStorage, userId);
  await store.load();
  // New at each launch: two tabs, or two phones set up from one backup, must never stamp alike.
  const deviceId = newId().slice(-12);
  const replica = new Replica(store, deviceId, () => Date.now());
  const syncer = new Syncer(replica, serverFor(token));
  return { store, replica, syncer, schedule: new SyncSchedule(replica, syncer), refusedWrite: false };
}
