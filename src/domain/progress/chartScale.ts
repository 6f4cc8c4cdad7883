/** An axis from `low` up, in `sections` steps of a round size. */
export interface ChartScale {
  low: number;
  step: number;
  sections: number;
}

const MOST_SECTIONS = 4;
const ROUND_STEPS = [1, 2, 5];

function scaleOver(least: number, most: number): ChartScale {
  for (let power = 1; ; power *= 10) {
    for (const step of ROUND_STEPS.map((size) => size * power)) {
      const low = Math.floor(least / step) * step;
      const sections = Math.max(1, Math.ceil((most - low) / step));
      if (sections <= MOST_SECTIONS) return { low, step, sections };
    }
  }
}

/** Bars are compared by their length, so they start at 0. */
export function barScale(values: readonly number[]): ChartScale {
  return scaleOver(0, Math.max(0, ...values));
}

const DOT_MARGIN = 0.5;

/** Close around the values, with none on an edge. There must be at least one. */
export function lineScale(values: readonly number[]): ChartScale {
  return scaleOver(Math.min(...values) - DOT_MARGIN, Math.max(...values) + DOT_MARGIN);
}
