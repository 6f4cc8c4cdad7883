import { existsSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { DEFAULT_POOL_SIZE } from '../db/postgres';
import { OperatorError } from '../operatorError';
import { BUILT_WEB_APP } from '../paths';

function explained(expected: string): { error: (issue: { input?: unknown }) => string } {
  return { error: ({ input }) => `is ${input === undefined ? 'missing' : 'not valid'}: it must be ${expected}` };
}

function wholeNumber(least: number, most: number): z.ZodCoercedNumber {
  const explanation = explained(`a whole number from ${least} to ${most}`);
  return z.coerce.number(explanation).int(explanation).min(least, explanation).max(most, explanation);
}

function listOf(item: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(item))
    .default([]);
}

const webAddress = z.url({ protocol: /^https?$/, ...explained('an http:// or https:// address') });
const sender = explained('the address that mail comes from, such as "Meal Planner <hello@example.com>"');

const listening = {
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(8080),
  WEB_DIR: z.string().default(BUILT_WEB_APP),
  CORS_ORIGINS: listOf(webAddress.transform((address) => new URL(address).origin)),
  TERMS_URL: webAddress.optional(),
  PRIVACY_URL: webAddress.optional(),
};

export const databaseSettings = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, ...explained('like postgres://user:password@host:5432/name') }),
});

export const demoSettings = z.object({
  ...listening,
  DATA_DIR: z.string().default('.data'),
  MAIL_DIR: z.string().optional(),
});

export const productionSettings = databaseSettings.extend({
  ...listening,
  SMTP_URL: z.url({ protocol: /^smtps?$/, ...explained('like smtps://user:password@host:465') }),
  MAIL_FROM: z.string(sender).includes('@', sender),
  DATABASE_POOL_SIZE: wholeNumber(2, 200).default(DEFAULT_POOL_SIZE),
  TRUSTED_PROXIES: listOf(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], explained('a list of addresses or ranges, like 10.0.0.0/8')),
  ),
  LOG_LEVEL: z.enum(['error', 'warn', 'info'], explained('error, warn or info')).default('info'),
});

/** Reads settings from the environment, and names every one that is missing or wrong. An empty one is missing. */
export function readSettings<Settings>(schema: z.ZodType<Settings>, env = process.env): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = schema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new OperatorError(parsed.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join('\n'));
}

export function listSettings(schema: z.ZodObject): string {
  const lines = Object.entries(schema.shape).map(
    ([name, setting]) => `  ${name}${z.safeParse(setting, undefined).success ? '' : ' (required)'}`,
  );
  return `\nEnvironment:\n${lines.join('\n')}`;
}

export function webAppIn(folder: string): string | null {
  return existsSync(path.join(folder, 'index.html')) ? path.resolve(folder) : null;
}
