import { z } from 'zod';

export const ROLES = ['member', 'editor', 'agent'] as const;
export type Role = (typeof ROLES)[number];

export const PASSWORD_LENGTH = { min: 8, max: 200 };
export const CODE_LENGTH = 6;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const newPasswordSchema = z.string().min(PASSWORD_LENGTH.min).max(PASSWORD_LENGTH.max);

export const accountSchema = z.object({ id: z.uuid(), email: z.string(), role: z.enum(ROLES) });
export type Account = z.infer<typeof accountSchema>;

export const sessionSchema = z.object({ token: z.string(), account: accountSchema });
export type Session = z.infer<typeof sessionSchema>;

/** What the app needs to know about its server, from `GET /config`. */
export const serverConfigSchema = z.object({
  demo: z.boolean(),
  terms_url: z.string().nullable(),
  privacy_url: z.string().nullable(),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;

/** The body of every refusal. `code` is for programs; `message` is a sentence for people. */
export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  problems: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;

/** People type and paste codes with spaces and dashes. */
export const codeSchema = z
  .string()
  .max(40)
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `A code has ${CODE_LENGTH} digits`);

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const signInSchema = z.object({ email: emailSchema, password: z.string().min(1).max(PASSWORD_LENGTH.max) });
