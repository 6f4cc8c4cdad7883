/** Gives 30 random bits a call. */
export type RandomBits = () => number;

export const BITS_RANGE = 2 ** 30;

/** FNV-1a of the seed starts Marsaglia's xorshift32. Both stay in integers, which an interpreter handles fastest. */
export function randomBitsFrom(seed: string): RandomBits {
  let state = 0x811c9dc5 | 0;
  for (let at = 0; at < seed.length; at++) state = Math.imul(state ^ seed.charCodeAt(at), 0x01000193);
  state ||= 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return state >>> 2;
  };
}
