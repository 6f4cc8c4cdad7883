import type { ThreadSummary } from '@/domain/support/thread';
import { useWording } from '@/i18n';
import { formatMinutes, formatMoment } from '@/i18n/supportFormat';
import { useClockStore } from '@/stores/clock';

/** "Open · Waiting 12 minutes", or "Closed · Today, 9:30 AM". */
export function useStanding({ status, waiting_since, updated_at }: ThreadSummary): string {
  const t = useWording();
  const { minute, today } = useClockStore();
  const waiting = status === 'open' && waiting_since !== null;
  const when = waiting
    ? t('inbox.waiting', { wait: formatMinutes(Math.round((minute - waiting_since) / 60_000)) })
    : formatMoment(updated_at, today);
  return `${t(`inbox.status.${status}`)} · ${when}`;
}
