import { readdirSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { ENGLISH } from '@/i18n/english';

import { answerTextOf, articlesOf, HELP_SCREENS, paragraphsOf, splitAtNames } from '../article';
import { HELP_LIBRARY } from '../library';
import { searchArticles } from '../search';
import { HELP_TOPICS } from '../topics';
import { soundsUrgent } from '../urgent';

const ARTICLES = articlesOf(HELP_LIBRARY);

const textsIn = (value: unknown): string[] =>
  typeof value === 'string' ? [value] : Object.values(value as object).flatMap(textsIn);

describe('the articles', () => {
  it('are one for each topic', () => {
    expect(ARTICLES.map(({ topic }) => topic).sort()).toEqual([...HELP_TOPICS].sort());
  });

  it('quote only words that the app shows', () => {
    const { help: _ownText, ...otherText } = ENGLISH;
    // "Add a glass" stands for "Add a glass (250 ml)".
    const shown = new Set(textsIn(otherText).map((text) => text.replace(/ \(.*\)$/, '')));
    const quoted = ARTICLES.flatMap(paragraphsOf).flatMap(splitAtNames);
    expect(quoted.filter(({ text, isName }) => isName && !shown.has(text))).toEqual([]);
  });

  it('open only screens that exist', () => {
    const routes = readdirSync('src/app', { recursive: true, encoding: 'utf8' }).map(
      (file) => `/${file.replaceAll('\\', '/').replace(/\(\w+\)\/|(index)?\.tsx$/g, '')}`,
    );
    expect(Object.values(HELP_SCREENS).filter((path) => !routes.includes(path))).toEqual([]);
  });

  it('each have a screen to open, but for the emergency', () => {
    expect(ARTICLES.filter(({ screen }) => screen === null).map(({ topic }) => topic)).toEqual(['urgent']);
  });

  it('give answers short enough for a chat in large type', () => {
    expect(ARTICLES.map(answerTextOf).filter((text) => text.split(/\s+/).length > 60)).toEqual([]);
  });
});

describe('search', () => {
  const topicsFor = (typed: string) => searchArticles(ARTICLES, typed, soundsUrgent(typed)).map(({ topic }) => topic);

  it.each([
    ['password', 'sign-in'],
    ['passw', 'sign-in'],
    ['pasword', 'sign-in'],
    ["I can't log in", 'sign-in'],
    ['Cancelling', 'cancel'],
    ['money back', 'refund'],
    ['groceries', 'shopping-list'],
    ['bigger letters', 'text-size'],
    ['fibre', 'net-carbs'],
    ['Fitbit', 'health-sync'],
    ['diabetes', 'medical'],
    ['how do I swap when I cannot breathe', 'urgent'],
  ])('puts first for %j the article on %s', (typed, topic) => expect(topicsFor(typed)[0]).toBe(topic));

  it('finds every article by its title', () => {
    expect(ARTICLES.map(({ title }) => topicsFor(title)[0])).toEqual(ARTICLES.map(({ topic }) => topic));
  });

  it.each(['zzzqqq', '???', ''])('finds nothing for %j', (typed) => expect(topicsFor(typed)).toEqual([]));
});
