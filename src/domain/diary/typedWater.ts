import { readTypedNumber, type NumberRange, type TypedNumber } from '@/domain/numbers/typedNumber';
import { ML_PER_FLUID_OUNCE } from '@/domain/profile/bodyUnits';
import type { Units } from '@/domain/profile/profile';

import { WATER_ENTRY_ML } from './logRows';

export function typedWaterRange(units: Units): NumberRange {
  if (units === 'metric') return WATER_ENTRY_ML;
  return {
    min: Math.ceil(WATER_ENTRY_ML.min / ML_PER_FLUID_OUNCE),
    max: Math.floor(WATER_ENTRY_ML.max / ML_PER_FLUID_OUNCE),
  };
}

export function readWaterMl(typed: string, units: Units): TypedNumber {
  const read = readTypedNumber(
    typed,
    typedWaterRange(units),
    units === 'metric' ? /mls?/ : /(fl(uid)?\.? ?)?(oz|ounces?)/,
  );
  return read.problem ? read : { value: Math.round(read.value * (units === 'metric' ? 1 : ML_PER_FLUID_OUNCE)) };
}
