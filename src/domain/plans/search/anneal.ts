import { serve, type Board, type Day, type Seat } from './board';
import { blankChange, commit, draft, riseOf } from './changes';
import { assess, nextDayCost, repeatCost, shoppingCost, type Prices } from './costs';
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
  /** Most steps go to these days, and the stage ends when there are none. */
  needsWork: (day: Day, board: Board) => boolean;
}

/** Each gives the rise in cost of the step that it made, or 0 if it found none within `allowed`. */
interface Moves {
  resize: (seat: Seat, allowed: number) => number;
  replace: (seat: Seat, dish: Dish, allowed: number) => number;
  trade: (seat: Seat, peer: Seat, allowed: number) => number;
}

const STEPS_A_ROUND = 32;
/** Days that need no work get a round too, or they would never give up a recipe that another day needs. */
const WHOLE_BOARD_EVERY = 6;
const TRIES_TO_ANSWER_A_TRADE = 3;
/** A step's kind is drawn from 0 to 15. */
const KINDS = { restore: 0, resizeBelow: 4, tradeBelow: 15 };
const DRAW_MASK = 2 ** DRAW_BITS - 1;
/** Evenly spaced draws from the exponential distribution, in 16ths: Metropolis's rule without a logarithm a step. */
const LENIENCE = Array.from({ length: 64 }, (_, draw) => Math.round(-16 * Math.log((draw + 0.5) / 64)) | 0);

function movesOn(board: Board, { prices, mayUnfit }: Stage): Moves {
  const { random } = board;
  const [change, answer] = [blankChange(board.seats[0]), blankChange(board.seats[0])];

  function settle(rise: number, allowed: number): number {
    if (rise > allowed) return 0;
    commit(board, change);
    return rise;
  }

  return {
    resize(seat, allowed) {
      if (!draft(board, change, seat, seat.dish, random(), mayUnfit ? allowed : 0)) return 0;
      return settle(riseOf(board, prices, change), allowed);
    },

    replace(seat, dish, allowed) {
      const old = seat.dish;
      const repeats = repeatCost(board, prices, dish.uses) - repeatCost(board, prices, old.uses - 1);
      if (!draft(board, change, seat, dish, random(), mayUnfit ? allowed - repeats : 0)) return 0;
      const nextDay = nextDayCost(prices, seat, dish) - nextDayCost(prices, seat, old);
      return settle(riseOf(board, prices, change) + repeats + nextDay + shoppingCost(prices, old, dish), allowed);
    },

    trade(seat, peer, allowed) {
      const mine = seat.dish;
      const theirs = peer.dish;
      if (!draft(board, change, seat, theirs, random(), mayUnfit ? allowed : 0)) return 0;
      const leeway = mayUnfit ? allowed - change.miss + seat.day.miss : 0;
      let tries = TRIES_TO_ANSWER_A_TRADE;
      while (!draft(board, answer, peer, mine, random(), leeway)) if (--tries === 0) return 0;

      let rise = riseOf(board, prices, change) + riseOf(board, prices, answer);
      rise += nextDayCost(prices, seat, theirs) - nextDayCost(prices, seat, mine);
      rise += nextDayCost(prices, peer, mine) - nextDayCost(prices, peer, theirs);
      // Next-door seats each counted the other's old dish as a repeat of their new one.
      if (seat.before === peer || seat.after === peer) rise -= 2 * prices.nextDay;
      if (rise <= allowed) commit(board, answer);
      return settle(rise, allowed);
    },
  };
}

function holderOf(dish: Dish, peers: readonly Seat[], start: number): Seat | undefined {
  for (let tried = 0; tried < peers.length; tried++) {
    const peer = peers[(start + tried) % peers.length];
    if (peer.dish === dish) return peer;
  }
  return undefined;
}

/** Takes a round of steps among `seats`, and gives the rise in cost. */
function walk(
  { random, mostUses }: Board,
  { resize, replace, trade }: Moves,
  seats: readonly Seat[],
  heat: number,
): number {
  let rise = 0;
  for (let step = 0; step < STEPS_A_ROUND; step++) {
    const bits = random();
    const allowed = (heat >> 4) * LENIENCE[bits & 63];
    const kind = (bits >> 6) & 15;
    const seat = seats[(bits >> (10 + DRAW_BITS)) % seats.length];
    let dish = seat.urn === undefined || kind < KINDS.resizeBelow ? seat.dish : seat.urn[(bits >> 10) & DRAW_MASK];
    if (kind === KINDS.restore && seat.kept !== undefined) dish = seat.kept;
    if (dish === seat.dish) {
      rise += resize(seat, allowed);
      continue;
    }
    // A dish that is used up can still be had from a day that holds it.
    const peer = dish.uses >= mostUses && kind < KINDS.tradeBelow ? holderOf(dish, seat.peers, kind) : undefined;
    rise += peer === undefined ? replace(seat, dish, allowed) : trade(seat, peer, allowed);
  }
  return rise;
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
  const { days, seats, random } = board;
  const moves = movesOn(board, stage);
  const [rounds, patience] = [stage.steps, stage.patience].map((steps) => (steps * seats.length) / STEPS_A_ROUND);
  let best = snapshotOf(seats, 0, 0);
  let cost = 0;
  for (let round = 0; round < rounds; round++) {
    const wanting = days.filter((day) => stage.needsWork(day, board));
    if (wanting.length === 0) return;
    if ((round - best.round) * (stage.doubt?.(wanting) ?? 1) > patience) break;
    const focus = (round + 1) % WHOLE_BOARD_EVERY === 0 ? seats : wanting[random() % wanting.length].seats;
    cost += walk(board, moves, focus, (stage.hot * (stage.cold / stage.hot) ** (round / rounds)) | 0);
    if (cost < best.cost) best = snapshotOf(seats, round, cost);
  }
  seats.forEach((seat, at) => serve(seat, best.dishes[at], best.quarters[at]));
  for (const day of days) assess(board, day);
}
