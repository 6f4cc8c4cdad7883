import { createTransport } from 'nodemailer';

import type { Deliver } from './mailer';

const TIMEOUT_MS = 20_000;
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** Codes sign people in, so they leave this machine encrypted unless the URL says `?requireTLS=false`. */
export function demandsTls(url: string): boolean {
  const { hostname, searchParams } = new URL(url);
  const asked = searchParams.get('requireTLS');
  return asked === null ? !LOOPBACK.includes(hostname) : asked !== 'false';
}

export function deliverBySmtp(url: string, from: string): Deliver {
  const transport = createTransport({
    url,
    requireTLS: demandsTls(url),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return async (mail) => void (await transport.sendMail({ ...mail, from }));
}
