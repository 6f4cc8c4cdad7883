/** Lower-case words without accents or apostrophes, so that "Can’t" and "cant" are one word. */
export function plainWords(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['`’‘ʼ\u0300-\u036f\u00ad\u200b-\u200d]/g, '');
  return plain.match(/[a-z]+|\d+(?:[.,]\d+)*/g) ?? [];
}

/** Whether one letter was added, dropped or changed, or two neighbors were swapped. */
export function isOneSlipFrom(typed: string, word: string): boolean {
  if (Math.abs(typed.length - word.length) > 1 || typed === word) return false;
  let at = 0;
  while (typed[at] === word[at]) at++;
  const swapped = typed[at] === word[at + 1] && typed[at + 1] === word[at];
  const restAgrees = (skipTyped: number, skipWord: number): boolean =>
    typed.slice(at + skipTyped) === word.slice(at + skipWord);
  return restAgrees(1, 0) || restAgrees(0, 1) || restAgrees(1, 1) || (swapped && restAgrees(2, 2));
}
