import { randomInt } from 'node:crypto';

import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { CODE_LENGTH } from '@/domain/accounts/account';

import type { ServerContext } from '../context';
import { Refused } from '../http/refusals';
import type { Mail } from '../mail/mailer';
import { hashSecret } from './sessions';
import { oneTimeCodes } from './tables';
import { findAccount } from './users';

const CODE_MINUTES = 15;
const MOST_TRIES = 5;

export interface CodeRequest {
  email: string;
  purpose: (typeof oneTimeCodes.$inferSelect)['purpose'];
}

const IF_NOT_YOU = 'If you did not ask for this, you can ignore this email.';

const ALREADY_A_MEMBER = {
  subject: 'You already have a Meal Planner account',
  text: [
    'Someone, probably you, tried to create an account with this email address. It already has one.',
    'Go back in the app and sign in. If you forgot your password, you can ask for a code there.',
    IF_NOT_YOU,
  ].join('\n\n'),
};

function codeMail(code: string, purpose: CodeRequest['purpose']): Omit<Mail, 'to'> {
  const action = purpose === 'sign_up' ? 'finish creating your account' : 'sign in';
  return {
    subject: 'Your Meal Planner code',
    text: [
      `Your code is ${code}`,
      `Type it in the app to ${action}. It works once, for ${CODE_MINUTES} minutes. We will never ask you to tell it to anyone.`,
      IF_NOT_YOU,
    ].join('\n\n'),
  };
}

export function wrongCode(): Refused {
  return new Refused(400, 'wrong_code', 'That code is wrong or too old. Check it, or ask for a new one.');
}

/**
 * Runs as a job, so that a request takes as long whether or not the address has an account, and no code waits in
 * the queue. Earlier codes stay valid: mail can arrive out of order, and a stranger's request must cancel nothing.
 */
export async function sendCode({ db, now, mail }: ServerContext, { email, purpose }: CodeRequest): Promise<void> {
  const hasAccount = (await findAccount(db, email)) !== undefined;
  if (purpose === 'sign_in' && !hasAccount) return;
  if (purpose === 'sign_up' && hasAccount) return mail.deliver({ to: email, ...ALREADY_A_MEMBER });

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const expires_at = new Date(now() + CODE_MINUTES * 60_000);
  await db.insert(oneTimeCodes).values({ email, purpose, code_hash: hashSecret(`${email} ${code}`), expires_at });
  await mail.deliver({ to: email, ...codeMail(code, purpose) });
}

/** Uses up the address's codes if this is one of them, and refuses if not. A guess counts against each. */
export async function redeemCode(
  { db, now }: ServerContext,
  { email, purpose }: CodeRequest,
  code: string,
): Promise<void> {
  const forAddress = and(eq(oneTimeCodes.email, email), eq(oneTimeCodes.purpose, purpose));
  const live = await db
    .update(oneTimeCodes)
    .set({ tries: sql`${oneTimeCodes.tries} + 1` })
    .where(and(forAddress, lt(oneTimeCodes.tries, MOST_TRIES), gt(oneTimeCodes.expires_at, new Date(now()))))
    .returning();
  const match = live.find(({ code_hash }) => code_hash === hashSecret(`${email} ${code}`));
  if (!match) throw wrongCode();
  // Of two requests with the same code, only one deletes it.
  const deleted = await db.delete(oneTimeCodes).where(forAddress).returning({ id: oneTimeCodes.id });
  if (!deleted.some(({ id }) => id === match.id)) throw wrongCode();
}
