// More than a body changes between two weigh-ins, and less than two swapped digits usually make.
const SURPRISING_KG = 5;

export function isSurprisingWeight(kg: number, lastKg: number): boolean {
  return Math.abs(kg - lastKg) > SURPRISING_KG;
}
