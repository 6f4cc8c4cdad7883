import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { expect, type APIRequestContext, type Page } from '@playwright/test';

import { PROFILE } from '@/db/__tests__/sampleRows';
import type { Session } from '@/domain/accounts/account';
import type { Profile } from '@/domain/profile/profile';
import { SUBSCRIPTIONS, type Subscription } from '@/domain/subscriptions/entitlement';
import type { RowChange } from '@/domain/sync/rowKinds';
import type { TextSize } from '@/theme/textSize';

export const PASSWORD = 'demo-password';
const ROWS_A_CALL = 200;

export type TestSession = Session & { subscriptions?: readonly Subscription[] };

/** She is 70 all year, so her target is 1,743 calories on any date. */
function usualProfile(): Profile {
  const body = { height_cm: 163, weight_start_kg: 76, goal_kg: 76, activity: 'light' } as const;
  return { ...PROFILE, ...body, birth_date: `${new Date().getFullYear() - 70}-01-01`, created_at: Date.now() };
}

export const newEmail = () => `${randomUUID().slice(0, 13)}@example.com`;
export const asUser = ({ token }: Session) => ({ headers: { authorization: `Bearer ${token}` } });

export async function storeRows(request: APIRequestContext, session: Session, rows: RowChange[]) {
  for (let start = 0; start < rows.length; start += ROWS_A_CALL) {
    const stamped = rows
      .slice(start, start + ROWS_A_CALL)
      .map((row) => ({ ...row, updated_at: Date.now(), device_id: 'e2e' }));
    const { results } = await (await request.post('/api/sync', { ...asUser(session), data: { rows: stamped } })).json();
    expect(results.filter(({ status }: { status: string }) => status !== 'applied')).toEqual([]);
  }
}

interface NewMember {
  /** Null leaves the member to onboarding. */
  profile?: Partial<Profile> | null;
  subscriptions?: readonly Subscription[];
  rows?: RowChange[];
}

/** A fresh member, onboarded and with both subscriptions unless told otherwise. */
export async function newMember(
  request: APIRequestContext,
  { profile = {}, subscriptions = SUBSCRIPTIONS, rows = [] }: NewMember = {},
): Promise<TestSession> {
  const reply = await request.post('/api/auth/register', { data: { email: newEmail(), password: PASSWORD } });
  await expect(reply).toBeOK();
  const session: Session = await reply.json();
  const profileRows: RowChange[] = profile
    ? [{ kind: 'profile', id: 'profile', data: { ...usualProfile(), ...profile } }]
    : [];
  await storeRows(request, session, [...profileRows, ...rows]);
  return { ...session, subscriptions };
}

export async function signInAs(request: APIRequestContext, who: 'member' | 'editor' | 'agent'): Promise<TestSession> {
  return (await request.post('/api/auth/login', { data: { email: `${who}@example.com`, password: PASSWORD } })).json();
}

/** Opens the app signed in. Storage is set once, so that signing out and reloading work as they do for a member. */
export async function openAs(page: Page, session: TestSession, path = '/', { textSize }: { textSize?: TextSize } = {}) {
  const end = (id: Subscription) => (session.subscriptions?.includes(id) ? Date.UTC(2100, 0) : null);
  const entries = {
    'session-token': session.token,
    'session-account': JSON.stringify(session.account),
    [`test-purchases:${session.account.id}`]: JSON.stringify({ general: end('general'), workouts: end('workouts') }),
    ...(textSize && { 'text-size': JSON.stringify({ state: { size: textSize }, version: 1 }) }),
  };
  await page.addInitScript(
    ({ entries, once }) => {
      if (!location.protocol.startsWith('http') || localStorage.getItem(once)) return;
      Object.entries({ ...entries, [once]: 'done' }).forEach(([key, value]) => localStorage.setItem(key, value));
    },
    { entries, once: `opened-${randomUUID()}` },
  );
  await page.goto(path);
}

/** Cuts the app off from its server. The page itself still loads, as an installed app would. */
export async function goOffline(page: Page) {
  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { get: () => !sessionStorage.getItem('offline'), configurable: true }),
  );
  await page.evaluate(() => {
    sessionStorage.setItem('offline', 'yes');
    Object.defineProperty(navigator, 'onLine', { get: () => !sessionStorage.getItem('offline'), configurable: true });
    dispatchEvent(new Event('offline'));
  });
}

export async function goOnline(page: Page) {
  await page.unroute('**/api/**');
  await page.evaluate(() => {
    sessionStorage.removeItem('offline');
    dispatchEvent(new Event('online'));
  });
}

export async function mailedCode(email: string): Promise<string> {
  const file = `.data/e2e-mail-${process.env.E2E_PORT ?? '8199'}/${email}.json`;
  const read = () => /\d{6}/.exec(JSON.parse(readFileSync(file, 'utf8')).text)![0];
  await expect(read).toPass({ timeout: 20_000 });
  return read();
}
