import { serve, type Board, type Day, type Seat } from './board';
import { blankChange, commit, draft, riseOf } from './changes';
import { appraise, assess, nextDayRise, repeatCost, shoppingCost, type Prices } from './costs';
import { DRAW_BITS, type Dish } from './dishes';

/** One run of simulated annealing. Its work is counted in steps, so the result never depends on the device's speed. */
export interface Stage {
  prices: Prices;
  /** The most steps for each open meal. */
  steps: number;
  /** It gives up sooner, after this many without a new best. */
  patience: number;
  /** Divides the patience: a search that is far from its goal is seldom worth waiting for. */
  doubt?: (wanting: readonly Day[]) => number;
  /** The rise in cost that a step is typically let off with, at the start and at the end. */
  hot: number;
  cold: number;
  /** Whether a day may get further from fitting on the way to something better. */
  mayUnfit: boolean;
  /** Of 16 steps, how many only move servings. */
  resizes: number;
  /** One round in this many goes to any day: one that needs no work may hold a recipe that another needs. */
  anyDayEvery: number;
  /** Whether the days that are nearest to good get more of the rounds. */
  nearestFirst: boolean;
  /** Most rounds go to these days, and the stage ends when there are none. */
  needsWork: (day: Day) => boolean;
}

const STEPS_A_ROUND = 32;
/** A meal whose recipe is held has only its servings to search, and gets this share of the steps. */
const HELD_EFFORT = 0.25;
const TRIES_TO_ANSWER_A_TRADE = 3;
/** A step's kind is drawn from 0 to 15, the lowest being resizes. These two bring back a kept dish, and never trade. */
const [RESTORE, OVERUSE] = [0, 15];
const DRAW_MASK = 2 ** DRAW_BITS - 1;
/** Evenly spaced draws from the exponential distribution, in 16ths: Metropolis's rule without a logarithm a step. */
const LENIENCE = Array.from({ length: 32 }, (_, draw) => Math.round(-16 * Math.log((draw + 0.5) / 32)) | 0);

function holderOf(dish: Dish, peers: readonly Seat[], start: number): Seat | undefined {
  for (let tried = 0; tried < peers.length; tried++) {
    const peer = peers[(start + tried) % peers.length];
    if (peer.dish === dish) return peer;
  }
  return undefined;
}

/** Gives the function that takes a round of steps on a day, and tells the rise in cost. */
function walkerOn(board: Board, { prices, mayUnfit, resizes }: Stage): (day: Day, heat: number) => number {
  const { random, mostUses } = board;
  const change = blankChange(board.seats[0]);
  const answer = blankChange(board.seats[0]);

  // Each move gives the rise in cost that it made, or 0 if that would have been over `allowed`.

  function place(seat: Seat, dish: Dish, bits: number, allowed: number): number {
    const old = seat.dish;
    const repeats = dish === old ? 0 : repeatCost(board, prices, dish.uses) - repeatCost(board, prices, old.uses - 1);
    if (!draft(board, change, seat, dish, bits, mayUnfit ? allowed - repeats : 0)) return 0;
    let rise = riseOf(board, prices, change) + repeats;
    if (dish !== old) rise += nextDayRise(prices, seat, dish) + shoppingCost(prices, old, dish);
    if (rise > allowed) return 0;
    commit(change);
    return rise;
  }

  /** `seat` gets the harder dish. That is where most trades fail, so it is drafted first. */
  function trade(seat: Seat, peer: Seat, bits: number, allowed: number): number {
    if (!draft(board, change, seat, peer.dish, bits, mayUnfit ? allowed + peer.day.miss : 0)) return 0;
    const leeway = mayUnfit ? allowed - change.miss + seat.day.miss : 0;
    let tries = TRIES_TO_ANSWER_A_TRADE;
    while (!draft(board, answer, peer, seat.dish, random(), leeway)) if (--tries === 0) return 0;

    let rise = riseOf(board, prices, change) + riseOf(board, prices, answer);
    rise += nextDayRise(prices, seat, peer.dish) + nextDayRise(prices, peer, seat.dish);
    // Next-door seats each counted the other's old dish as a repeat of their new one.
    if (seat.before === peer || seat.after === peer) rise -= 2 * prices.nextDay;
    if (rise > allowed) return 0;
    commit(change);
    commit(answer);
    return rise;
  }

  return ({ picks }, heat) => {
    let rise = 0;
    for (let step = 0; step < STEPS_A_ROUND; step++) {
      // One draw serves the whole step: its lowest 12 bits are for the draft.
      const bits = random();
      const allowed = (heat >> 4) * LENIENCE[(bits >> 12) & 31];
      const kind = (bits >> 17) & 15;
      const seat = picks[(bits >> 21) & 3];
      let dish = kind < resizes || seat.urn === undefined ? seat.dish : seat.urn[(bits >> 23) & DRAW_MASK];
      if (kind === RESTORE && seat.kept !== undefined) dish = seat.kept;
      // A dish that is used up can still be had from a day that holds it.
      const wanted = dish !== seat.dish && dish.uses >= mostUses && kind !== OVERUSE;
      const peer = wanted ? holderOf(dish, seat.peers, kind) : undefined;
      if (peer === undefined) rise += place(seat, dish, bits, allowed);
      else if (dish.strain > seat.dish.strain) rise += trade(seat, peer, bits, allowed);
      else rise += trade(peer, seat, bits, allowed);
    }
    return rise;
  };
}

function dayForRound({ days, random }: Board, stage: Stage, wanting: readonly Day[], round: number): Day {
  if ((round + 1) % stage.anyDayEvery === 0) return days[random() % days.length];
  const day = wanting[round % wanting.length];
  const rival = stage.nearestFirst ? wanting[random() % wanting.length] : day;
  return rival.shortfall < day.shortfall ? rival : day;
}

interface Snapshot {
  round: number;
  cost: number;
  dishes: Dish[];
  quarters: number[];
}

function snapshotOf(seats: readonly Seat[], round: number, cost: number): Snapshot {
  return { round, cost, dishes: seats.map(({ dish }) => dish), quarters: seats.map(({ quarters }) => quarters) };
}

/** Leaves the board at the first arrangement that needs no work, or else at the cheapest that it saw. */
export function anneal(board: Board, stage: Stage): void {
  const { days, seats } = board;
  appraise(board, stage.prices);
  const walk = walkerOn(board, stage);
  const size = seats.reduce((sum, { urn }) => sum + (urn ? 1 : HELD_EFFORT), 0);
  const [rounds, patience] = [stage.steps, stage.patience].map((steps) => (steps * size) / STEPS_A_ROUND);
  let best = snapshotOf(seats, 0, 0);
  let cost = 0;
  for (let round = 0; round < rounds; round++) {
    const wanting = days.filter(stage.needsWork);
    if (wanting.length === 0) return;
    if ((round - best.round) * (stage.doubt?.(wanting) ?? 1) > patience) break;
    const heat = stage.hot * (stage.cold / stage.hot) ** (round / rounds);
    cost += walk(dayForRound(board, stage, wanting, round), heat | 0);
    if (cost < best.cost) best = snapshotOf(seats, round, cost);
  }
  seats.forEach((seat, at) => serve(seat, best.dishes[at], best.quarters[at]));
  for (const day of days) assess(board, day);
}
