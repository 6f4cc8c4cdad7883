import moment from 'moment';

import { localDateOf, shiftDate, type LocalDate } from '@/domain/dates/localDate';

import { healthSampleSchema, SAMPLE_READER, sampleIdOf, type HealthReading, type HealthSample } from './healthRows';

/** Local midnight before `first` to local midnight after `last`. Ending at "now" would cut an all-day record short. */
export function wholeDays(first: LocalDate, last: LocalDate): { start: number; end: number } {
  return { start: moment(first).valueOf(), end: moment(shiftDate(last, 1)).valueOf() };
}

export function dayTotal(kind: 'steps' | 'active_kcal', date: LocalDate, value: number): HealthReading {
  return { kind, date, value, ...wholeDays(date, date) };
}

export function heartRateAt(instant: number, beatsPerMinute: number): HealthReading {
  return { kind: 'heart_rate', date: localDateOf(instant), value: beatsPerMinute, start: instant, end: instant };
}

/** Leaves out zeros, which is how the stores say "no data", and figures that no row can hold. */
export function samplesFrom(readings: readonly HealthReading[], reader: string): HealthSample[] {
  return readings
    .map((reading) => ({
      ...reading,
      value: Math.round(reading.value),
      source_id: sampleIdOf(reading.kind, reading.date),
      read_by: reader,
    }))
    .filter((sample) => sample.value > 0 && healthSampleSchema.safeParse(sample).success);
}

/**
 * A phone may correct its own figure either way. It replaces another phone's only with a larger total or a later
 * heart rate, so that the one left in a drawer can't undo the one that was carried.
 */
export function replaces(fresh: HealthSample, held: HealthSample | undefined): boolean {
  if (!held) return true;
  if (fresh.read_by === held.read_by) return fresh.value !== held.value || fresh.end !== held.end;
  if (fresh.read_by === SAMPLE_READER) return false;
  if (held.read_by === SAMPLE_READER) return true;
  return fresh.kind === 'heart_rate' ? fresh.end > held.end : fresh.value > held.value;
}
