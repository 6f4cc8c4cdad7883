import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { articlesOf } from '@/domain/help/article';
import { HELP_LIBRARY } from '@/domain/help/library';
import { plainWords } from '@/domain/help/plainWords';
import { HELP_TOPICS } from '@/domain/help/topics';
import { EMERGENCY_GUIDANCE, soundsUrgent } from '@/domain/help/urgent';
import { LEARNED } from '@/domain/help/urgentChance';
import { urgentSigns } from '@/domain/help/urgentSigns';
import { wordsOfConcern } from '@/domain/help/wordsOfConcern';

import { firstAnswer } from '../firstAnswer';
import { learnPhrasings } from '../learning';
import { INTENTS, readLines, readPhrasings, readUrgencyExamples } from '../phrasings';

const PHRASINGS = readPhrasings();
const HELD_OUT = readLines('__tests__/heldOut.tsv').map((line) => {
  const [intent, text] = line.split('\t');
  return { text, topic: HELP_TOPICS.find((topic) => topic === intent) ?? null };
});
const HELD_OUT_URGENCY = readLines('__tests__/heldOutUrgency.tsv').map((line) => {
  const [kind, text] = line.split('\t');
  return { text, urgent: kind === 'urgent' };
});

describe('on questions that it never learned', () => {
  it('is right for 85%, and gives a wrong article for at most 7%', () => {
    const given = HELD_OUT.map(({ text, topic }) => ({ text, topic, given: firstAnswer(text).topic }));
    const misses = given.filter(({ topic, given }) => given !== topic);
    const wrong = misses.filter(({ given }) => given !== null);
    console.info(`${given.length} held out: ${given.length - misses.length} right, ${wrong.length} a wrong article`);
    expect(misses.length / given.length, JSON.stringify(misses, null, 1)).toBeLessThanOrEqual(0.15);
    expect(wrong.length / given.length).toBeLessThanOrEqual(0.07);
    expect(misses.filter(({ topic }) => topic === 'urgent')).toEqual([]);
  });

  it('catches 90% of emergencies, with a false alarm for at most a fifth of their lookalikes', () => {
    const [caught, falseAlarms] = [true, false].map((wanted) => {
      const messages = HELD_OUT_URGENCY.filter(({ urgent }) => urgent === wanted);
      return messages.filter(({ text }) => soundsUrgent(text)).length / messages.length;
    });
    console.info(`Share of emergencies caught: ${caught}. Of ordinary messages taken for one: ${falseAlarms}`);
    expect(caught).toBeGreaterThanOrEqual(0.9);
    expect(falseAlarms).toBeLessThanOrEqual(0.2);
  });

  it('has not learned them', () => {
    const learned = new Set(readUrgencyExamples().map(({ text }) => plainWords(text).join(' ')));
    expect(HELD_OUT.filter(({ text }) => learned.has(plainWords(text).join(' ')))).toEqual([]);
  });
});

describe('the phrasings', () => {
  it('are many for each intent', () => {
    expect(INTENTS.filter((each) => PHRASINGS.filter(({ intent }) => intent === each).length < 15)).toEqual([]);
  });

  it('are learned: if not, run `npx tsx server/help/learn.ts`', () => {
    expect(JSON.stringify(learnPhrasings()) === JSON.stringify(LEARNED)).toBe(true);
  });

  it('match a rule exactly when they are plainly urgent', () => {
    const signs = [...urgentSigns()];
    const matchesRule = (words: string) => signs.some((sign) => sign.test(words));
    expect(PHRASINGS.filter(({ intent, text }) => matchesRule(wordsOfConcern(text)) !== (intent === 'urgent'))).toEqual(
      [],
    );
  });

  it('sound urgent whenever they are, and seldom otherwise', () => {
    const misjudged = readUrgencyExamples().filter(({ intent, text }) => soundsUrgent(text) !== (intent === 'urgent'));
    expect(misjudged.filter(({ intent }) => intent === 'urgent')).toEqual([]);
    expect(misjudged.length, JSON.stringify(misjudged, null, 1)).toBeLessThan(PHRASINGS.length / 50);
  });

  it("let every article's title find that article", () => {
    const lost = articlesOf(HELP_LIBRARY).filter(({ title, topic }) => firstAnswer(title).topic !== topic);
    expect(lost.map(({ title }) => title)).toEqual([]);
  });
});

describe('the first answer', () => {
  it('holds the steps, without marks', () => {
    const { text, nearest } = firstAnswer('How do I swap a meal?');
    expect(text).toContain('\n1. On Meals, tap Swap on the meal.');
    expect(nearest).toEqual([]);
  });

  it.each([
    'HOW DO I CANCEL MY SUBSCRIPTION???',
    'Good morning,\n\nHow do I cancel my subscription?\n\nThank you so much.\nSent from my iPad',
    'how do i cancle my subscripton 🙏',
  ])('reads %j as it does clean text', (text) => {
    expect(firstAnswer(text).topic).toBe('cancel');
  });

  it.each([
    ['Hello there!', /^Hello/],
    ['ok that worked, thank you so much', /^You are welcome/],
    ['Am I talking to a real person?', /^This answer is automatic/],
    ['', /photos/],
    ['zzz qqq', /^No help article/],
    ['Как отменить подписку?', /^No help article/],
    ['constructor __proto__', /^No help article/],
  ])('offers no article for %j', (text, reply) => {
    expect(firstAnswer(text)).toEqual({ topic: null, text: expect.stringMatching(reply), nearest: [] });
  });

  it('offers the nearest articles when unsure', () => {
    const unsure = HELD_OUT.map(({ text, topic }) => ({ wanted: topic, ...firstAnswer(text) })).filter(
      ({ wanted, topic }) => wanted !== null && topic === null,
    );
    const helped = unsure.filter(({ wanted, nearest }) => nearest.includes(wanted!));
    expect(helped.length).toBeGreaterThan(unsure.length / 2);
  });

  it('puts an emergency before any question that comes with it', () => {
    const textsOf = (urgent: boolean) =>
      PHRASINGS.filter(({ intent }) => (intent === 'urgent') === urgent).map(({ text }) => text);
    fc.assert(
      fc.property(fc.constantFrom(...textsOf(false)), fc.constantFrom(...textsOf(true)), (question, emergency) => {
        const guidance = { topic: 'urgent', text: EMERGENCY_GUIDANCE, nearest: [] };
        expect(firstAnswer(`${question}. ${emergency}`)).toEqual(guidance);
        expect(firstAnswer(`${emergency}. ${question}`)).toEqual(guidance);
      }),
      { numRuns: 2000 },
    );
  });

  it('answers any text, with at most three articles near', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.lorem({ maxCount: 500 })), (text) => {
        const answer = firstAnswer(text);
        expect(answer.text).not.toBe('');
        expect(answer.nearest.length).toBeLessThanOrEqual(3);
      }),
    );
  });
});
