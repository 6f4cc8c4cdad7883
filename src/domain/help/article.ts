import { z } from 'zod';

import type { HelpTopic } from './topics';

/** The screens that an article can open. Only `code` is for a reader who is signed out. */
export const HELP_SCREENS = {
  today: '/',
  meals: '/meals',
  workouts: '/workouts',
  addFood: '/add-food',
  carbs: '/carbs',
  shopping: '/shopping',
  logWeight: '/log-weight',
  targets: '/settings/targets',
  dislikes: '/settings/dislikes',
  units: '/settings/units',
  textSize: '/settings/text-size',
  health: '/settings/health',
  reminders: '/settings/reminders',
  subscription: '/settings/subscription',
  account: '/settings/account',
  code: '/code',
} as const;
export type HelpScreen = keyof typeof HELP_SCREENS;

/** `topic` and `screen` are open strings, so that an older app can read a newer server's articles. */
export const articleSchema = z.object({
  topic: z.string(),
  title: z.string(),
  /** With `steps`, the automatic answer. In any text, **stars** mark words that the app itself shows. */
  summary: z.string(),
  steps: z.array(z.string()),
  more: z.array(z.object({ heading: z.string(), text: z.string() })),
  /** What people search for that the text doesn't say. */
  keywords: z.string(),
  screen: z.string().nullable(),
});
export type Article = z.infer<typeof articleSchema>;

export const helpLibrarySchema = z.object({
  shelves: z.array(z.object({ title: z.string(), articles: z.array(articleSchema) })).min(1),
});
export type HelpLibrary = z.infer<typeof helpLibrarySchema>;

export type OwnArticle = Article & { topic: HelpTopic; screen: HelpScreen | null };

export function articlesOf({ shelves }: HelpLibrary): Article[] {
  return shelves.flatMap(({ articles }) => articles);
}

export function isHelpScreen(screen: string | null): screen is HelpScreen {
  return screen !== null && Object.keys(HELP_SCREENS).includes(screen);
}

export function splitAtNames(marked: string): { text: string; isName: boolean }[] {
  return marked.split('**').map((text, index) => ({ text, isName: index % 2 === 1 }));
}

export function withoutMarks(marked: string): string {
  return marked.replaceAll('**', '');
}

export function paragraphsOf({ summary, steps, more }: Article): string[] {
  return [summary, ...steps, ...more.flatMap(({ heading, text }) => [heading, text])];
}

/** What the thread stores, and agents read. */
export function answerTextOf({ summary, steps }: Article): string {
  return withoutMarks([summary, ...steps.map((step, index) => `${index + 1}. ${step}`)].join('\n'));
}
