import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { isOneSlipFrom } from '../plainWords';
import { soundsUrgent } from '../urgent';

const EMERGENCIES = [
  'I have a pain in my chest',
  'I can’t breathe',
  'I can not catch my breath',
  'She fainted',
  'His speech is slurred',
  'I had a stroke an hour ago',
  'After my heart attack last year I was fine, but now my chest is tight',
  'My tongue is swelling',
  'I took an overdose',
  'I want to kill my self',
  "I don't want to go on anymore",
  'I make myself throw up',
  'I have not eaten for three days',
  'I get chest pain in the chest exercises',
];

const EVERYDAY = [
  'How many calories in a chicken breast?',
  'This diet is killing me',
  "I'm starving, can I have a snack?",
  "I'm dying to try the curry",
  "I think I'm dying for a coffee",
  'The text is too faint',
  'Are there exercises for my chest?',
  'Can it go in the chest freezer?',
  'I had a stroke two years ago',
  'What should I eat after a heart attack?',
  'My heart rate is not showing',
  'I have not eaten lunch yet',
  'I stopped eating meat',
  'I want to end my subscription',
  "I don't want to go on paying",
  "I can't go on the internet",
  'Is a cheat day all right?',
  'The store was out of fizzy water',
  'I am starting to enjoy cooking',
  'There is a spelling mistake',
  'Please purge my data',
  'Dinner was 600 calories',
  'Do I take all my pills with breakfast?',
];

describe('soundsUrgent', () => {
  it.each(EMERGENCIES)('hears %j', (text) => expect(soundsUrgent(text)).toBe(true));
  it.each(EVERYDAY)('lets %j pass', (text) => expect(soundsUrgent(text)).toBe(false));

  it('hears an emergency anywhere in a long message', () => {
    const chatter = fc.array(fc.constantFrom(...EVERYDAY), { maxLength: 40 }).map((lines) => lines.join('. '));
    fc.assert(
      fc.property(chatter, fc.constantFrom(...EMERGENCIES), chatter, (before, emergency, after) =>
        soundsUrgent(`${before}. ${emergency}. ${after}`),
      ),
    );
  });

  it('goes by the words, whatever their case, spacing and apostrophes', () => {
    const space = fc.constantFrom(' ', '  ', '\u00a0', '\t', ' - ');
    const apostrophe = fc.constantFrom("'", '’', '`', '');
    fc.assert(
      fc.property(
        fc.constantFrom(...EMERGENCIES, ...EVERYDAY),
        space,
        apostrophe,
        fc.boolean(),
        (text, gap, mark, loud) => {
          const typed = text.replaceAll(' ', gap).replace(/['’]/g, mark);
          return soundsUrgent(`${loud ? typed.toUpperCase() : typed}!! 😟`) === soundsUrgent(text);
        },
      ),
    );
  });

  it.each(['suicidal', 'overdose', 'unconscious', 'anorexic', 'ambulance'])('reads %s through any one slip', (word) => {
    for (let at = 0; at < word.length - 1; at++) {
      const [head, tail] = [word.slice(0, at), word.slice(at + 2)];
      const slips = [word[at], word[at + 1] + word[at], `x${word[at + 1]}`, word[at] + word[at] + word[at + 1]];
      for (const slip of slips) expect(soundsUrgent(head + slip + tail), head + slip + tail).toBe(true);
    }
  });

  it('takes any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 4000 }), (text) => typeof soundsUrgent(text) === 'boolean'),
    );
  });
});

it('counts two slips as too many', () => {
  expect(['chest', 'chats', 'che', 'chesty1'].filter((typed) => isOneSlipFrom(typed, 'chest'))).toEqual([]);
});
