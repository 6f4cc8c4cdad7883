import { sessionSchema } from '@/domain/accounts/account';
import { api } from '@/services/api';
import { shareJsonFile } from '@/services/share';
import { eraseLocalAccount, startSession } from '@/stores/session';

import { syncNow } from './syncStatus';

export interface Credentials {
  email: string;
  password: string;
}

async function enterBy(route: string, body: object): Promise<void> {
  await startSession(sessionSchema.parse((await api.post(route, body)).data));
}

export function signInWithPassword(credentials: Credentials): Promise<void> {
  return enterBy('/auth/login', credentials);
}

/** A production server first wants the address confirmed by a mailed code. */
export async function startAccount(credentials: Credentials): Promise<'signedIn' | 'needsCode'> {
  const session = sessionSchema.safeParse((await api.post('/auth/register', credentials)).data).data;
  if (!session) return 'needsCode';
  await startSession(session);
  return 'signedIn';
}

export function confirmAccount(credentials: Credentials, code: string): Promise<void> {
  return enterBy('/auth/register/confirm', { ...credentials, code });
}

export async function requestCode(email: string): Promise<void> {
  await api.post('/auth/code/request', { email });
}

export function signInWithCode(email: string, code: string, newPassword: string): Promise<void> {
  return enterBy('/auth/code/verify', { email, code, new_password: newPassword || undefined });
}

const EXPORT_TIMEOUT_MS = 120_000;

export async function exportMyData(): Promise<void> {
  await syncNow();
  const { data } = await api.get('/account/export', { timeout: EXPORT_TIMEOUT_MS });
  await shareJsonFile('meal-planner-data.json', data);
}

export async function deleteMyAccount(): Promise<void> {
  await api.delete('/account');
  await eraseLocalAccount();
}
