import { writeRows } from '@/db/rows';
import type { RowChange } from '@/domain/sync/rowKinds';

export function deleteWorkoutLog(id: string): RowChange[] {
  return writeRows([{ kind: 'workout_log', id, data: null }]);
}
