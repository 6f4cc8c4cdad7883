import { eq } from 'drizzle-orm';

import { users } from '../accounts/tables';
import type { Database } from '../db/connection';
import type { Enqueue, Jobs } from '../jobs/jobs';

/** Plain text only, so that nothing in it can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}
export type Deliver = (mail: Mail) => Promise<void>;

type Notice = Omit<Mail, 'to'> & { user_id: string };

export interface Mailer {
  /** Queues a mail to an account. An account that is deleted meanwhile gets none. */
  send: Enqueue<Notice>;
  /** Hands a mail over at once: for jobs, which are retried. */
  deliver: Deliver;
}

export async function createMailer(db: Database, jobs: Jobs, deliver: Deliver): Promise<Mailer> {
  const send = await jobs.queue<Notice>('mail', async ({ user_id, subject, text }) => {
    const [user] = await db.select({ email: users.email }).from(users).where(eq(users.id, user_id));
    if (user) await deliver({ to: user.email, subject, text });
  });
  return { send, deliver };
}
