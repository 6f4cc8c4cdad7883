// The order of a stochastic gradient descent. Nothing is random, so the same examples give the same weights.

/** One feature in this many is hidden at each step, so that no example is learned by a single word. */
const HIDE_EVERY = 4;
/** A prime above any number of examples: stepping by it visits each once, with the labels mixed. */
const STRIDE = 104_729;

/** Each example once in each pass, at a `rate` that falls from 1 to 0. */
export function* lessons<Example>(
  examples: readonly Example[],
  passes: number,
): Generator<{ example: Example; pass: number; rate: number }> {
  const steps = passes * examples.length;
  for (let step = 0; step < steps; step++) {
    const example = examples[(step * STRIDE) % examples.length];
    yield { example, pass: Math.floor(step / examples.length), rate: 1 - step / steps };
  }
}

export function thinned<Feature>(features: [Feature, number][], pass: number): [Feature, number][] {
  const kept = features.filter((_, at) => (at + pass) % HIDE_EVERY !== 0);
  return kept.map(([feature, value]) => [feature, (value * HIDE_EVERY) / (HIDE_EVERY - 1)]);
}
