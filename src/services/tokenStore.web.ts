import type * as Native from './tokenStore';

const KEY = 'session-token';

export const loadToken: typeof Native.loadToken = async () => localStorage.getItem(KEY);

export const saveToken: typeof Native.saveToken = async (token) => {
  if (token === null) localStorage.removeItem(KEY);
  else localStorage.setItem(KEY, token);
};
