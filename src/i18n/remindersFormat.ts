import moment from 'moment';

/** `time` is minutes after midnight. UTC has no day on which an hour is skipped. */
export function formatTimeOfDay(time: number): string {
  return moment.utc(0).add(time, 'minutes').format('LT');
}
