import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import * as SecureStore from 'expo-secure-store';

import { replyWith } from '@/db/__tests__/localDevice';
import { water } from '@/db/__tests__/sampleRows';
import { openAccount } from '@/db/openAccount';
import { readRows, writeRows } from '@/db/rows';
import type { Session } from '@/domain/accounts/account';
import { useRowsOn } from '@/hooks/rows';
import { useSession } from '@/hooks/session';
import { syncNow } from '@/hooks/syncStatus';
import { api, failureOf } from '@/services/api';

import { exerciseCatalog, reloadCatalogs } from '../catalog';
import { restoreSession, signOut, startSession, useSessionStore } from '../session';

const mockKeychain = new Map<string, string>();
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => void mockKeychain.delete(key),
}));
const mockFiles = new Map<string, string>();
jest.mock('@/services/largeCache', () => ({
  readCached: async (name: string) => mockFiles.get(name) ?? null,
  writeCached: async (name: string, text: string) => void mockFiles.set(name, text),
  clearCached: async () => mockFiles.clear(),
}));

const DAY = '2026-03-10';
const sessionOf = (name: string, digit: number): Session => ({
  token: `${name}-token`,
  account: { id: `6f1c2a52-7d0e-4b7a-9c55-0d3f5b1e8a1${digit}`, email: `${name}@example.com`, role: 'member' },
});
const [ANN, BOB] = [sessionOf('ann', 1), sessionOf('bob', 2)];
const MARCH = {
  id: 'march',
  name: 'Seated march',
  focus: 'cardio',
  unit: 'seconds',
  default_amount: 30,
  description: 'Lift each knee in turn.',
  gentle: true,
  image_url: null,
  published: true,
  archived: false,
};

type Answer = { status: number; data?: unknown; headers?: object } | 'offline';
let answer: (request: InternalAxiosRequestConfig) => Answer | Promise<Answer>;
let requests: InternalAxiosRequestConfig[];

api.defaults.adapter = async (config) => {
  requests.push(config);
  const reply = await answer(config);
  if (reply === 'offline') throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  const response = { data: '', headers: {}, statusText: '', config, ...reply };
  if (config.validateStatus?.(reply.status)) return response;
  throw new AxiosError('Refused', 'ERR_BAD_REQUEST', config, null, response);
};

function working({ url, data, headers }: InternalAxiosRequestConfig): Answer {
  if (url === '/sync') {
    const results = JSON.parse(data).rows.map(() => ({ status: 'applied' }));
    return { status: 200, data: replyWith({ results }) };
  }
  if (headers.get('If-None-Match') === '"1"') return { status: 304 };
  const exercises = [MARCH, { ...MARCH, id: 'later', unit: 'miles' }];
  return { status: 200, data: { recipes: [], challenges: [], exercises }, headers: { etag: '"1"' } };
}

const refusing = (status: number, code: string) => () => ({ status, data: { code, message: 'No.' } });
const storedText = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const glasses = () => readRows('water_log').map(({ id }) => id);
const sentBy = ({ token }: Session) =>
  requests
    .filter(({ url, headers }) => url === '/sync' && headers.get('Authorization') === `Bearer ${token}`)
    .flatMap(({ data }) => JSON.parse(data).rows.map(({ id }: { id: string }) => id));

/** Leaves Ann signed in and offline, with one glass sent and one not. */
async function annWithAnUnsentGlass() {
  await startSession(ANN);
  writeRows([water('glass-sent', DAY)]);
  await Promise.all([syncNow(), reloadCatalogs()]);
  answer = () => 'offline';
  writeRows([water('glass-waiting', DAY)]);
  await syncNow();
  requests = [];
}

async function relaunch() {
  await openAccount()?.store.save();
  mockKeychain.set('session-token', `${mockKeychain.get('session-token')}-again`);
  await restoreSession();
}

beforeEach(() => {
  requests = [];
  answer = working;
});
afterEach(async () => {
  await act(signOut);
  await AsyncStorage.clear();
});

describe('the session', () => {
  it('keeps the token in the keychain alone', async () => {
    await startSession(ANN);
    expect(await SecureStore.getItemAsync('session-token')).toBe(ANN.token);
    expect(await storedText()).not.toContain(ANN.token);
  });

  it('ignores a token that outlived a reinstall', async () => {
    mockKeychain.set('session-token', ANN.token);
    await restoreSession();
    expect(useSessionStore.getState().status).toBe('signedOut');
  });

  it('is not ready on a new device until the first pull is done', async () => {
    answer = () => 'offline';
    await startSession(ANN);
    await syncNow();
    const { result } = await renderHook(useSession);
    expect(result.current).toMatchObject({ status: 'signedIn', rowsReady: false });
    answer = working;
    await act(syncNow);
    expect(result.current.rowsReady).toBe(true);
  });

  it('starts from stored rows and catalog while the server never answers', async () => {
    await annWithAnUnsentGlass();
    answer = () => new Promise(() => {});
    await relaunch();
    await waitFor(() => expect(exerciseCatalog.getState()).toMatchObject({ status: 'ready', items: [MARCH] }));
    expect(glasses()).toEqual(['glass-sent', 'glass-waiting']);
    expect(openAccount()?.store.progress.caught_up).toBe(true);
  });

  it('returns to sign-in on a 401, and resumes the queue for the same user', async () => {
    await annWithAnUnsentGlass();
    answer = refusing(401, 'signed_out');
    await syncNow();
    await waitFor(() => expect(useSessionStore.getState().ended?.reason).toBe('expired'));
    expect(glasses()).toEqual([]);

    answer = working;
    const again = { ...ANN, token: 'new' };
    await startSession(again);
    await syncNow();
    expect([glasses(), sentBy(again)]).toEqual([['glass-sent', 'glass-waiting'], ['glass-waiting']]);
  });

  it("keeps only unsent rows at sign-out, out of the next user's sight and calls", async () => {
    await annWithAnUnsentGlass();
    await signOut();
    expect(await storedText()).not.toContain('glass-sent');
    answer = working;
    await startSession(BOB);
    await syncNow();
    expect([glasses(), sentBy(BOB)]).toEqual([[], []]);

    await startSession(ANN);
    await syncNow();
    expect(sentBy(ANN)).toEqual(['glass-waiting']);
  });

  it("doesn't let a late 401 for one user sign out the next", async () => {
    await startSession(ANN);
    let refuse!: (late: Answer) => void;
    answer = (request) => (request.url === '/late' ? new Promise((resolve) => (refuse = resolve)) : working(request));
    const late = api.get('/late').catch(failureOf);
    await startSession(BOB);
    refuse(refusing(401, 'account_deleted')());
    await late;
    await restoreSession();
    expect(useSessionStore.getState().account).toEqual(BOB.account);
  });

  it('wipes this device when the account was deleted on another', async () => {
    await annWithAnUnsentGlass();
    answer = refusing(401, 'account_deleted');
    await syncNow();
    await waitFor(async () => expect([await storedText(), mockKeychain.size, mockFiles.size]).toEqual(['[]', 0, 0]));
    expect(useSessionStore.getState().ended?.reason).toBe('deleted');
  });
});

describe('the catalog', () => {
  it('stays as it is on a 304, empties when locked, and comes back when unlocked', async () => {
    await startSession(ANN);
    await reloadCatalogs();
    const before = exerciseCatalog.getState();
    await reloadCatalogs();
    expect(exerciseCatalog.getState()).toBe(before);

    answer = refusing(403, 'subscription_required');
    await reloadCatalogs();
    expect(exerciseCatalog.getState()).toMatchObject({ status: 'locked', items: [] });
    answer = working;
    await reloadCatalogs();
    expect(exerciseCatalog.getState()).toMatchObject({ status: 'ready', items: [MARCH] });
  });

  it.each<[string, Answer]>([
    ['offline', 'offline'],
    ['error', { status: 200, data: '<html>Sign in to the hotel Wi-Fi</html>' }],
  ])('says %s when it has no copy', async (status, reply) => {
    answer = () => reply;
    await startSession(ANN);
    await reloadCatalogs();
    expect(exerciseCatalog.getState().status).toBe(status);
  });
});

describe("a day's rows", () => {
  it('render again only when that day changes', async () => {
    await startSession(ANN);
    await syncNow();
    const read = jest.fn(() => useRowsOn('water_log', DAY));
    const { result } = await renderHook(read);
    await act(async () => void writeRows([water('other', '2026-03-09')]));
    await act(syncNow);
    expect(read).toHaveBeenCalledTimes(1);
    await act(async () => void writeRows([water('this', DAY)]));
    expect(result.current).toHaveLength(1);
  });

  it('of an old month arrive once the connection is back', async () => {
    await annWithAnUnsentGlass();
    const { result } = await renderHook(() => useRowsOn('water_log', '2024-01-05'));
    const rows = [{ ...water('old', '2024-01-05'), updated_at: 1, device_id: 'a' }];
    answer = (request) =>
      request.url === '/logs/water_log' ? { status: 200, data: { rows, next: null } } : working(request);
    await act(syncNow);
    await waitFor(() => expect(result.current).toMatchObject([{ id: 'old' }]));
  });
});
