import { openAccount } from '@/db/openAccount';
import { failureOf } from '@/services/api';

const FIRST_PAUSE_MS = 2000;
const LONGEST_PAUSE_MS = 30_000;
const PASSING_REFUSALS = ['too_many_tries', 'signed_out', 'account_deleted'];

/** A failure that the device finds by itself, and that no retry would mend. Its message is for the user. */
export class Unsendable extends Error {}

/** Why trying again is useless, or undefined when it may yet work. */
export function finalRefusal(error: unknown): string | undefined {
  if (error instanceof Unsendable) return error.message;
  const { kind, code = '', message } = failureOf(error);
  return kind === 'refused' && !PASSING_REFUSALS.includes(code) ? message : undefined;
}

/** Call it before an `await`. The result says whether the same user is still signed in. */
export function watchAccount(): () => boolean {
  const account = openAccount();
  return () => account !== undefined && openAccount() === account;
}

export interface SendQueue {
  /** Sends now, or right after the pass that is running. */
  run(): Promise<void>;
}

/** Runs `pass` one at a time, and again after growing pauses for as long as it says that something is left. */
export function createSendQueue(pass: () => Promise<'done' | 'retry'>): SendQueue {
  let running: Promise<void> | undefined;
  let runAgain = false;
  let pauseMs = FIRST_PAUSE_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runPasses(): Promise<void> {
    let outcome;
    do {
      runAgain = false;
      outcome = await pass();
    } while (runAgain);
    running = undefined;
    if (outcome === 'retry') timer = setTimeout(() => void run(), pauseMs);
    pauseMs = outcome === 'retry' ? Math.min(pauseMs * 2, LONGEST_PAUSE_MS) : FIRST_PAUSE_MS;
  }

  function run(): Promise<void> {
    clearTimeout(timer);
    runAgain = true;
    return (running ??= runPasses());
  }

  return { run };
}
