import { localDateOf, type LocalDate } from '@/domain/dates/localDate';
import type { Availability, Message, Side } from '@/domain/support/thread';

import { t } from '.';
import { formatDate, formatDayFrom, formatTime } from './format';

const HOUR = 60;
const DAY = 24 * HOUR;

/** In its largest whole unit: "45 minutes", "3 hours", "2 days". */
export function formatMinutes(minutes: number): string {
  if (minutes < 1) return t('support.duration.moment');
  if (minutes < HOUR) return t('support.duration.minutes', { count: Math.floor(minutes) });
  if (minutes < 2 * DAY) return t('support.duration.hours', { count: Math.floor(minutes / HOUR) });
  return t('support.duration.days', { count: Math.floor(minutes / DAY) });
}

/** "Yesterday", "Friday, January 8", or with the year when that is another. */
export function formatDayOf(instant: number, today: LocalDate): string {
  const date = localDateOf(instant);
  return date.slice(0, 4) === today.slice(0, 4) ? formatDayFrom(today, date) : formatDate(date, 'full');
}

export function formatMoment(instant: number, today: LocalDate): string {
  return t('support.moment', { day: formatDayOf(instant, today), time: formatTime(instant) });
}

export function formatUsualWait({ usual_wait_minutes }: Availability): string {
  if (usual_wait_minutes === null) return t('support.team.noEstimate');
  return t('support.team.usualWait', { wait: formatMinutes(usual_wait_minutes) });
}

/** As the reader on `side` knows them. Members are not told which agent wrote. */
export function senderName({ sender, author }: Pick<Message, 'sender' | 'author'>, side: Side): string {
  return author ?? t(sender === side && side === 'member' ? 'support.from.you' : `support.from.${sender}`);
}
