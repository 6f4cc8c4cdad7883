import { useEffect } from 'react';

import { openAccount } from '@/db/openAccount';
import type { ServerConfig } from '@/domain/accounts/account';
import { useServerConfigStore } from '@/stores/serverConfig';
import { useSessionStore, type SessionState } from '@/stores/session';
import { runSession } from '@/stores/sessionLifecycle';

import { useAccountState } from './accountState';

export { eraseLocalAccount, signOut, startSession } from '@/stores/session';

/** `rowsReady`: the rows are loaded and, on a device new to this account, the first pull is done. */
export function useSession(): SessionState & { rowsReady: boolean } {
  const session = useSessionStore();
  const rowsReady = useAccountState(() => openAccount()?.store.progress.caught_up ?? false);
  return { ...session, rowsReady };
}

/** Mounted once, at the root. */
export function useSessionLifecycle(): void {
  useEffect(() => runSession(), []);
}

/** Undefined until the server has answered once on this device. */
export function useServerConfig(): ServerConfig | undefined {
  return useServerConfigStore((state) => state.config);
}
