import { eq, inArray, lte } from 'drizzle-orm';

import { users } from '../accounts/tables';
import type { ServerContext } from '../context';
import type { Database } from '../db/connection';
import type { Mail } from '../mail/mailer';
import { supportThreads } from './tables';

export const UNREAD_REPLY_MS = 10 * 60_000;
export const LONG_WAIT_MS = 30 * 60_000;
const CLAIMED_AT_ONCE = 500;

// Mail is not private enough for what members write, so no notice holds any of a conversation.
type Notice = Omit<Mail, 'to'>;

const REPLY_WAITING: Notice = {
  subject: 'Meal Planner support has replied',
  text: 'A person from our support team has replied to you.\n\nTo read the reply, open Meal Planner and tap Help at the top of the screen. Please answer there, not by email.',
};

const URGENT_THREAD: Notice = {
  subject: 'Urgent: a member may need help now',
  text: 'A member has written something that may be an emergency.\n\nOpen the support inbox in Meal Planner and choose "Show urgent".',
};

function longWait(members: number): Notice {
  const who = members === 1 ? 'A member has' : `${members} members have`;
  return {
    subject: `${who} waited ${LONG_WAIT_MS / 60_000} minutes for support`,
    text: `${who} had no reply from a person yet.\n\nOpen the support inbox in Meal Planner. The longest wait is at the top.`,
  };
}

async function mailAgents({ mail }: ServerContext, tx: Database, notice: Notice, exceptId?: string): Promise<void> {
  const agents = await tx.select({ user_id: users.id }).from(users).where(eq(users.role, 'agent'));
  for (const agent of agents) if (agent.user_id !== exceptId) await mail.send({ ...agent, ...notice }, { tx });
}

/** `markedBy` is the agent who knows already. */
export function mailAgentsOfUrgency(context: ServerContext, tx: Database, markedBy?: string): Promise<void> {
  return mailAgents(context, tx, URGENT_THREAD, markedBy);
}

/** Clears the times that have come, and gives each one's member. Rows that another copy is claiming are skipped. */
async function claimDue(tx: Database, time: 'mail_member_at' | 'mail_agents_at', now: number): Promise<string[]> {
  const due = await tx
    .select({ id: supportThreads.id, member_id: supportThreads.member_id })
    .from(supportThreads)
    .where(lte(supportThreads[time], now))
    .limit(CLAIMED_AT_ONCE)
    .for('update', { skipLocked: true });
  if (due.length === 0) return [];
  await tx
    .update(supportThreads)
    .set({ [time]: null })
    .where(
      inArray(
        supportThreads.id,
        due.map(({ id }) => id),
      ),
    );
  return [...new Set(due.map(({ member_id }) => member_id))];
}

/** A notice is claimed and queued in one transaction, so a crash loses none and a second copy doubles none. */
export function queueDueNotices(context: ServerContext): Promise<void> {
  return context.db.transaction(async (tx) => {
    for (const user_id of await claimDue(tx, 'mail_member_at', context.now()))
      await context.mail.send({ user_id, ...REPLY_WAITING }, { tx });
    const waiting = await claimDue(tx, 'mail_agents_at', context.now());
    if (waiting.length > 0) await mailAgents(context, tx, longWait(waiting.length));
  });
}
