import { z } from 'zod';

import { userValue } from '@/db/userValues';
import type { Line, ShoppingList } from '@/domain/shopping/shoppingList';
import { useAccountState } from '@/hooks/accountState';

import { readTickState } from './tickState';

// "Hide checked" hides the lines that are ticked at that moment. Were it a mode, each tick would move the rows below it.
const hidden = userValue('shopping-hidden', z.object({ week: z.string(), ids: z.array(z.string()) }), {
  week: '',
  ids: [],
});

function doneIds(list: ShoppingList): string[] {
  const { statuses } = readTickState(list);
  return list.lines.flatMap(({ id }) => (statuses.get(id) === 'done' ? id : []));
}

/** A hidden line comes back when it is unticked elsewhere, or when the plan needs more of it. */
export function useHiddenIds(list: ShoppingList): string[] {
  const joined = useAccountState(() => {
    const { week, ids } = hidden.read();
    const still = week === list.week.first ? doneIds(list).filter((id) => ids.includes(id)) : [];
    return still.join('\n');
  });
  return joined === '' ? [] : joined.split('\n');
}

export function hideTicked(list: ShoppingList): void {
  hidden.write({ week: list.week.first, ids: doneIds(list) });
}

export function showTicked(): void {
  hidden.write({ week: '', ids: [] });
}

export function keepInSight(line: Line): void {
  const { week, ids } = hidden.read();
  if (ids.includes(line.id)) hidden.write({ week, ids: ids.filter((id) => id !== line.id) });
}
