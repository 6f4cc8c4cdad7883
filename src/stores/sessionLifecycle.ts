import { openAccount } from '@/db/openAccount';
import { watchConnection, watchForeground } from '@/services/connectivity';
import { watchOtherTabs } from '@/services/otherTabs';

import { reloadCatalogs } from './catalog';
import { useConnectionStore } from './connection';
import { refreshServerConfig } from './serverConfig';
import { ACCOUNT_KEY, restoreSession } from './session';

function refreshServerCopies(): void {
  void reloadCatalogs();
  void refreshServerConfig();
}

/** Restores the session, then keeps its data current until the returned function is called. */
export function runSession(): () => void {
  void restoreSession();
  void refreshServerConfig();
  const stops = [
    watchForeground((active) => {
      openAccount()?.schedule.setInFront(active);
      if (active) refreshServerCopies();
    }),
    watchConnection((online) => {
      const reconnected = online && !useConnectionStore.getState().online;
      useConnectionStore.setState({ online });
      if (!reconnected) return;
      void openAccount()?.schedule.syncNow();
      refreshServerCopies();
    }),
    watchOtherTabs((key) => void (key === ACCOUNT_KEY ? restoreSession() : openAccount()?.store.refresh(key))),
  ];
  return () => stops.forEach((stop) => stop());
}
