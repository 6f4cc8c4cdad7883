import { roundToPlaces } from '@/domain/numbers/rounding';

import type { Units } from './profile';

// Exact by the international yard and pound of 1959; the fluid ounce is the US one.
export const KG_PER_POUND = 0.45359237;
export const CM_PER_INCH = 2.54;
export const ML_PER_FLUID_OUNCE = 29.5735295625;
export const INCHES_PER_FOOT = 12;

/** A weight as the member sees and types it: kilograms or pounds, to one decimal. */
export function weightIn(units: Units, kg: number): number {
  return roundToPlaces(units === 'metric' ? kg : kg / KG_PER_POUND, 1);
}

export function weightAsKg(units: Units, shown: number): number {
  return units === 'metric' ? shown : shown * KG_PER_POUND;
}

export function feetAndInches(cm: number): { feet: number; inches: number } {
  const inches = roundToPlaces(cm / CM_PER_INCH, 1);
  return { feet: Math.floor(inches / INCHES_PER_FOOT), inches: roundToPlaces(inches % INCHES_PER_FOOT, 1) };
}
