import { createTransport } from 'nodemailer';

import type { Deliver } from './mailer';

const TIMEOUT_MS = 20_000;
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

export function deliverBySmtp(url: string, from: string): Deliver {
  const transport = createTransport({
    url,
    // Codes sign people in, so they leave this machine encrypted unless the URL says `?requireTLS=false`.
    requireTLS: !LOOPBACK.includes(new URL(url).hostname),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return async (mail) => void (await transport.sendMail({ ...mail, from }));
}
