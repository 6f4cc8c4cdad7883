const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

export const RECENT_WAITS_MS = 14 * DAY_MS;
const SAME_TIME_OF_DAY_MS = 2 * 60 * MINUTE_MS;
const FEWEST_WAITS = 5;
const SHARE_ANSWERED = 0.75;
const ROUND_MINUTES = [5, 10, 15, 20, 30, 45];

export interface Wait {
  askedAt: number;
  /** Null while the member is still waiting. */
  answeredAt: number | null;
}

function atThisTimeOfDay(instant: number, now: number): boolean {
  const apart = Math.abs(now - instant) % DAY_MS;
  return Math.min(apart, DAY_MS - apart) <= SAME_TIME_OF_DAY_MS;
}

/** Up to a figure that people say: 10 minutes, 3 hours, 2 days. */
function roundUpMinutes(ms: number): number {
  const minutes = ms / MINUTE_MS;
  const step = ms > DAY_MS ? 24 * 60 : 60;
  return ROUND_MINUTES.find((round) => minutes <= round) ?? Math.ceil(minutes / step) * step;
}

/**
 * The time within which three in four members got a person's reply, among those who lately wrote at about this time
 * of day: the afternoon's quick replies promise nothing at 3 a.m. Members still waiting count too, by Kaplan and
 * Meier's estimate, so that answering only the easy questions cannot flatter the figure.
 */
export function usualWaitMinutes(waits: readonly Wait[], now: number): number | null {
  const comparable = waits
    .filter(({ askedAt }) => now - askedAt <= RECENT_WAITS_MS && atThisTimeOfDay(askedAt, now))
    .map(({ askedAt, answeredAt }) => ({ ms: (answeredAt ?? now) - askedAt, answered: answeredAt !== null }))
    .sort((a, b) => a.ms - b.ms || Number(b.answered) - Number(a.answered));
  if (comparable.filter(({ answered }) => answered).length < FEWEST_WAITS) return null;

  let stillWaiting = 1;
  for (const [index, { ms, answered }] of comparable.entries()) {
    if (answered) stillWaiting *= 1 - 1 / (comparable.length - index);
    if (stillWaiting <= 1 - SHARE_ANSWERED + 1e-9) return roundUpMinutes(ms);
  }
  return null;
}
