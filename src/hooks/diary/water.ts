import { readRowsOn, writeRows } from '@/db/rows';
import type { RowChange } from '@/domain/sync/rowKinds';
import { useRowsOn } from '@/hooks/rows';
import { todayNow, useToday } from '@/hooks/today';
import { newId } from '@/services/ids';

export function useWaterToday(): number {
  return useRowsOn('water_log', useToday()).reduce((sum, { ml }) => sum + ml, 0);
}

export function logWater(ml: number): RowChange[] {
  return writeRows([{ kind: 'water_log', id: newId(), data: { date: todayNow(), at: Date.now(), ml } }]);
}

/** Removes today's latest drink, whatever its size. */
export function takeBackWater(): RowChange[] {
  const [latest] = [...readRowsOn('water_log', todayNow())].sort((a, b) => b.at - a.at);
  return latest ? writeRows([{ kind: 'water_log', id: latest.id, data: null }]) : [];
}
