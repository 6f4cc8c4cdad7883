/** For sorting, by character codes. Not localeCompare, which on Android calls into Java for every pair. */
export function textOrder(a: string, b: string): number {
  return a === b ? 0 : a < b ? -1 : 1;
}

/** For sorting names that people typed, whatever their case. */
export function nameOrder(a: string, b: string): number {
  return textOrder(a.toLowerCase(), b.toLowerCase());
}
