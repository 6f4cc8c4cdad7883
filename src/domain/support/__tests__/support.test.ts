import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { chatLines, lacksEmergencyAdvice, threadToResume, unreadReplies } from '../conversation';
import { charactersOverLimit, excerptOf, tidyMessage } from '../messageText';
import type { Outgoing } from '../outgoing';
import { newMessageSchema, type Thread } from '../thread';
import { fitForStorage, lacksMessages, mergeThread } from '../threadCopies';
import { afterAgentReplies, afterMemberWrites, afterReopening, shouldAnswerAutomatically } from '../threadRules';
import { usualWaitMinutes, type Wait } from '../usualWait';
import { exampleId, exampleThread } from './examples';

describe('message text', () => {
  it('keeps lines and drops what cannot be stored', () => {
    expect(tidyMessage('  one\r\ntwo\u0000\tthree\uD83D ')).toBe('one\ntwo\tthree\uFFFD');
  });

  it('is unchanged by a second tidying', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (typed) => tidyMessage(tidyMessage(typed)) === tidyMessage(typed)),
    );
  });

  it('counts the limit in characters, alike on the phone and the server', () => {
    for (const [text, over] of [
      ['🍎'.repeat(4000), 0],
      [`${'a'.repeat(4000)}\n\n`, 0],
      ['a'.repeat(4003), 3],
    ] as const) {
      expect(charactersOverLimit(text)).toBe(over);
      expect(newMessageSchema.safeParse({ id: exampleId(1), text }).success).toBe(over === 0);
    }
  });

  it('cuts an excerpt between words', () => {
    expect(excerptOf('Hello\n\nthere')).toBe('Hello there');
    expect(excerptOf('breakfast '.repeat(40))).toMatch(/^(breakfast )+breakfast…$/);
  });
});

describe('who is waited for', () => {
  const open = { status: 'open', urgent: true, waiting_since: 100 } as const;

  it('keeps the place and the urgent mark of a member who writes again', () => {
    expect(afterMemberWrites(open, false, 500)).toEqual(open);
  });

  it('starts a new wait after a reply', () => {
    expect(afterMemberWrites(afterAgentReplies(open), false, 500)).toEqual({ ...open, waiting_since: 500 });
  });

  it('reopens a closed thread without its old urgency', () => {
    const closed = { ...open, status: 'closed' } as const;
    expect(afterMemberWrites(closed, false, 500)).toEqual({ status: 'open', urgent: false, waiting_since: 500 });
  });

  it('undoes a close', () => {
    expect(afterReopening({ ...open, status: 'closed' })).toEqual(open);
    expect(afterReopening({ ...afterAgentReplies(open), status: 'closed' }).status).toBe('answered');
  });

  it.each([
    [null, false, undefined, true],
    [null, false, null, false],
    ['swap', false, 'water', true],
    ['swap', false, 'swap', false],
    ['swap', true, 'water', false],
    ['urgent', true, 'urgent', true],
  ])('topic %s, agent joined %s, after topic %s: answers %s', (topic, agentJoined, previousTopic, answers) => {
    expect(shouldAnswerAutomatically(topic, { agentJoined, previousTopic })).toBe(answers);
  });
});

describe("the phone's copy of a thread", () => {
  const whole = exampleThread(['member', 'auto', 'agent', 'member', 'agent']);
  const newsOf = (seq: number): Thread => ({
    ...whole,
    version: seq,
    last_seq: seq,
    messages: [whole.messages[seq - 1]],
  });

  it('never shows an answer above, or without, its delayed question', () => {
    const early = mergeThread(undefined, newsOf(2));
    expect(early.messages).toEqual([]);
    expect(lacksMessages(early)).toBe(true);
    expect(mergeThread(early, whole).messages).toEqual(whole.messages);
  });

  it('stays in order and whole, however news is lost, repeated or shuffled', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1 }), (arrivals) => {
        const held = arrivals.reduce(
          (copy, seq) => mergeThread(copy, newsOf(seq)),
          mergeThread(undefined, newsOf(arrivals[0])),
        );
        expect(held.messages).toEqual(whole.messages.slice(0, held.messages.length));
        expect(held.version).toBe(Math.max(...arrivals));
        expect(mergeThread(held, { ...whole, messages: whole.messages.slice(held.messages.length) })).toEqual(whole);
      }),
    );
  });

  it('is the same object when the news is old', () => {
    expect(mergeThread(whole, newsOf(3))).toBe(whole);
  });

  it('is stored in full while there is room, newest first', () => {
    const older = { ...whole, id: exampleId(99), updated_at: 0 };
    const room = JSON.stringify(whole).length + 400;
    expect(fitForStorage([older, whole], room)).toEqual([whole, { ...older, messages: [] }]);
  });
});

describe("the member's view", () => {
  const answered = exampleThread(['member', 'auto', 'agent', 'agent'], { status: 'answered', unread: 2 });
  const read = { ...answered, unread: 0, member_seen_seq: 4 };
  const queued = { id: exampleId(50), thread_id: answered.id, written_at: 0 };
  const unsent: Outgoing = { ...queued, kind: 'message', text: 'Later', photo_id: null, refusal: null };
  const daysLater = (days: number): number => answered.updated_at + days * 86_400_000;

  it('counts a reply as read before the server has heard so', () => {
    expect([3, 4].map((seq) => unreadReplies(answered, [{ ...queued, kind: 'seen', seq }]))).toEqual([1, 0]);
    expect(unreadReplies({ ...answered, messages: [] }, [])).toBe(2);
  });

  it('keeps an unsent message last, even from a slow clock', () => {
    expect(chatLines(answered, [unsent], 'member').at(-1)).toMatchObject({
      text: 'Later',
      at: answered.messages[3].at,
    });
  });

  it('says whom to call under a refused message, but not twice over', () => {
    const refused = chatLines(answered, [{ ...unsent, refusal: 'Too large' }], 'member');
    expect(lacksEmergencyAdvice(refused, 'answered')).toBe(true);
    expect(lacksEmergencyAdvice(chatLines(answered, [unsent], 'member'), 'open')).toBe(true);
    expect(lacksEmergencyAdvice(chatLines(answered, [unsent], 'member', ['Later']), 'open')).toBe(false);
  });

  it('opens at an unread reply or an unsent message, however old', () => {
    const newer = { ...read, id: exampleId(9), updated_at: daysLater(30) };
    expect(threadToResume([newer, { ...answered, status: 'closed' }], [], daysLater(30))).toBe(answered.id);
    expect(threadToResume([newer], [unsent], daysLater(30))).toBe(answered.id);
  });

  it('starts afresh once a talk is solved or has long been answered, but not while the member waits', () => {
    expect(threadToResume([read], [], daysLater(1))).toBe(read.id);
    expect(threadToResume([read], [{ ...queued, kind: 'solved' }], daysLater(1))).toBeUndefined();
    expect(threadToResume([read], [], daysLater(3))).toBeUndefined();
    expect(threadToResume([{ ...read, status: 'open' }], [], daysLater(30))).toBe(read.id);
  });
});

describe('the usual wait', () => {
  const [MINUTE, HOUR, DAY] = [60_000, 3_600_000, 86_400_000];
  const now = 100 * DAY;
  const answered = (minutes: number[], ago = DAY): Wait[] =>
    minutes.map((wait) => ({ askedAt: now - ago, answeredAt: now - ago + wait * MINUTE }));

  it('promises nothing from fewer than five replies', () => {
    expect(usualWaitMinutes(answered([1, 2, 3, 4]), now)).toBeNull();
  });

  it('covers three replies in four, rounded up', () => {
    expect(usualWaitMinutes(answered([1, 2, 3, 4, 6, 12, 200, 900]), now)).toBe(15);
    expect(usualWaitMinutes(answered([61, 61, 61, 61, 61]), now)).toBe(120);
    expect(usualWaitMinutes(answered([1500, 1500, 1500, 1500, 1500], 3 * DAY), now)).toBe(2880);
  });

  it("does not promise the afternoon's speed at night, nor last month's today", () => {
    const quick = [...answered(Array(50).fill(2), 12 * HOUR), ...answered(Array(50).fill(2), 30 * DAY)];
    expect(usualWaitMinutes(quick, now)).toBeNull();
    expect(usualWaitMinutes([...quick, ...answered(Array(5).fill(340))], now)).toBe(360);
  });

  it('counts members who are still waiting', () => {
    const waiting = (ago: number): Wait[] => Array(5).fill({ askedAt: now - ago, answeredAt: null });
    expect(usualWaitMinutes([...answered([7, 7, 7, 7, 7]), ...waiting(DAY)], now)).toBeNull();
    expect(usualWaitMinutes([...answered([7, 7, 7, 7, 7]), ...waiting(MINUTE)], now)).toBe(10);
  });
});
