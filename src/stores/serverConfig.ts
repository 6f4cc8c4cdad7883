import { create } from 'zustand';

import { loadDeviceValue, saveDeviceValue } from '@/db/deviceValues';
import { serverConfigSchema, type ServerConfig } from '@/domain/accounts/account';
import { api } from '@/services/api';

const KEY = 'server-config';

/** Undefined until the server has answered once on this device. */
export const useServerConfigStore = create<{ config?: ServerConfig }>(() => ({}));

export async function refreshServerConfig(): Promise<void> {
  const known = useServerConfigStore.getState().config ?? (await loadDeviceValue(KEY, serverConfigSchema));
  useServerConfigStore.setState(({ config }) => ({ config: config ?? known }));
  try {
    const config = serverConfigSchema.parse((await api.get('/config')).data);
    if (JSON.stringify(config) === JSON.stringify(known)) return;
    useServerConfigStore.setState({ config });
    await saveDeviceValue(KEY, config);
  } catch {
    // The last answer stands, and the next foreground or reconnection asks again.
  }
}
