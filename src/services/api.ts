import { create, isAxiosError } from 'axios';

import { refusalSchema, type Refusal } from '@/domain/accounts/account';

const TIMEOUT_MS = 20_000;

/** An absolute address on our server, for images and sockets. A full address passes through unchanged. */
export function serverUrl(path: string): string {
  if (/^[a-z][a-z\d+.-]*:/i.test(path)) return path;
  const origin = process.env.EXPO_PUBLIC_API_URL || globalThis.location?.origin || '';
  return `${origin.replace(/\/+$/, '')}${path}`;
}

let session: { token: string; onRefused: (code: string | undefined) => void } | undefined;

export function currentToken(): string | undefined {
  return session?.token;
}

/** Sends `token` with every call from now on, and calls `onRefused` when the server no longer accepts it. */
export function attachToken(token: string, onRefused: (code: string | undefined) => void): void {
  session = { token, onRefused };
}

export function detachToken(): void {
  session = undefined;
}

export function bearer(token: string): string {
  return `Bearer ${token}`;
}

export const api = create({ baseURL: serverUrl('/api'), timeout: TIMEOUT_MS });

api.interceptors.request.use(
  (request) => {
    if (session) request.headers.set('Authorization', bearer(session.token), false);
    return request;
  },
  null,
  // A call carries the token of whoever was signed in when it was made.
  { synchronous: true },
);

api.interceptors.response.use(null, (error: unknown) => {
  if (session && isAxiosError(error) && error.response?.status === 401) {
    // A wrong password or code, and a late reply to an earlier session, say nothing about this token.
    const aboutThisToken =
      error.config?.headers.get('Authorization') === bearer(session.token) && !error.config.url?.startsWith('/auth/');
    if (aboutThisToken) session.onRefused(failureOf(error).code);
  }
  throw error;
});

/** `offline`: no reply came. `refused`: the server said no, and why. `unavailable`: worth trying again later. */
export type Failure = { kind: 'offline' | 'refused' | 'unavailable' } & Partial<Refusal>;

export function failureOf(error: unknown): Failure {
  if (!isAxiosError(error)) return { kind: 'unavailable' };
  if (!error.response) return { kind: 'offline' };
  const refusal = refusalSchema.safeParse(error.response.data).data;
  // A reply that is not in our server's shape came from something in between, such as a hotel's sign-in page.
  return { kind: refusal && error.response.status < 500 ? 'refused' : 'unavailable', ...refusal };
}
