import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

export interface LocalSmtp {
  url: string;
  /** While true, every mail is turned away with a temporary error. */
  refusing: boolean;
  /** The raw messages received for an address, oldest first. */
  mailTo: (address: string) => string[];
  close: () => Promise<void>;
}

export function codeIn(message: string | undefined): string {
  const code = /Your code is (\d{6})/.exec(message ?? '')?.[1];
  if (!code) throw new Error(`No code in: ${message}`);
  return code;
}

/** A real SMTP server on loopback, which demands a password and keeps what it receives. */
export async function startLocalSmtp(): Promise<LocalSmtp> {
  const received: { to: string; message: string }[] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ password }, _session, done) => done(password === 'p@ss' ? null : new Error('No'), { user: 'mailer' }),
    onRcptTo: ({ address }, _session, done) =>
      done(smtp.refusing ? Object.assign(new Error(`Try ${address} later`), { responseCode: 451 }) : undefined),
    onData(stream, { envelope }, done) {
      void text(stream).then((message) => {
        for (const { address } of envelope.rcptTo) received.push({ to: address, message });
        done();
      });
    },
  });
  const socket = server.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  const smtp: LocalSmtp = {
    url: `smtp://mailer:p%40ss@127.0.0.1:${(socket.address() as AddressInfo).port}`,
    refusing: false,
    mailTo: (address) => received.filter(({ to }) => to === address).map(({ message }) => message),
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return smtp;
}
