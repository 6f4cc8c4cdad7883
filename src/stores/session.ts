import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { loadAccountData } from '@/db/accountData';
import { loadDeviceValue, saveDeviceValue } from '@/db/deviceValues';
import { eraseUser, keepOnlyUnsent, storedUsers } from '@/db/leftovers';
import { openAccount, setOpenAccount } from '@/db/openAccount';
import { accountSchema, type Account, type Session } from '@/domain/accounts/account';
import { api, attachToken, bearer, currentToken, detachToken } from '@/services/api';
import { clearCached } from '@/services/largeCache';
import { photoFiles } from '@/services/photoFiles';
import { loadToken, saveToken } from '@/services/tokenStore';

import { openCatalogsFor } from './catalog';

export const ACCOUNT_KEY = 'session-account';

export type SessionState = {
  status: 'loading' | 'signedOut' | 'signedIn';
  account?: Account;
  /** Set when the server ended the session, so that the sign-in screen can say why. */
  ended?: { reason: 'expired' | 'deleted'; email: string };
};

export const useSessionStore = create<SessionState>(() => ({ status: 'loading' }));

// Signing in and out each take several steps in storage, which must not interleave.
let lastChange: Promise<void> = Promise.resolve();
function inTurn(change: () => Promise<void>): Promise<void> {
  const done = lastChange.then(change);
  lastChange = done.catch(() => {});
  return done;
}

async function enter({ token, account }: Session): Promise<void> {
  const data = await loadAccountData(account.id, token);
  attachToken(token, (code) => void endRefusedSession(token, code).catch(console.error));
  setOpenAccount(data);
  openCatalogsFor(account.id);
  useSessionStore.setState({ status: 'signedIn', account }, true);
  data.schedule.start();
}

async function leave(ended?: SessionState['ended']): Promise<void> {
  const data = openAccount();
  data?.schedule.stop();
  detachToken();
  useSessionStore.setState({ status: 'signedOut', ended }, true);
  setOpenAccount(undefined);
  openCatalogsFor(undefined);
  await data?.store.close();
}

async function forgetSession(): Promise<void> {
  await Promise.allSettled([saveDeviceValue(ACCOUNT_KEY, undefined), saveToken(null)]);
}

async function erase(account: Account, ended?: SessionState['ended']): Promise<void> {
  await leave(ended);
  await forgetSession();
  // Nothing waits for the slow files: with the session forgotten, an app closed meanwhile would keep the rows for good.
  const files = Promise.allSettled([clearCached(), photoFiles.removeAllOf(account.id)]);
  await Promise.all([eraseUser(AsyncStorage, account.id), files]);
}

function endRefusedSession(token: string, code: string | undefined): Promise<void> {
  return inTurn(async () => {
    const { account } = useSessionStore.getState();
    if (!account || currentToken() !== token) return;
    if (code === 'account_deleted') return erase(account, { reason: 'deleted', email: account.email });
    await leave({ reason: 'expired', email: account.email });
    await forgetSession();
  });
}

/** Follows the stored session, with no call to the server: at launch, and when another tab signs in or out. */
export function restoreSession(): Promise<void> {
  return inTurn(async () => {
    // An iOS token outlives a reinstall. The stored account doesn't, so both are needed.
    const [account, token] = await Promise.all([
      loadDeviceValue(ACCOUNT_KEY, accountSchema),
      loadToken().catch(() => null),
    ]);
    if (account && token === currentToken()) return;
    if (openAccount()) {
      // The other tab is clearing this user's rows away; saving ours would put them back.
      openAccount()?.store.abandon();
      await leave();
    }
    if (account && token !== null) await enter({ token, account });
    else useSessionStore.setState({ status: 'signedOut' });
  });
}

export function startSession(session: Session): Promise<void> {
  return inTurn(async () => {
    if (openAccount()) await leave();
    try {
      const others = (await storedUsers(AsyncStorage)).filter((userId) => userId !== session.account.id);
      for (const userId of others) await keepOnlyUnsent(AsyncStorage, userId);
      // In this order, a launch never finds one user's account beside another's token.
      await saveDeviceValue(ACCOUNT_KEY, undefined);
      await saveToken(session.token);
      await saveDeviceValue(ACCOUNT_KEY, session.account);
    } catch (error) {
      // On a full phone the session lasts until the app closes, and the first failed save tells the member.
      console.warn(error);
    }
    await enter(session);
  });
}

/** Works offline. Unsent rows stay on the device for this user's next sign-in; the rest is removed. */
export function signOut(): Promise<void> {
  return inTurn(async () => {
    const { account } = useSessionStore.getState();
    const token = currentToken();
    if (!account || !token) return;
    await leave();
    await forgetSession();
    // Offline, the token is left to expire: no copy of it remains here.
    api.post('/auth/logout', {}, { headers: { Authorization: bearer(token) } }).catch(() => {});
    await Promise.all([keepOnlyUnsent(AsyncStorage, account.id), clearCached().catch(() => {})]);
  });
}

/** For after the server has deleted the account: signs out and removes everything of it, unsent rows too. */
export function eraseLocalAccount(): Promise<void> {
  const { account } = useSessionStore.getState();
  return inTurn(async () => account && erase(account));
}
