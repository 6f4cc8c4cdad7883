import moment from 'moment';
import { z } from 'zod';

import { remembering } from '../remembering';

/** A calendar day on the member's own clock, as YYYY-MM-DD. It has no time zone and sorts as text. */
export type LocalDate = string;

/** 0 is Sunday, 6 is Saturday. */
export type Weekday = number;

export const localDateSchema = z.iso.date();
export const weekdaySchema = z.int().min(0).max(6);

/** A moment in time, as milliseconds since 1970 UTC. */
export const instantSchema = z.int().min(0).max(8.64e15);

export const DAYS_IN_WEEK = 7;
const FORMAT = 'YYYY-MM-DD';

export function localDateOf(instant: number): LocalDate {
  return moment(instant).format(FORMAT);
}

// Day arithmetic is done in UTC, where every day has 24 hours.
const asUtc = (date: LocalDate): moment.Moment => moment.utc(Date.parse(date));

export const shiftDate = remembering((date: LocalDate, days: number): LocalDate =>
  asUtc(date).add(days, 'days').format(FORMAT),
);

export const daysFrom = remembering((first: LocalDate, last: LocalDate): number =>
  asUtc(last).diff(asUtc(first), 'days'),
);

export function weekdayOf(date: LocalDate): Weekday {
  return asUtc(date).day();
}

export function weekStartOf(date: LocalDate, firstWeekday: Weekday): LocalDate {
  return shiftDate(date, -((weekdayOf(date) - firstWeekday + DAYS_IN_WEEK) % DAYS_IN_WEEK));
}

export function datesFrom(first: LocalDate, count: number): LocalDate[] {
  return Array.from({ length: count }, (_, offset) => shiftDate(first, offset));
}

export function ageOn(birthDate: LocalDate, date: LocalDate): number {
  return asUtc(date).diff(asUtc(birthDate), 'years');
}
