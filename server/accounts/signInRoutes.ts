import { z } from 'zod';

import {
  codeSchema,
  emailSchema,
  newPasswordSchema,
  type Session,
  sessionSchema,
  signInSchema,
  signUpSchema,
} from '@/domain/accounts/account';

import { bearerToken } from '../http/access';
import { Refused } from '../http/refusals';
import type { Routes } from '../http/routes';
import type { RateLimit } from '../limits/rateLimits';
import { type CodeRequest, redeemCode, sendCode, wrongCode } from './codes';
import { accountWithPassword, hashPassword, replacePassword } from './passwords';
import { endSession, openSession } from './sessions';
import { createAccount, findAccount } from './users';

const DAY = 24 * 60 * 60;
// The limit for one email from one network address is the lower, so that a stranger can't use up the owner's tries.
const LIMITS = {
  address: { name: 'sign-in', most: 200, mostInDemo: 100_000, perSeconds: 15 * 60 },
  passwordsHere: { name: 'passwords-here', most: 10, perSeconds: 15 * 60 },
  passwords: { name: 'passwords', most: 50, perSeconds: 60 * 60 },
  codesHere: { name: 'codes-here', most: 10, perSeconds: DAY },
  codes: { name: 'codes', most: 30, perSeconds: DAY },
} satisfies Record<string, RateLimit>;

export const signInRoutes: Routes = async (api, { context }) => {
  const { db, limits } = context;
  const config = { access: 'anyone', limit: LIMITS.address } as const;
  const queueCode = await context.jobs.queue<CodeRequest>('code', (request) => sendCode(context, request));

  async function requestCode(request: CodeRequest, address: string): Promise<void> {
    // Counted by purpose, so that strangers' sign-ups never use up a member's sign-in codes.
    await limits.spend(LIMITS.codesHere, `${request.purpose} ${request.email} ${address}`);
    await limits.spend(LIMITS.codes, `${request.purpose} ${request.email}`);
    await queueCode(request);
  }

  async function signUp(email: string, password: string): Promise<Session> {
    const account = await createAccount(db, { email, password_hash: await hashPassword(password) });
    if (!account) throw new Refused(409, 'email_taken', 'This email address already has an account. Sign in instead.');
    return openSession(context, account);
  }

  api.post(
    '/auth/register',
    {
      config,
      schema: {
        summary: 'Start an account',
        description: 'A demo answers with a session. Any other server mails a code, answers 202 and keeps no password.',
        body: signUpSchema,
        response: { 200: sessionSchema, 202: z.object({ confirm: z.literal(true) }) },
      },
    },
    async ({ body: { email, password }, ip }, reply) => {
      if (context.config.demo) return signUp(email, password);
      await requestCode({ email, purpose: 'sign_up' }, ip);
      return reply.code(202).send({ confirm: true });
    },
  );

  api.post(
    '/auth/register/confirm',
    {
      config,
      schema: {
        summary: 'Create the account, with the mailed code',
        body: signUpSchema.extend({ code: codeSchema }),
        response: { 200: sessionSchema },
      },
    },
    async ({ body: { email, password, code } }) => {
      await redeemCode(context, { email, purpose: 'sign_up' }, code);
      return signUp(email, password);
    },
  );

  api.post(
    '/auth/login',
    { config, schema: { summary: 'Sign in with a password', body: signInSchema, response: { 200: sessionSchema } } },
    async ({ body: { email, password }, ip }) => {
      await limits.spend(LIMITS.passwordsHere, `${email} ${ip}`);
      await limits.spend(LIMITS.passwords, email);
      const account = await accountWithPassword(db, email, password);
      if (!account) throw new Refused(400, 'wrong_credentials', 'That email address and password do not match.');
      await limits.reset(LIMITS.passwordsHere, `${email} ${ip}`);
      await limits.reset(LIMITS.passwords, email);
      return openSession(context, account);
    },
  );

  api.post(
    '/auth/code/request',
    {
      config,
      schema: {
        summary: 'Mail a sign-in code, if the address has an account',
        body: z.object({ email: emailSchema }),
        response: { 202: z.object({}) },
      },
    },
    async ({ body: { email }, ip }, reply) => {
      await requestCode({ email, purpose: 'sign_in' }, ip);
      return reply.code(202).send({});
    },
  );

  api.post(
    '/auth/code/verify',
    {
      config,
      schema: {
        summary: 'Sign in with a code, and optionally set a new password',
        body: z.object({ email: emailSchema, code: codeSchema, new_password: newPasswordSchema.optional() }),
        response: { 200: sessionSchema },
      },
    },
    async ({ body: { email, code, new_password }, ip }) => {
      await redeemCode(context, { email, purpose: 'sign_in' }, code);
      const account = await findAccount(db, email);
      if (!account) throw wrongCode();
      if (new_password) await replacePassword(db, account.id, new_password);
      await limits.reset(LIMITS.passwordsHere, `${email} ${ip}`);
      await limits.reset(LIMITS.codesHere, `sign_in ${email} ${ip}`);
      return openSession(context, account);
    },
  );

  api.post(
    '/auth/logout',
    { config: { access: 'signedIn' }, schema: { summary: 'End this session', response: { 204: z.undefined() } } },
    async (request, reply) => {
      await endSession(db, bearerToken(request));
      return reply.code(204).send();
    },
  );
};
