const MOST_REMEMBERED = 2000;

/**
 * Keeps a pure function's results, for work that screens repeat and that is slow without a JIT. Its arguments must
 * differ as JSON wherever its results do.
 */
export function remembering<Inputs extends unknown[], Result>(
  compute: (...inputs: Inputs) => Result,
): (...inputs: Inputs) => Result {
  const results = new Map<string, Result>();
  return (...inputs) => {
    const key = JSON.stringify(inputs);
    if (!results.has(key)) {
      if (results.size >= MOST_REMEMBERED) results.clear();
      results.set(key, compute(...inputs));
    }
    return results.get(key)!;
  };
}
