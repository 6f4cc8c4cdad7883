import { useDeferredValue } from 'react';

import { buildShoppingList } from '@/domain/shopping/shoppingList';
import { useUnlocked } from '@/hooks/entitlement';
import { useToday } from '@/hooks/today';

import { useListSources } from './listOfWeek';
import { useTickCount } from './tickState';

/** Lines for the rest of this week that are unticked or need more. Undefined while the list is locked or empty. */
export function useItemsLeftToBuy(): number | undefined {
  const unlocked = useUnlocked('general');
  // Logging a food changes the sources, and need not wait for a new list.
  const list = buildShoppingList(useDeferredValue(useListSources(useToday(), true).sources));
  const { total, ticked, short } = useTickCount(list);
  return unlocked && total > 0 ? total - ticked + short : undefined;
}
